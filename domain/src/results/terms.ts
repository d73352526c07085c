export const flags = ['normal', 'high', 'low', 'panic'] as const;
export type Flag = (typeof flags)[number];

export const flagLabels: Record<Flag, string> = {
  normal: 'Normal',
  high: 'High',
  low: 'Low',
  panic: 'Panic',
};

export const paramKinds = ['numeric', 'choice', 'text'] as const;

export const MIN_ACK_NOTE = 10;
export const MAX_NOTE = 500;
export const MAX_TEXT_VALUE = 2000;
/** Distinct parameters on one order. */
export const MAX_PARAMS = 500;
export const MAX_TESTS = 100;
