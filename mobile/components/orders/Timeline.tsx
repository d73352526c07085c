import type { ReactNode } from 'react';
import { dayOf, formatDay, formatTime } from '@vialdesk/domain/calendar';
import type { Wording } from '@vialdesk/domain/pipeline/history';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';

export type Moment = Wording & { at: string; isPending?: boolean };

/** Takes the moments oldest first, and shows the newest at the top. */
export function Timeline({ label, moments }: { label: string; moments: Moment[] }): ReactNode {
  const today = useToday();
  const newestFirst = moments
    .map((moment, place) => ({ ...moment, place }))
    .sort((one, other) => Date.parse(other.at) - Date.parse(one.at) || other.place - one.place);

  return (
    <Card label={label}>
      {newestFirst.map(({ place, title, who, detail, at, isPending }) => (
        <Inline key={place} align="flex-start">
          <Stack grow gap="none">
            <Text variant="detail">
              <Text variant="detail" colour="ink">
                {title}
              </Text>{' '}
              · {who}
            </Text>
            {detail ? <Text variant="caption">{detail}</Text> : null}
            {isPending && (
              <Text variant="small" colour="info">
                Not sent yet
              </Text>
            )}
          </Stack>
          <Text variant="label" tabular>
            {dayOf(at) === today
              ? formatTime(at)
              : `${formatDay(dayOf(at), 'd MMM')} ${formatTime(at)}`}
          </Text>
        </Inline>
      ))}
    </Card>
  );
}
