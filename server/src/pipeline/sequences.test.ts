import { nextAction } from '@vialdesk/domain/pipeline/progress';
import { steps } from '@vialdesk/domain/pipeline/terms';
import fc from 'fast-check';
import { expect } from 'vitest';
import { electrolytes, glucose } from '../../../test/support/catalogue';
import { test } from '../../../test/support/fixtures';

const tests = [glucose, { ...electrolytes, params: electrolytes.params.slice(0, 1) }];
const FORWARD = ['receive', 'verify', 'start', 'complete_qc'];
const PANICS = ['620', '>130', '12'];

const maybe = (arbitrary) => fc.oneof(fc.constant(undefined), arbitrary);
const attempt = fc.constantFrom(undefined, undefined, undefined, 1, 2);

const anyStep = fc.record({
  step: fc.constantFrom(...steps),
  attempt,
  reason: fc.constant('clotted'),
  note: fc.constant('Declined'),
  tubes: maybe(fc.constantFrom([{ number: 1 }], [{ number: 2 }])),
});
const row = fc.record({
  paramKey: fc.constantFrom('glucose', 'sodium'),
  value: fc.constantFrom('140', '141', '142', '', '5,6', undefined, ...PANICS),
  ackNote: fc.constantFrom(undefined, ' short     ', 'Rerun confirms it', 'Doctor has been told'),
  seen: fc.constantFrom(undefined, undefined, [], ['620']),
});
const anyResults = fc.record({
  results: fc.uniqueArray(row, {
    minLength: 1,
    maxLength: 2,
    selector: ({ paramKey }) => paramKey,
  }),
  reason: maybe(fc.constant('Rerun')),
  attempt,
});
const request = fc.oneof(
  { arbitrary: anyStep, weight: 1 },
  { arbitrary: anyResults, weight: 4 },
  { arbitrary: fc.constant('next'), weight: 4 },
);
const rounds = fc.array(fc.array(request, { minLength: 1, maxLength: 2 }), {
  minLength: 15,
  maxLength: 25,
});

function expectNoSkippedStep(order) {
  let taken = [];
  for (const { step } of order.history) {
    if (step === 'reject') {
      expect(taken).not.toContain('complete_qc');
      taken = [];
    }
    if (FORWARD.includes(step)) taken.push(step);
    expect(taken).toEqual(FORWARD.slice(0, taken.length));
  }
  expect(order.stage).toBe(['received', 'received', 'received', 'processing', 'qc'][taken.length]);
}

function expectFitForQc({ results }) {
  expect(results).toHaveLength(2);
  for (const { value, ackNote, rivals } of results) {
    expect(rivals).toEqual([]);
    if (PANICS.includes(value)) expect(ackNote.trim().length).toBeGreaterThanOrEqual(10);
  }
}

test('no sequence of requests skips a step or completes QC with an unacknowledged panic value', async ({
  world,
  lab,
}) => {
  const phones = [lab.technician, lab.owner.at(await world.addServer())];
  const reached = { qcWithPanic: 0, heldForNote: 0, redrawn: 0 };

  async function send(phone, order, asked) {
    const body = asked === 'next' ? { step: nextAction(order).action } : asked;
    const answer = await phone.post(`/orders/${order.id}/${body.step ? 'steps' : 'results'}`, body);
    expect(answer.status).toBeLessThan(500);
    if (body.step !== 'complete_qc') return;
    if (answer.status === 200) expectFitForQc(answer.body);
    if (answer.body.results?.some(({ flag }) => flag === 'panic')) reached.qcWithPanic++;
    if (answer.body.error?.message.includes('needs a note')) reached.heldForNote++;
  }

  const property = fc.asyncProperty(rounds, async (script) => {
    let order = await lab.order({ tests });
    for (const together of script) {
      await Promise.all(together.map((asked, n) => send(phones[n], order, asked)));
      order = await lab.frontdesk.ok.get(`/orders/${order.id}`);
      expectNoSkippedStep(order);
      for (const { paramKey, value } of order.results.filter((result) =>
        PANICS.includes(result.value),
      )) {
        expect(order.alerts).toContainEqual(
          expect.objectContaining({ paramKey, value, resolvedAt: null }),
        );
      }
    }
    if (order.attempt > 1) reached.redrawn++;
  });
  await fc.assert(property, { seed: 24081, numRuns: 20, endOnFailure: true });
  expect(Object.values(reached)).not.toContain(0);
}, 120_000);
