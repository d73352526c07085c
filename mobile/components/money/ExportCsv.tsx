import type { DayRange } from '@vialdesk/domain/contracts/exports';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/Toast';
import { useExport, type Exportable } from '@/hooks/useExport';

interface Props<E extends Exportable> {
  endpoint: E;
  query: z.input<E['query']> & DayRange;
  /** For a screen whose main action is something else. */
  compact?: boolean;
}

export function ExportCsv<E extends Exportable>({ endpoint, query, compact }: Props<E>): ReactNode {
  const share = useExport(endpoint, query);
  const exportRange = (): Promise<unknown> =>
    share().then(
      (shared) => shared || toast('Nothing to export', 'info'),
      (error: Error) => toast(error.message, 'error'),
    );

  return (
    <Button
      label="Export CSV"
      icon="share-outline"
      variant={compact ? 'link' : 'primary'}
      onPress={exportRange}
    />
  );
}
