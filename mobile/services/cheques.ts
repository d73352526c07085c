import { listCheques, type ChequesPage } from '@vialdesk/domain/contracts/cheques';
import type { ChequeStatus } from '@vialdesk/domain/payments/cheques';
import { pagedResource, type PagedResource } from './cache/resource';

export function chequesResource(status: ChequeStatus): PagedResource<ChequesPage> {
  return pagedResource(listCheques, { query: { status } }, { topics: ['money'] });
}
