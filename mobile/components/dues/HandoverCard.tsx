import type { Handover } from '@vialdesk/domain/contracts/cash';
import { formatRupees, ZERO } from '@vialdesk/domain/money/amount';
import { describeDifference } from '@vialdesk/domain/payments/handover';
import { describeByMethod } from '@vialdesk/domain/payments/methods';
import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { KeyValue } from '@/components/ui/KeyValue';
import { Strip } from '@/components/ui/Strip';
import { useCan } from '@/contexts/SessionContext';
import { useConfirmHandover } from '@/hooks/useCash';
import { useNow } from '@/hooks/useClock';
import { formatWhen } from '@/utils/time';
import { counted } from '@/utils/words';
import { CountDialog } from './CountDialog';
import { TitledAmount } from './TitledAmount';

export function HandoverCard({ handover }: { handover: Handover }): ReactNode {
  const { id, staffName, countedCash, receivedCash, difference, confirmedByName } = handover;
  const { note, confirmationNote } = handover;
  const now = useNow(60_000);
  const confirmation = useConfirmHandover();
  const mayConfirm = useCan('correctAccounts') && !confirmedByName;
  const [isConfirming, setIsConfirming] = useState(false);
  const otherMethods = describeByMethod({ ...handover, cash: ZERO });
  const correctedLater = describeByMethod(handover.correctedLater);

  return (
    <Card label={`Handover by ${staffName}`} variant={confirmedByName ? 'plain' : 'outlined'}>
      <TitledAmount title={staffName} amount={receivedCash ?? countedCash}>
        {`${formatWhen(handover.handedOverAt, now)} · ${counted(handover.receipts, 'receipt')}`}
      </TitledAmount>
      <Inline wrap gap="xs">
        <Badge
          tone={difference === ZERO ? 'success' : 'warning'}
          icon={difference === ZERO ? 'checkmark' : 'alert-circle'}
          label={describeDifference(difference)}
        />
        <Badge label={confirmedByName ? `Confirmed by ${confirmedByName}` : 'Not confirmed yet'} />
      </Inline>
      {difference !== ZERO && (
        <KeyValue label="Cash expected" value={formatRupees(handover.cash)} />
      )}
      {receivedCash !== null && receivedCash !== countedCash && (
        <KeyValue label={`Counted by ${staffName}`} value={formatRupees(countedCash)} />
      )}
      {otherMethods ? <Strip icon="card-outline" text={otherMethods} /> : null}
      {note ? <Strip icon="chatbox-outline" text={note} /> : null}
      {confirmationNote ? (
        <Strip icon="chatbox-outline" text={`${confirmedByName}: ${confirmationNote}`} />
      ) : null}
      {correctedLater ? (
        <Strip icon="arrow-undo-outline" text={`Reversed or refunded since: ${correctedLater}`} />
      ) : null}
      {mayConfirm && <Button compact label="Confirm" onPress={() => setIsConfirming(true)} />}
      {isConfirming && (
        <CountDialog
          isPrefilled
          title={`Confirm ${staffName}’s handover`}
          message={`${staffName} counted ${formatRupees(countedCash)}. Change it if your count differs.`}
          expected={countedCash}
          actionLabel="Confirm handover"
          done="Handover confirmed"
          send={(counted, note) =>
            confirmation.send({ params: { id }, body: { receivedCash: counted, note } })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
