import { dayOf, formatDay } from '@vialdesk/domain/calendar';
import type { Lab } from '@vialdesk/domain/contracts/labs';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { KeyValue } from '@/components/ui/KeyValue';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { counted } from '@/utils/words';
import { VerifiedBadge } from './VerifiedBadge';

export function LabTerms({ lab }: { lab: Lab }): ReactNode {
  const percent = Number((Number(lab.commissionPct) * 100).toFixed(4));
  return (
    <Card variant="outlined">
      <Row
        bare
        icon="business-outline"
        title={lab.name}
        subtitle={lab.verifiedAt && `Checked on ${formatDay(dayOf(lab.verifiedAt))}`}
        badges={lab.verified && <VerifiedBadge />}
      />
      <KeyValue label="GSTIN" value={lab.gstin} />
      <KeyValue label="GST state code" value={lab.stateCode} />
      <KeyValue label="Commission" value={`${percent}%`} />
      <KeyValue label="Time to answer a booking" value={counted(lab.slaAcceptMinutes, 'minute')} />
      <Divider />
      <Text variant="caption">Only the booking network can change these.</Text>
    </Card>
  );
}
