import { MAX_UNREAD_COUNT, type Notification } from '@vialdesk/domain/contracts/notifications';
import type { ReactNode } from 'react';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { destinationOf } from '@/components/notifications/targets';
import { Screen } from '@/components/shell/Screen';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Stack } from '@/components/ui/Stack';
import { toast } from '@/components/ui/Toast';
import { useIsOnline } from '@/hooks/useConnection';
import { useNav } from '@/hooks/useNav';
import { useFeed, useUnreadCount } from '@/hooks/useNotifications';

function describeUnread(count: number): string | undefined {
  if (count === 0) return undefined;
  return count < MAX_UNREAD_COUNT ? `${count} unread` : `${count} or more unread`;
}

export function NotificationsScreen(): ReactNode {
  const nav = useNav();
  const isOnline = useIsOnline();
  const unread = useUnreadCount();
  const { pages, urgent, others, markRead, markAllRead } = useFeed();

  function open({ id, read, targetType, targetId }: Notification): void {
    if (!read) void markRead(id);
    nav.open(...destinationOf(targetType, targetId));
  }

  async function readAll(): Promise<void> {
    const written = await markAllRead();
    if (!written.ok) toast(written.error.message, 'error');
  }

  return (
    <Screen
      scroll={false}
      subtitle={describeUnread(unread)}
      footer={
        unread > 0 && (
          <ActionBar reason={isOnline ? undefined : 'Marking as read needs a connection.'}>
            <Button
              variant="secondary"
              icon="checkmark-done"
              label="Mark all as read"
              disabled={!isOnline}
              onPress={readAll}
            />
          </ActionBar>
        )
      }
    >
      <EndlessList
        source={pages}
        items={others}
        keyOf={({ id }) => id}
        renderItem={(one) => <NotificationRow notification={one} onOpen={open} />}
        header={
          urgent.length > 0 && (
            <Stack gap="sm">
              <SectionHeading title="Urgent" />
              {urgent.map((one) => (
                <NotificationRow key={one.id} notification={one} onOpen={open} />
              ))}
              {others.length > 0 && <SectionHeading title="Latest" />}
            </Stack>
          )
        }
        empty={
          urgent.length === 0 && (
            <EmptyState
              icon="notifications-outline"
              title="No notifications yet"
              hint="News that needs you appears here as it happens."
            />
          )
        }
      />
    </Screen>
  );
}
