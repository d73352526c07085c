import type { Order } from '@vialdesk/domain/contracts/orders';
import { MAX_REPORT_REASON } from '@vialdesk/domain/contracts/reports';
import { useState, type ReactNode } from 'react';
import { confirmDiscard } from '@/components/ui/confirm';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextField } from '@/components/ui/TextField';
import { useDevice } from '@/contexts/DeviceContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useReportHold } from '@/hooks/useReportHold';
import type { PickedFile } from '@/types/device';
import type { Draft } from './draft';
import { PreviewStep } from './PreviewStep';
import { UploadStep } from './UploadStep';

interface Props {
  /** As the server has it, without queued work. */
  order: Order;
  isBehind: boolean;
  /** The version that this one replaces, or 0. */
  after: number;
  onClose(): void;
}

/** The order's next report: the generated one, until a PDF is picked in its place. */
export function ReportDraft({ order, isBehind, after, onClose }: Props): ReactNode {
  const device = useDevice();
  const hold = useReportHold(order, isBehind);
  const [file, setFile] = useState<PickedFile | null>(null);
  const [pickError, setPickError] = useState<string | null>(null);
  const [reason, setReason] = useState('');
  const hasReason = reason.trim() !== '';
  useLeaveGuard(hasReason);

  async function cancel(): Promise<void> {
    if (!hasReason || (await confirmDiscard())) onClose();
  }

  const draft: Draft = {
    order,
    body: { after, reason },
    obstacle:
      hold?.title ?? (after > 0 && !hasReason ? 'Give a reason for replacing the report.' : null),
    reasonField: after > 0 && (
      <TextField
        label="Reason for replacing"
        hint={file ? 'Kept with this version.' : 'Printed on the amended report.'}
        maxLength={MAX_REPORT_REASON}
        value={reason}
        onChangeText={setReason}
      />
    ),
    pickError,
    onPick: async () => {
      const picked = await device.pickPdf();
      setPickError('message' in picked ? picked.message : null);
      if (picked.status === 'picked') setFile(picked.file);
    },
    onSent: () => {
      device.vibrate('success');
      onClose();
    },
  };

  if (file) return <UploadStep {...draft} file={file} onCancel={() => setFile(null)} />;
  return (
    <PreviewStep
      {...draft}
      hold={hold && <EmptyState {...hold} />}
      onCancel={after > 0 ? () => void cancel() : undefined}
    />
  );
}
