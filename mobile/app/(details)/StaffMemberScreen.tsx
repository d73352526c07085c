import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/Screen';
import { MemberForm } from '@/components/staff/MemberForm';
import { Loadable } from '@/components/ui/Loadable';
import { useStaffMember } from '@/hooks/useStaff';

export function StaffMemberScreen({ id }: { id: string }): ReactNode {
  const member = useStaffMember(id);
  if (member.data) return <MemberForm member={member.data} />;
  return (
    <Screen>
      <Loadable source={member}>{() => null}</Loadable>
    </Screen>
  );
}
