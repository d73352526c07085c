import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useCan } from '@/contexts/SessionContext';
import { useIsSendingFor, useTrayActions } from '@/hooks/useTray';
import type { Pile } from '@/services/outbox/tray';
import { shortName } from '@/utils/words';
import { describeUnsent } from './describeItem';
import { PendingBadge } from './PendingBadge';
import { RefusedItem } from './RefusedItem';
import { WaitingItems } from './WaitingItems';

export function ColleagueItems({ author, items, waiting, refused }: Pile): ReactNode {
  const maySend = useCan('sendForOthers');
  const isSending = useIsSendingFor(author.id);
  const { sendFor } = useTrayActions();
  const name = shortName(author.name);
  const hasSendable = items.some(({ refusal }) => !refusal || refusal.code === 'ROLE_FORBIDDEN');

  return (
    <>
      <SectionHeading title={describeUnsent(items)} />
      <Text variant="detail">
        {maySend
          ? `What you send stays ${name}'s work, and the record shows both your names.`
          : `Kept until ${name} or an owner signs in on this device.`}
      </Text>
      {maySend && hasSendable && !isSending && (
        <Button
          icon="cloud-upload-outline"
          label={`Send for ${name}`}
          onPress={() => sendFor(author.id)}
        />
      )}
      {refused.map((one) => (
        <RefusedItem key={one.item.id} {...one} />
      ))}
      <WaitingItems
        items={waiting}
        badge={isSending ? <PendingBadge /> : <Badge icon="time-outline" label="Not sent" />}
      />
    </>
  );
}
