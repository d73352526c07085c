import { formatDayAndTime } from '@vialdesk/domain/calendar';
import type { ReportVersion } from '@vialdesk/domain/contracts/report-version';
import { formatFileSize } from '@vialdesk/domain/reports/files';
import { reportSourceLabels, reportStatusLabels } from '@vialdesk/domain/reports/versions';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';

const looks = {
  current: { tone: 'success', icon: 'checkmark' },
  outdated: { tone: 'warning', icon: 'alert-circle-outline' },
  replaced: { tone: 'neutral', icon: 'swap-horizontal' },
  withdrawn: { tone: 'warning', icon: 'close-circle-outline' },
} as const;

export function VersionCard({
  report,
  onOpen,
}: {
  report: ReportVersion;
  onOpen(): void;
}): ReactNode {
  const { version, status, source, reason, notice, withdrawnAt } = report;
  return (
    <Card variant={status === 'current' ? 'outlined' : 'plain'} onPress={onOpen}>
      <Inline gap="md">
        <IconDisc name="document-text-outline" />
        <Stack gap="xs" grow>
          <Inline wrap>
            <Text variant="title">Version {version}</Text>
            <Badge label={reportStatusLabels[status]} {...looks[status]} />
          </Inline>
          <Text variant="caption">
            {`${reportSourceLabels[source]} by ${report.releasedByName}\n${formatDayAndTime(report.releasedAt)}`}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} colour="inkSoft" />
      </Inline>
      {source === 'uploaded' && (
        <Strip icon="attach-outline" text={`${report.fileName} · ${formatFileSize(report.size)}`} />
      )}
      {reason ? <Strip icon="create-outline" text={`Reason: ${reason}`} /> : null}
      {notice && status !== 'current' ? <Strip icon="help-circle-outline" text={notice} /> : null}
      {withdrawnAt ? (
        <Strip
          icon="close-circle-outline"
          text={`Withdrawn by ${report.withdrawnByName} on ${formatDayAndTime(withdrawnAt)}. Reason: ${report.withdrawalReason}`}
        />
      ) : null}
    </Card>
  );
}
