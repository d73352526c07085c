import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { confirm } from '@/components/ui/confirm';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useTrayActions } from '@/hooks/useTray';
import { UNSTORED_MESSAGE } from '@/services/outbox/actions';
import type { Item } from '@/services/outbox/item';
import { shortName } from '@/utils/words';
import { describeMoney } from './describeItem';

interface Props {
  item: Item<'collection' | 'unapplied'>;
  isMine: boolean;
}

/** An owner may pass on a collector's "yes". A "no" leaves no record, so only the collector says it. */
export function MoneyQuestion({ item, isMine }: Props): ReactNode {
  const { dismiss, keepAsTaken } = useTrayActions();
  const collector = shortName(item.author.name);

  const sayTaken = (): Promise<void> =>
    keepAsTaken(item).then(
      () => toast('Kept as taken, not applied'),
      () => toast(UNSTORED_MESSAGE, 'error'),
    );

  async function sayNotTaken(): Promise<void> {
    const isSure = await confirm({
      title: 'No money was taken?',
      message: `The payment of ${describeMoney(item)} will be recorded nowhere.`,
      confirmLabel: 'Remove payment',
      danger: true,
    });
    if (isSure) await dismiss(item);
  }

  return (
    <>
      <Text variant="title">Was the money taken?</Text>
      <Text variant="caption">
        {isMine
          ? 'If it was, it counts in your collections until the owner refunds it or applies it to another order.'
          : `Ask ${collector}. If it was not, ${collector} signs in on this device to say so.`}
      </Text>
      <ButtonRow>
        {isMine && (
          <Button variant="secondary" compact label="No, not taken" onPress={sayNotTaken} />
        )}
        <Button
          compact
          label={isMine ? 'Yes, I took it' : `${collector} says it was taken`}
          onPress={sayTaken}
        />
      </ButtonRow>
    </>
  );
}
