import type { Answer } from '@vialdesk/domain/contracts/endpoint';
import { getLabelsLink } from '@vialdesk/domain/contracts/labels';
import { getMediaLink, type Link } from '@vialdesk/domain/contracts/media';
import type { Order } from '@vialdesk/domain/contracts/orders';
import type { ReportVersion } from '@vialdesk/domain/contracts/report-version';
import {
  generateReport,
  previewReport,
  uploadReport,
  withdrawReport,
} from '@vialdesk/domain/contracts/reports';
import { reportFileName } from '@vialdesk/domain/reports/files';
import { orderResource } from '@/services/orders';
import { isMoney } from '@/services/outbox/item';
import { useApi } from './useApi';
import { useLink } from './useLink';
import { useResource, type Loaded } from './useResource';
import { useSharePdf } from './useSharePdf';
import { useWrite, type Write } from './useWrite';

/** The order as the server has it, since that is what a report is made from. */
export function useSavedOrder(id: string): Loaded<Order> & { isBehind: boolean } {
  const source = useResource(orderResource(id));
  return { ...source, isBehind: source.queued.some((item) => !isMoney(item)) };
}

const effects = { refreshes: ['orders', 'alerts'] } as const;

export const useUploadReport = (): Write<typeof uploadReport> => useWrite(uploadReport, effects);
export const useReleaseReport = (): Write<typeof generateReport> =>
  useWrite(generateReport, effects);
export const useWithdrawReport = (): Write<typeof withdrawReport> =>
  useWrite(withdrawReport, effects);

/** Drawn again whenever a value changes, on this phone or another. */
export function useReportPreview(
  order: Order,
  isReady: boolean,
): Loaded<Answer<typeof previewReport>> {
  const { call } = useApi();
  return useLink(
    ['preview', order.id, order.reports.length, order.results, isReady],
    () => call(previewReport, { params: { id: order.id } }),
    isReady,
  );
}

export function useShareReport(orderId: string): (report: ReportVersion) => Promise<void> {
  const { call } = useApi();
  const share = useSharePdf();
  return ({ key, version }) =>
    share(reportFileName(orderId, version), () =>
      call(getMediaLink, { params: { key }, query: { purpose: 'share' } }),
    );
}

export function useLabelsLink(orders: string): () => Promise<Link> {
  const { call } = useApi();
  return () => call(getLabelsLink, { query: { orders } });
}
