import type { AccountsParams } from '@/app/routes/accounts';
import type { BooksParams } from '@/app/routes/books';
import type { DuesParams } from '@/app/routes/dues';
import type { HomesParams } from '@/app/routes/homes';
import type { OrdersParams } from '@/app/routes/orders';
import type { ReportsParams } from '@/app/routes/reports';
import type { SyncParams } from '@/app/routes/sync';

export type ScreenParams = AccountsParams &
  BooksParams &
  DuesParams &
  HomesParams &
  OrdersParams &
  ReportsParams &
  SyncParams;

export type ScreenName = keyof ScreenParams;

/** A screen with its params, such as `['Order', { id }]`. */
export type Destination = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

export interface Nav {
  /** Opens the screen as a tab or on the stack, whichever it is for the user's role. */
  open(...to: Destination): void;
  replace(...to: Destination): void;
  /** Goes back to that screen, or replaces this one with it when it is not underneath. */
  backTo(...to: Destination): void;
  back(): void;
  /** Changes this screen's params. `undefined` removes one. */
  setParams(params: Record<string, string | undefined>): void;
}
