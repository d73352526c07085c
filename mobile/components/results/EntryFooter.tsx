import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { canTake, isPastQc, nextAction } from '@vialdesk/domain/pipeline/progress';
import { whyNoStep } from '@vialdesk/domain/pipeline/steps';
import { stepLabels } from '@vialdesk/domain/pipeline/terms';
import { paramsOf } from '@vialdesk/domain/results/rows';
import { ActionBar } from '@/components/ui/ActionBar';
import { ShieldedButton } from '@/components/ui/ShieldedButton';
import { useIsKeyboardUp } from '@/hooks/useIsKeyboardUp';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNav } from '@/hooks/useNav';
import { useBlockers } from '@/hooks/useResultSheet';
import { useTakeStep } from '@/hooks/useSteps';
import { valueProblem, type ResultSheet } from '@/services/resultSheet';

interface Props {
  order: Order;
  sheet: ResultSheet;
  isCorrecting: boolean;
  onCompleting(isCompleting: boolean): void;
}

export function EntryFooter({ order, sheet, isCorrecting, onCompleting }: Props): ReactNode {
  const nav = useNav();
  const takeStep = useTakeStep();
  const [error, setError] = useState<string | null>(null);
  const [blocker, ...others] = useBlockers(order, sheet);
  const isKeyboardUp = useIsKeyboardUp();
  const params = paramsOf(order);
  // Leaving saves whatever can be saved, so only the rest is worth a question.
  useLeaveGuard(
    useStore(sheet.typed, (rows) =>
      [...rows].some(([key, row]) =>
        Boolean(row.problem ?? valueProblem(params.get(key)!, row.value)),
      ),
    ),
  );

  const isTooEarly = !canTake(order, 'complete_qc') && !isPastQc(order);
  const blocked = blocker && blocker.message + (others.length > 0 ? ` (+${others.length})` : '');
  const waiting =
    order.redraw.length > 0
      ? `QC waits for the redraw of ${order.redraw.join(', ')}`
      : whyNoStep(order, { step: 'complete_qc' })?.message;
  const reason = isTooEarly ? waiting : blocked;

  async function finish(): Promise<void> {
    if (!(await sheet.save())) return setError('A value could not be saved. Its row says why.');
    if (!isCorrecting) {
      onCompleting(true);
      const problem = await takeStep(order, { step: 'complete_qc' });
      setError(problem);
      if (problem) return onCompleting(false);
    }
    nav.replace('Report', { id: order.id });
  }

  // Above a keyboard the rows need the room more than a button that is far from ready.
  if (isKeyboardUp && others.length > 0) return null;
  return (
    <ActionBar reason={reason} error={error}>
      <ShieldedButton
        label={isCorrecting ? (nextAction(order)?.label ?? 'Go to report') : stepLabels.complete_qc}
        disabled={Boolean(reason)}
        onPress={finish}
      />
    </ActionBar>
  );
}
