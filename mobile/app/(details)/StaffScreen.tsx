import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/Screen';
import { StaffRow } from '@/components/staff/StaffRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EndlessList } from '@/components/ui/EndlessList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useNav } from '@/hooks/useNav';
import { useStaff } from '@/hooks/useStaff';

export function StaffScreen(): ReactNode {
  const nav = useNav();
  const staff = useStaff();

  return (
    <Screen
      scroll={false}
      footer={
        <ActionBar>
          <Button
            icon="person-add-outline"
            label="Add staff"
            onPress={() => nav.open('NewStaff')}
          />
        </ActionBar>
      }
    >
      <EndlessList
        source={staff}
        keyOf={(member) => member.id}
        renderItem={(member) => <StaffRow member={member} />}
        header={
          <SectionHeading
            title="Your team"
            link={{ label: 'Change log', onPress: () => nav.open('ChangeLog') }}
          />
        }
        empty={null}
      />
    </Screen>
  );
}
