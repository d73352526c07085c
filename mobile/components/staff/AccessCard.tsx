import { updateStaff, type Staff } from '@vialdesk/domain/contracts/staff';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Row';
import { useMe } from '@/contexts/SessionContext';
import { useWrite } from '@/hooks/useWrite';

export function AccessCard({ member: { id, name, active } }: { member: Staff }): ReactNode {
  const isMe = useMe().staff.id === id;
  const update = useWrite(updateStaff, { refreshes: ['staff'] });

  async function toggle(): Promise<void> {
    const sure =
      !active ||
      (await confirm({
        title: `Deactivate ${name}?`,
        message:
          'They are signed out everywhere at once. Their past work stays under their name, and ' +
          'you can reactivate them later.',
        confirmLabel: 'Deactivate',
        icon: 'ban-outline',
        danger: true,
      }));
    if (sure) await update.send({ params: { id }, body: { active: !active } });
  }

  return (
    <Card variant="outlined">
      <Row
        bare
        leading={<Avatar name={name} size={44} />}
        title={name}
        badges={
          active ? (
            <Badge label="Active" tone="success" icon="checkmark-circle" />
          ) : (
            <Badge label="Deactivated" tone="warning" icon="ban-outline" />
          )
        }
        action={
          !isMe && (
            <Button
              variant="secondary"
              compact
              label={active ? 'Deactivate' : 'Reactivate'}
              onPress={toggle}
            />
          )
        }
      />
      {update.error && <Banner tone="error" title={update.error.message} />}
    </Card>
  );
}
