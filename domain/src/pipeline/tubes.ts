import type { TestRef } from '../contracts/lab-tests';
import type { Tube } from '../contracts/order-parts';

export const capLabels = {
  lavender: 'Lavender cap',
  grey: 'Grey cap',
  blue: 'Light blue cap',
  green: 'Green cap',
  red: 'Red cap',
  gold: 'Gold cap',
  container: 'Sterile container',
  unknown: 'Container not stated',
} as const;
export type Cap = keyof typeof capLabels;

// The additive decides the cap, so it is looked for before the kind of specimen.
const CAP_WORDS: [RegExp, Cap][] = [
  [/edta/i, 'lavender'],
  [/fluoride|oxalate|\bnaf\b/i, 'grey'],
  [/citrat/i, 'blue'],
  [/heparin/i, 'green'],
  [/urine|stool|sputum|swab|semen|csf|fluid/i, 'container'],
  [/plain|clot/i, 'red'],
  [/serum|\bsst\b/i, 'gold'],
];

export function capOf(specimen: string): Cap {
  return CAP_WORDS.find(([words]) => words.test(specimen))?.[1] ?? 'unknown';
}

/** One tube for each kind of specimen. Tests that name none share one. */
export function tubesFor(orderId: string, tests: TestRef[]): Tube[] {
  const tubes = new Map<string, Tube>();
  for (const test of tests) {
    const specimen = test.specimen ?? 'Sample';
    const kind = specimen.toLowerCase().replace(/\s+/g, ' ');
    const number = tubes.size + 1;
    const tube: Tube = tubes.get(kind) ?? {
      number,
      specimen,
      barcode: `${orderId}-${number}`,
      testCodes: [],
      status: 'awaiting',
      attempt: 1,
      reason: null,
    };
    tube.testCodes.push(test.code);
    tubes.set(kind, tube);
  }
  return [...tubes.values()];
}

interface Tubed {
  tests: TestRef[];
  tubes: Tube[];
}

export function testsIn(order: Pick<Tubed, 'tests'>, tube: Tube): TestRef[] {
  return order.tests.filter((test) => tube.testCodes.includes(test.code));
}

/** The tube that a parameter is measured in: the first that holds it and has not been given up. */
export function tubeOf(order: Tubed, paramKey: string): Tube | undefined {
  const holding = order.tubes.filter((tube) =>
    testsIn(order, tube).some((test) => test.params.some(({ key }) => key === paramKey)),
  );
  return holding.find((tube) => tube.status !== 'dropped') ?? holding[0];
}

export function isInLab(tube: Tube): boolean {
  return tube.status === 'received' || tube.status === 'passed';
}
