import type { ReactNode } from 'react';
import { LabDetailsForm } from '@/components/settings/LabDetailsForm';
import { LabTerms } from '@/components/settings/LabTerms';
import { Screen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { KeyValue } from '@/components/ui/KeyValue';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCan, useMe } from '@/contexts/SessionContext';

const UNSET = 'Not set';

export function LabDetailsScreen(): ReactNode {
  const { lab } = useMe();
  if (useCan('manageLab')) return <LabDetailsForm lab={lab} />;
  return (
    <Screen>
      <LabTerms lab={lab} />
      <SectionHeading title="Contact" note="Set by the owner" />
      <Card>
        <KeyValue label="Address" value={lab.address ?? UNSET} />
        <KeyValue label="Phone" value={lab.phone ?? UNSET} />
        <KeyValue label="Email" value={lab.email ?? UNSET} />
        <KeyValue label="UPI ID" value={lab.upiId ?? UNSET} />
      </Card>
    </Screen>
  );
}
