import { useState } from 'react';
import { subjectOf } from '@vialdesk/domain/bookings/patient';
import type { OrderSummary } from '@vialdesk/domain/contracts/orders';
import { canTake } from '@vialdesk/domain/pipeline/progress';
import { useTakeStep } from './useSteps';

export const batchSteps = ['receive', 'verify', 'start'] as const;
export type BatchStep = (typeof batchSteps)[number];

export interface Batch {
  isOn: boolean;
  rows: readonly OrderSummary[];
  chosen: OrderSummary[];
  /** One line for each order that refused the last step. */
  refusals: string[];
  begin(): void;
  end(): void;
  choose(orders: readonly OrderSummary[], isChosen: boolean): void;
  /** Takes the step on every chosen order that is ready for it, and says on how many it worked. */
  run(step: BatchStep): Promise<number>;
}

export function isBatchable(order: OrderSummary): boolean {
  return batchSteps.some((step) => canTake(order, step));
}

/** The choice outlasts each step, so that one rack is received, passed and started in three taps. */
export function useBatch(rows: readonly OrderSummary[]): Batch {
  const takeStep = useTakeStep();
  const [ids, setIds] = useState<readonly string[] | null>(null);
  const [refusals, setRefusals] = useState<string[]>([]);
  const chosen = rows.filter((order) => ids?.includes(order.id) && isBatchable(order));

  async function run(step: BatchStep): Promise<number> {
    const ready = chosen.filter((order) => canTake(order, step));
    setRefusals([]);
    const problems = await Promise.all(ready.map((order) => takeStep(order, { step })));
    const refused = ready.flatMap((order, place) =>
      problems[place] ? [`${subjectOf(order)}: ${problems[place]}`] : [],
    );
    setRefusals(refused);
    if (step === 'start' && refused.length === 0 && ready.length === chosen.length) setIds(null);
    return ready.length - refused.length;
  }

  return {
    isOn: ids !== null,
    rows,
    chosen,
    refusals,
    run,
    begin: () => setIds([]),
    end: () => {
      setIds(null);
      setRefusals([]);
    },
    choose: (orders, isChosen) => {
      const named = orders.map(({ id }) => id);
      setIds((old) => [
        ...(old ?? []).filter((id) => !named.includes(id)),
        ...(isChosen ? named : []),
      ]);
    },
  };
}
