import { formatDuration } from '@vialdesk/domain/calendar';
import type { LabQuality } from '@vialdesk/domain/contracts/quality';
import { rejectionReasonLabels } from '@vialdesk/domain/pipeline/terms';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { KeyValue } from '@/components/ui/KeyValue';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { counted } from '@/utils/words';

function duration(minutes: number | null): string {
  return minutes === null ? 'None yet' : formatDuration(minutesToMilliseconds(minutes));
}

export function QualityFigures({ quality }: { quality: LabQuality }): ReactNode {
  const { reports, reportsOnTime, samplesRejected, samplesReceived, panics } = quality;
  // Rounded down, so that 100% means that not one report was late.
  const percent = reports === 0 ? 0 : Math.floor((100 * reportsOnTime) / reports);

  return (
    <>
      <Card variant="outlined">
        <Text variant="caption">Reports on time</Text>
        <Text variant="display">{reports === 0 ? 'No reports yet' : `${percent}%`}</Text>
        <ProgressBar label="Reports on time" value={percent / 100} />
        <KeyValue label="Within turnaround time" value={`${reportsOnTime} of ${reports}`} />
        <KeyValue label="Median turnaround" value={duration(quality.medianTatMinutes)} />
      </Card>

      <SectionHeading title="Rejections" />
      <Card>
        <KeyValue
          strong
          label="Samples rejected"
          value={`${samplesRejected} of ${samplesReceived}`}
        />
        {quality.rejections.map(({ reason, count }) => (
          <KeyValue
            key={reason}
            label={rejectionReasonLabels[reason]}
            value={counted(count, 'tube')}
          />
        ))}
      </Card>

      <SectionHeading title="Panic values" />
      <Card>
        <KeyValue strong label="Informed" value={`${quality.panicsInformed} of ${panics}`} />
        <KeyValue label="Still open" value={String(quality.panicsOpen)} />
        <KeyValue label="Median time to inform" value={duration(quality.medianMinutesToInform)} />
        <KeyValue label="Longest time to inform" value={duration(quality.longestMinutesToInform)} />
      </Card>
    </>
  );
}
