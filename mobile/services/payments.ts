import type { Page } from '@vialdesk/domain/contracts/fields';
import {
  findReferenceUse,
  getReceipt,
  listUnapplied,
  type Receipt,
  type Unapplied,
} from '@vialdesk/domain/contracts/payments';
import type { Instrument } from '@vialdesk/domain/payments/references';
import { pagedResource, resource, type PagedResource, type Resource } from './cache/resource';

export function receiptResource(id: string): Resource<Receipt> {
  return resource(getReceipt, { params: { id } }, { topics: ['money'], keep: false });
}

export function referenceUseResource(body: Instrument): Resource<{ receiptNo: string | null }> {
  return resource(findReferenceUse, { body }, { topics: [], keep: false });
}

export function unappliedResource(status: 'open' | 'settled'): PagedResource<Page<Unapplied>> {
  return pagedResource(listUnapplied, { query: { status } }, { topics: ['money'] });
}
