import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { confirm } from '@/components/ui/confirm';
import { useCan, useMe } from '@/contexts/SessionContext';
import { useNav } from '@/hooks/useNav';
import { useTrayActions } from '@/hooks/useTray';
import { isMoney, needsAlert, type Item } from '@/services/outbox/item';
import type { Refused } from '@/services/outbox/tray';
import { counted } from '@/utils/words';
import { ItemCard } from './ItemCard';
import { MoneyQuestion } from './MoneyQuestion';

const advice: Record<string, string> = {
  ALREADY_HANDLED: 'Their action stands, and this one changed nothing.',
  BOOKING_EXPIRED: 'The answer reached the server after the time ran out.',
  ROLE_FORBIDDEN: 'An owner can sign in on this device and send it.',
};

function RefusalActions({ item, held, id }: Refused & { id: string }): ReactNode {
  const nav = useNav();
  const { dismiss, discard } = useTrayActions();
  const isBooking = item.kind === 'accept' || item.kind === 'reject';
  // Such work was never judged, and an owner can still send it, so it goes only on purpose.
  const isSendable = item.refusal?.code === 'ROLE_FORBIDDEN';
  const isHolding = held.length > 0;

  async function discardAll(): Promise<void> {
    const isSure = await confirm({
      title: isHolding ? `Discard this and ${counted(held.length, 'held item')}?` : 'Discard this?',
      message: 'This work will not be saved.',
      confirmLabel: 'Discard',
      danger: true,
    });
    if (isSure) await discard(item);
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        compact
        label={isBooking ? 'Open booking' : 'Open order'}
        onPress={() => nav.open(isBooking ? 'Booking' : 'Order', { id })}
      />
      {(isHolding || (isSendable && !needsAlert(item))) && (
        <Button
          variant="secondary"
          compact
          label={isHolding ? 'Discard all' : 'Discard'}
          onPress={discardAll}
        />
      )}
      {!isSendable && !needsAlert(item) && (
        <Button
          compact
          label={isHolding ? 'Dismiss and send the rest' : 'Dismiss'}
          onPress={() => dismiss(item)}
        />
      )}
    </ButtonRow>
  );
}

function adviceFor({ refusal }: Item, held: Item[]): string | undefined {
  const holding = held.length > 0 && `It holds back ${counted(held.length, 'later item')}.`;
  return [advice[refusal?.code ?? ''], holding].filter(Boolean).join(' ');
}

export function RefusedItem({ item, held }: Refused): ReactNode {
  const isMine = useMe().staff.id === item.author.id;
  const mayAct = useCan('sendForOthers') || isMine;
  return (
    <>
      <ItemCard item={item} badge={<Badge icon="close-circle-outline" label="Refused" />}>
        <Banner
          tone="warning"
          title={item.refusal?.message ?? ''}
          message={adviceFor(item, held)}
        />
        {mayAct &&
          (isMoney(item) ? (
            <MoneyQuestion item={item} isMine={isMine} />
          ) : (
            <RefusalActions item={item} held={held} id={item.input.params.id} />
          ))}
      </ItemCard>
      {held.map((later) => (
        <ItemCard key={later.id} item={later} badge={<Badge icon="pause" label="Held back" />} />
      ))}
    </>
  );
}
