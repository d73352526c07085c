import { markCheque, reverseCheque, type ChequesPage } from '@vialdesk/domain/contracts/cheques';
import type { ChequeStatus } from '@vialdesk/domain/payments/cheques';
import { chequesResource } from '@/services/cheques';
import { usePagedResource, type LoadedPages } from './useResource';
import { useWrite, type Write } from './useWrite';

/** The counts stay in view while another status loads, but the last status's cheques do not. */
export function useCheques(
  status: ChequeStatus,
): LoadedPages<ChequesPage> & { totals?: ChequesPage['totals'] } {
  const source = usePagedResource(chequesResource(status));
  const latest = usePagedResource(chequesResource(status), { keepPrevious: true });
  return { ...source, totals: latest.data?.totals };
}

export function useMarkCheque(): Write<typeof markCheque> {
  return useWrite(markCheque, { refreshes: ['money', 'orders'] });
}

export function useReverseCheque(): Write<typeof reverseCheque> {
  return useWrite(reverseCheque, { refreshes: ['money', 'orders', 'notifications'] });
}
