import type { DayRange } from '@vialdesk/domain/contracts/exports';
import { useDevice } from '@/contexts/DeviceContext';
import { fetchCsv, type Exportable } from '@/services/exports';
import { useApi } from './useApi';

export type { Exportable };

/** Opens the share sheet with a list's CSV. Resolves to false if there was nothing to export. */
export function useExport(endpoint: Exportable, query: DayRange): () => Promise<boolean> {
  const api = useApi();
  const device = useDevice();
  return async () => {
    const file = await fetchCsv(api, endpoint, query);
    if (file) await device.share(file);
    return file !== null;
  };
}
