import {
  getDisposal,
  listDisposals,
  type DisposalRequest,
} from '@vialdesk/domain/contracts/disposals';
import type { Page } from '@vialdesk/domain/contracts/fields';
import type { DisposalStatus } from '@vialdesk/domain/disposals/rules';
import {
  filling,
  pagedResource,
  resource,
  type PagedResource,
  type Resource,
} from './cache/resource';

export function disposalResource(id: string): Resource<DisposalRequest> {
  return resource(getDisposal, { params: { id } }, { topics: ['disposals'], id });
}

export function disposalsResource(status: DisposalStatus): PagedResource<Page<DisposalRequest>> {
  return pagedResource(
    listDisposals,
    { query: { status } },
    {
      topics: ['disposals'],
      fills: (page) => page.items.map((request) => filling(disposalResource(request.id), request)),
    },
  );
}
