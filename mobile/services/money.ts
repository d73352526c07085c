import type { DayRange } from '@vialdesk/domain/contracts/exports';
import type { Page } from '@vialdesk/domain/contracts/fields';
import {
  listGst,
  listLedger,
  type GstPage,
  type LedgerPage,
} from '@vialdesk/domain/contracts/ledger';
import { getRevenue, type RevenueOverview } from '@vialdesk/domain/contracts/revenue';
import { listSettlements, type Settlement } from '@vialdesk/domain/contracts/settlements';
import type { SettlementStatus } from '@vialdesk/domain/money/settlements';
import { pagedResource, resource, type PagedResource, type Resource } from './cache/resource';

export type SettlementFilter = DayRange & { status?: SettlementStatus };

const scope = { topics: ['money'] } as const;

export const revenueResource: Resource<RevenueOverview> = resource(getRevenue, {}, scope);

export const ledgerResource = (query: DayRange): PagedResource<LedgerPage> =>
  pagedResource(listLedger, { query }, scope);

export const gstResource = (query: DayRange): PagedResource<GstPage> =>
  pagedResource(listGst, { query }, scope);

export const settlementsResource = (query: SettlementFilter): PagedResource<Page<Settlement>> =>
  pagedResource(listSettlements, { query }, scope);
