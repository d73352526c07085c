import type { Endpoint } from '@vialdesk/domain/contracts/endpoint';
import { CSV, csvFileName, type DayRange } from '@vialdesk/domain/contracts/exports';
import type { SharedFile } from '@/types/device';
import type { Api } from './http/api';

export type Exportable = Endpoint & Required<Pick<Endpoint, 'query'>> & { file: typeof CSV };

/** The whole filtered range as a file, or null when it has no rows. */
export async function fetchCsv(
  api: Api,
  endpoint: Exportable,
  query: DayRange,
): Promise<SharedFile | null> {
  const text = await api.fetchText(endpoint, { query: { ...query, format: 'csv' } });
  const hasRows = text.trimEnd().includes('\n');
  const report = endpoint.path.split('/')[1]!;
  return hasRows ? { name: csvFileName(report, query), type: CSV, text } : null;
}
