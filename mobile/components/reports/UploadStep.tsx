import { formatFileSize, MAX_REPORT_BYTES, REPORT_TOO_LARGE } from '@vialdesk/domain/reports/files';
import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Divider } from '@/components/ui/Divider';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useUploadReport } from '@/hooks/useReports';
import type { PickedFile } from '@/types/device';
import type { Draft } from './draft';
import { headingOf } from './headingOf';

interface Props extends Draft {
  file: PickedFile;
  onCancel(): void;
}

export function UploadStep({ order, body, obstacle, file, onCancel, ...draft }: Props): ReactNode {
  const upload = useUploadReport();
  const { error, isSending, progress } = upload;
  const isWrongFile = error?.field === 'file' || error?.code === 'REPORT_MISMATCH';
  const fileFault = file.size > MAX_REPORT_BYTES ? REPORT_TOO_LARGE : isWrongFile && error.message;

  async function send(confirmed: boolean): Promise<void> {
    const input = { params: { id: order.id }, body: { ...body, confirm: String(confirmed) } };
    const sent = await upload.send(input, file);
    if (sent.ok) return draft.onSent();
    if (sent.error.code !== 'REPORT_MISMATCH') return;
    const isSure = await confirm({
      title: `Is this ${order.patientName}’s report?`,
      message: sent.error.message,
      icon: 'people-outline',
      confirmLabel: 'Upload anyway',
      cancelLabel: 'Do not upload',
      danger: true,
    });
    if (isSure) await send(true);
  }

  function pickAnother(): void {
    void draft.onPick().then(upload.reset);
  }

  const footer = (
    <ActionBar
      reason={fileFault || isSending ? null : obstacle}
      error={draft.pickError ?? (fileFault ? null : error?.message)}
    >
      <Button variant="secondary" label="Cancel" disabled={isSending} onPress={onCancel} />
      {fileFault ? (
        <Button label="Choose another PDF" onPress={pickAnother} />
      ) : (
        <Button
          label={error ? 'Retry upload' : 'Upload report'}
          disabled={obstacle !== null}
          busy={isSending}
          onPress={() => void send(false)}
        />
      )}
    </ActionBar>
  );

  return (
    <Screen {...headingOf(order, 'upload report')} footer={footer}>
      <SectionHeading
        title="Is this the right file?"
        link={fileFault || isSending ? undefined : { label: 'Change file', onPress: pickAnother }}
      />
      <Card variant="outlined">
        <Row bare icon="person-outline" title={order.patientName} subtitle={order.id} />
        <Divider />
        <Row
          bare
          icon="document-attach-outline"
          title={file.name}
          subtitle={formatFileSize(file.size)}
        />
        {isSending && (
          <>
            <ProgressBar label="Upload progress" value={progress} />
            <Text variant="caption" tabular>
              {progress < 1 ? `Uploading, ${Math.round(progress * 100)}%` : 'Checking the PDF…'}
            </Text>
          </>
        )}
      </Card>
      {fileFault ? <Banner tone="error" title={fileFault} /> : draft.reasonField}
    </Screen>
  );
}
