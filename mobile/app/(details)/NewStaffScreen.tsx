import { addStaff } from '@vialdesk/domain/contracts/staff';
import type { ReactNode } from 'react';
import { SaveBar } from '@/components/settings/SaveBar';
import { Screen } from '@/components/shell/Screen';
import { StaffFields, useStaffForm } from '@/components/staff/StaffFields';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { useWrite } from '@/hooks/useWrite';

export function NewStaffScreen(): ReactNode {
  const add = useWrite(addStaff, { refreshes: ['staff'] });
  const form = useStaffForm();
  const saving = useSaveAndLeave(form, 'Added. Their invitation is on its way.', (body) =>
    add.send({ body }),
  );

  return (
    <Screen footer={<SaveBar label="Add and invite" saving={saving} />}>
      <StaffFields
        form={form}
        emailHint="The invitation and sign-in codes go here."
        onSubmit={saving.submit}
      />
    </Screen>
  );
}
