import { describeChange } from '@vialdesk/domain/accounts/audit-words';
import { formatDayAndTime } from '@vialdesk/domain/calendar';
import type { AuditEntry } from '@vialdesk/domain/contracts/audit';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function ChangeRow({ entry }: { entry: AuditEntry }): ReactNode {
  const { staffName, byName, at } = entry;
  return (
    <Card>
      <Inline gap="md" align="flex-start">
        {staffName ? <Avatar name={staffName} /> : <IconDisc name="business-outline" />}
        <Stack grow gap="none">
          <Text variant="title">{staffName ?? 'Lab details'}</Text>
          <Text variant="detail" colour="ink">
            {describeChange(entry)}
          </Text>
          <Text variant="caption">
            By {byName} · {formatDayAndTime(at)}
          </Text>
        </Stack>
      </Inline>
    </Card>
  );
}
