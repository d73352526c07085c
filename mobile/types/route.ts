import type { Ability } from '@vialdesk/domain/permissions';
import type { ComponentType } from 'react';

export interface RouteEntry<Params> {
  /** The link path. Params that it does not name go in the query. */
  path: string;
  title: string;
  /** What a role must be able to do to see the screen. */
  ability: Ability;
  /** On a wide screen, a list stays beside whatever it opens. */
  list?: true;
  /** Gets the route's params as its props. */
  screen: ComponentType<[Params] extends [undefined] ? object : NonNullable<Params>>;
}

export type Routes<ParamList> = { [Name in keyof ParamList]: RouteEntry<ParamList[Name]> };
