import { updateStaff, type Staff } from '@vialdesk/domain/contracts/staff';
import type { ReactNode } from 'react';
import { SaveBar } from '@/components/settings/SaveBar';
import { Screen } from '@/components/shell/Screen';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Row';
import { useMe } from '@/contexts/SessionContext';
import { useNav } from '@/hooks/useNav';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { useWrite } from '@/hooks/useWrite';
import { AccessCard } from './AccessCard';
import { StaffFields, useStaffForm } from './StaffFields';

function confirmSteppingDown(): Promise<boolean> {
  return confirm({
    title: 'Stop being an owner?',
    message: 'You will no longer see revenue or manage staff. Only another owner can undo this.',
    confirmLabel: 'Change my role',
    danger: true,
  });
}

export function MemberForm({ member }: { member: Staff }): ReactNode {
  const { id } = member;
  const nav = useNav();
  const isMe = useMe().staff.id === id;
  const update = useWrite(updateStaff, { refreshes: ['staff'] });
  const form = useStaffForm(member);
  const saving = useSaveAndLeave(form, 'Changes saved', async (_, body) => {
    if (isMe && body.role && !(await confirmSteppingDown())) return null;
    return update.send({ params: { id }, body });
  });

  return (
    <Screen footer={<SaveBar label="Save" saving={saving} />}>
      <AccessCard member={member} />
      <StaffFields
        form={form}
        emailHint={
          isMe
            ? 'Your sign-in codes go here, so check any change with care.'
            : 'Changing it signs them out and clears their password.'
        }
        onSubmit={saving.submit}
      />
      <Row
        icon="time-outline"
        title="History"
        subtitle="Who changed this record, and when"
        onPress={() => nav.open('ChangeLog', { staffId: id })}
      />
    </Screen>
  );
}
