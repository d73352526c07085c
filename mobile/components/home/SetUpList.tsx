import { setUpSteps, type SetUpStep } from '@vialdesk/domain/accounts/set-up';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useNav } from '@/hooks/useNav';

const tasks = {
  letterhead: {
    icon: 'document-text-outline',
    title: 'Add your letterhead',
    why: 'Printed on reports and receipts',
    opens: 'LabDetails',
  },
  upi: {
    icon: 'qr-code-outline',
    title: 'Add your UPI ID',
    why: 'Patients scan a code to pay',
    opens: 'LabDetails',
  },
  staff: {
    icon: 'people-outline',
    title: 'Add your staff',
    why: 'Each person signs in as themselves',
    opens: 'NewStaff',
  },
} as const;

export function SetUpList({ done }: { done: Record<SetUpStep, boolean> }): ReactNode {
  const nav = useNav();
  const finished = setUpSteps.filter((step) => done[step]).length;
  if (finished === setUpSteps.length) return null;

  return (
    <>
      <SectionHeading title="Set up your lab" note={`${finished} of ${setUpSteps.length} done`} />
      <Card variant="outlined">
        {setUpSteps.map((step) => {
          const { icon, title, why, opens } = tasks[step];
          return done[step] ? (
            <Row
              key={step}
              bare
              icon="checkmark"
              iconTone="success"
              title={title}
              subtitle="Done"
            />
          ) : (
            <Row
              key={step}
              bare
              icon={icon}
              title={title}
              subtitle={why}
              onPress={() => nav.open(opens)}
            />
          );
        })}
      </Card>
    </>
  );
}
