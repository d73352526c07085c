import type { Notification } from '@vialdesk/domain/contracts/notifications';
import { kindRules } from '@vialdesk/domain/notifications/kinds';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/Inline';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useNow } from '@/hooks/useClock';
import { formatWhen } from '@/utils/time';
import { targets } from './targets';

interface Props {
  notification: Notification;
  onOpen(notification: Notification): void;
}

function toneOf({ kind, read, targetType }: Notification): Tone | undefined {
  if (targetType === 'alert') return 'panic';
  if (read) return 'neutral';
  return kindRules[kind].urgent ? 'warning' : undefined;
}

export function NotificationRow({ notification, onOpen }: Props): ReactNode {
  const now = useNow(60_000);
  return (
    <Row
      icon={targets[notification.targetType].icon}
      iconTone={toneOf(notification)}
      title={notification.title}
      subtitle={notification.body}
      badges={
        <Inline gap="sm">
          {!notification.read && <Badge tone="info" label="Unread" />}
          <Text variant="caption">{formatWhen(notification.createdAt, now)}</Text>
        </Inline>
      }
      onPress={() => onOpen(notification)}
    />
  );
}
