import type { Deps } from './deps';
import type { Api } from './http/api';
import { clearOldAnswers } from './http/idempotency';

export type Routes = (api: Api, deps: Deps) => void;

/** Safe to run on several servers at once. */
export type Sweep = (deps: Deps) => Promise<void>;

export const featureRoutes: Routes[] = [
  // routes
];

/** Whatever happens because a moment has passed. Each runs once a second. */
export const deadlineSweeps: Sweep[] = [
  // deadlines
];

/** Clearing away what is spent. Each runs once an hour. */
export const tidySweeps: Sweep[] = [
  clearOldAnswers,
  // tidy
];
