import { subjectOf } from '@vialdesk/domain/bookings/patient';
import type { OrderSummary, StepCommand } from '@vialdesk/domain/contracts/orders';
import { nextAction, type NextAction } from '@vialdesk/domain/pipeline/progress';
import { eventLabels } from '@vialdesk/domain/pipeline/terms';
import type { Action } from '@/components/ui/Button';
import { toast } from '@/components/ui/Toast';
import { useDevice } from '@/contexts/DeviceContext';
import { useCan } from '@/contexts/SessionContext';
import type { Outcome } from '@/services/outbox/actions';
import { useNav } from './useNav';
import { useEnqueue } from './useOutbox';

/** Null when the write was applied or is safely queued. */
export function problemWith(outcome: Outcome): string | null {
  if (outcome.status === 'refused') return outcome.error.message;
  return outcome.status === 'unstored' ? outcome.message : null;
}

/** Resolves with why the step was not taken, or null. */
type TakeStep = (order: OrderSummary, command: StepCommand) => Promise<string | null>;

export function useTakeStep(): TakeStep {
  const enqueue = useEnqueue();
  return async (order, command) => {
    const input = { params: { id: order.id }, body: { ...command, attempt: order.attempt } };
    return problemWith(await enqueue({ kind: 'step', input, subject: subjectOf(order) }));
  };
}

/** The actions that need more than a tap. */
export const actionScreens: Partial<
  Record<NextAction['action'], 'QualityCheck' | 'Results' | 'Report'>
> = {
  verify: 'QualityCheck',
  complete_qc: 'Results',
  report: 'Report',
};

/** The button for an order's next step. Null when there is none, or it is not this user's to take. */
export function useNextStep(order: OrderSummary): Action | null {
  const nav = useNav();
  const takeStep = useTakeStep();
  const { vibrate } = useDevice();
  const mayRun = useCan('runPipeline');
  const next = nextAction(order);
  if (!next || !mayRun) return null;

  const { action, label } = next;
  const onPress = async (): Promise<void> => {
    const screen = actionScreens[action];
    if (screen || action === 'report') return nav.open(screen ?? 'Report', { id: order.id });
    const problem = await takeStep(order, { step: action });
    if (problem) return toast(problem, 'error');
    vibrate('tick');
    toast(`${eventLabels[action]} · ${order.patientName}`);
  };
  return { label, onPress };
}
