import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { whyOnlyUpload } from '@vialdesk/domain/pipeline/closing';
import { PdfPane } from '@/components/documents/PdfPane';
import { NextSample } from '@/components/orders/NextSample';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { column } from '@/components/ui/column';
import { EmptyState } from '@/components/ui/EmptyState';
import { ShieldedButton } from '@/components/ui/ShieldedButton';
import { space } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useConnection';
import { useReleaseReport, useReportPreview } from '@/hooks/useReports';
import type { Draft } from './draft';
import { headingOf } from './headingOf';

interface Props extends Draft {
  /** Shown in place of the preview while the order is not ready for a report. */
  hold: ReactNode;
  onCancel?(): void;
}

export function PreviewStep({ order, body, obstacle, hold, onCancel, ...draft }: Props): ReactNode {
  const onlyUpload = whyOnlyUpload(order);
  const preview = useReportPreview(order, !hold && !onlyUpload);
  const isOnline = useIsOnline();
  const release = useReleaseReport();

  async function send(): Promise<void> {
    const basis = preview.data?.basis;
    const sent = await release.send({ params: { id: order.id }, body: { ...body, basis } });
    if (sent.ok) draft.onSent();
    else if (sent.error.code === 'CONFLICT') await preview.refetch();
  }

  const reason = obstacle ?? (preview.data || onlyUpload ? null : 'Waiting for the preview.');
  const instead =
    hold ||
    (onlyUpload && (
      <EmptyState
        icon="document-attach-outline"
        title="Choose the report’s PDF"
        hint={onlyUpload}
      />
    ));
  const footer = (
    <ActionBar reason={reason} error={draft.pickError ?? release.error?.message}>
      <Button
        variant={onlyUpload ? 'primary' : 'secondary'}
        label="Upload PDF"
        disabled={release.isSending}
        onPress={() => void draft.onPick()}
      />
      {!onlyUpload && (
        <ShieldedButton label="Release report" disabled={reason !== null} onPress={send} />
      )}
    </ActionBar>
  );

  return (
    <Screen
      {...headingOf(order, body.after ? `preview of version ${body.after + 1}` : 'report preview')}
      actions={onCancel && <Button variant="link" label="Cancel" onPress={onCancel} />}
      scroll={Boolean(instead)}
      footer={footer}
    >
      {draft.reasonField && !instead && (
        <View style={[column, styles.reason]}>{draft.reasonField}</View>
      )}
      {instead || <PdfPane title="Report preview" link={preview} />}
      {!isOnline && <NextSample after={order.id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ reason: { paddingTop: space.md, paddingBottom: space.sm } });
