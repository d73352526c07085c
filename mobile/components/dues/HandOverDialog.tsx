import type { Drawer } from '@vialdesk/domain/contracts/cash';
import { formatRupees } from '@vialdesk/domain/money/amount';
import type { ReactNode } from 'react';
import { useCan } from '@/contexts/SessionContext';
import { useHandOver } from '@/hooks/useCash';
import { CountDialog } from './CountDialog';

export function HandOverDialog({
  drawer,
  onClose,
}: {
  drawer: Drawer;
  onClose(): void;
}): ReactNode {
  const { staffId, staffName, cash: expectedCash } = drawer;
  const handover = useHandOver();
  const words = useCan('correctAccounts')
    ? { title: `Count ${staffName}’s cash`, actionLabel: 'Close drawer', done: 'Drawer closed' }
    : { title: 'Count your cash', actionLabel: 'Hand over', done: 'Sent to the owner to confirm' };

  return (
    <CountDialog
      {...words}
      message={`The drawer should hold ${formatRupees(expectedCash)}.`}
      expected={expectedCash}
      send={(countedCash, note) =>
        handover.send({ body: { staffId, expectedCash, countedCash, note } })
      }
      onClose={onClose}
    />
  );
}
