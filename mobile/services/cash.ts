import {
  getCashHolders,
  getDrawer,
  listHandovers,
  type Drawer,
  type Handover,
} from '@vialdesk/domain/contracts/cash';
import { listCollections, type CollectionsPage } from '@vialdesk/domain/contracts/collections';
import type { DayRange } from '@vialdesk/domain/contracts/exports';
import type { Page } from '@vialdesk/domain/contracts/fields';
import { pagedResource, resource, type PagedResource, type Resource } from './cache/resource';

const money = { topics: ['money'] } as const;

export const drawerResource: Resource<Drawer> = resource(getDrawer, {}, money);

export const holdersResource: Resource<{ items: Drawer[] }> = resource(getCashHolders, {}, money);

export function handoversResource(of: 'me' | 'everyone'): PagedResource<Page<Handover>> {
  return pagedResource(listHandovers, { query: { of } }, money);
}

export function collectionsResource(query: DayRange): PagedResource<CollectionsPage> {
  return pagedResource(listCollections, { query }, money);
}
