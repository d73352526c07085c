import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { Role } from '@vialdesk/domain/permissions';
import type { Nav, ScreenName } from '@/types/navigation';
import { isTabOf } from './tabs';

export interface StackHandle {
  dispatch(action: NavigationAction): void;
  getState(): NavigationState;
}

/** The screen that is navigating. */
export interface Origin {
  stack: StackHandle;
  /** Its key on the stack. A tab has none. */
  stackKey?: string;
  /** A list beside its detail swaps that detail instead of piling more on it. */
  isBeside?: boolean;
  setParams: Nav['setParams'];
}

type Move = (name: ScreenName, params?: object) => void;

export function createNav(role: Role, { stack, stackKey, isBeside, setParams }: Origin): Nav {
  function depth(): number {
    return stackKey ? stack.getState().routes.findIndex(({ key }) => key === stackKey) : 0;
  }

  /** Does nothing once the screen has gone, as when a slow save ends after the user has left. */
  function fromHere(action: NavigationAction): void {
    if (depth() > 0) stack.dispatch({ ...action, source: stackKey, target: stack.getState().key });
  }

  function keepOnly(count: number, ...added: NavigationState['routes']): void {
    const state = stack.getState();
    const routes = [...state.routes.slice(0, count), ...added];
    stack.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }

  function unlessTab(move: Move): Move {
    return (name, params) => {
      if (!isTabOf(role, name)) return move(name, params);
      stack.dispatch(StackActions.popTo('Tabs', { screen: name, params }));
    };
  }

  const open = unlessTab((name, params) => {
    const wanted = JSON.stringify([name, params]);
    const top = stack.getState().routes.at(-1);
    if (JSON.stringify([top?.name, top?.params]) === wanted) return;
    if (isBeside) keepOnly(depth() + 1, { key: `${depth()}${wanted}`, name, params });
    else stack.dispatch(StackActions.push(name, params));
  });

  return {
    open,
    replace: stackKey ? unlessTab((...to) => fromHere(StackActions.replace(...to))) : open,
    backTo: stackKey ? unlessTab((...to) => fromHere(StackActions.popTo(...to))) : open,
    back: () => (isBeside ? keepOnly(Math.max(1, depth())) : fromHere(StackActions.pop())),
    setParams,
  };
}
