import { formatIdentifier } from '@vialdesk/domain/accounts/identifier';
import type { Staff } from '@vialdesk/domain/contracts/staff';
import { roleLabels } from '@vialdesk/domain/permissions';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useMe } from '@/contexts/SessionContext';
import { useNav, useOpenId } from '@/hooks/useNav';

export function StaffRow({ member }: { member: Staff }): ReactNode {
  const { id, name, role, active, email, phone } = member;
  const nav = useNav();
  const isMe = useMe().staff.id === id;
  const selected = useOpenId() === id;

  return (
    <Row
      leading={<Avatar name={name} size={44} />}
      title={isMe ? `${name} (you)` : name}
      subtitle={formatIdentifier(email ?? phone ?? '')}
      badges={
        <>
          <Badge label={roleLabels[role]} />
          {!active && <Badge label="Deactivated" tone="warning" icon="ban-outline" />}
        </>
      }
      selected={selected}
      onPress={() => nav.open('StaffMember', { id })}
    />
  );
}
