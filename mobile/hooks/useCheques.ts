import { markCheque, reverseCheque, type ChequesPage } from '@vialdesk/domain/contracts/cheques';
import type { ChequeStatus } from '@vialdesk/domain/payments/cheques';
import { chequesResource } from '@/services/cheques';
import { usePagedResource, type LoadedPages } from './useResource';
import { useWrite, type Write } from './useWrite';

export function useCheques(status: ChequeStatus): LoadedPages<ChequesPage> {
  return usePagedResource(chequesResource(status), { keepPrevious: true });
}

export function useMarkCheque(): Write<typeof markCheque> {
  return useWrite(markCheque, { refreshes: ['money', 'orders'] });
}

export function useReverseCheque(): Write<typeof reverseCheque> {
  return useWrite(reverseCheque, { refreshes: ['money', 'orders', 'notifications'] });
}
