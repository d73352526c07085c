import { findFocusedRoute, type NavigationState } from '@react-navigation/native';
import { can, type Role } from '@vialdesk/domain/permissions';
import { routes } from '@/app/routes/table';
import type { ScreenName } from '@/types/navigation';

interface Shown {
  name: ScreenName;
  params: object | undefined;
  stackKey?: string;
}

export function idIn(params: object | undefined): string | undefined {
  return params && 'id' in params ? String(params.id) : undefined;
}

export function isListFor(role: Role, name: ScreenName): boolean {
  return name in routes && Boolean(routes[name].list) && can(role, routes[name].ability);
}

export function currentTab(stack: NavigationState): Shown {
  const tabs = stack.routes[0]?.state;
  const tab = tabs && findFocusedRoute(tabs);
  return { name: (tab?.name ?? 'Home') as ScreenName, params: tab?.params };
}

/** The topmost list on the stack, with the record that was opened from it. */
export function listPane(role: Role, stack: NavigationState): (Shown & { openId?: string }) | null {
  const above = stack.routes
    .slice(1)
    .map(({ key, name, params }) => ({ name: name as ScreenName, params, stackKey: key }));
  const screens = [currentTab(stack), ...above];
  const place = screens.findLastIndex(({ name }) => isListFor(role, name));
  const list = screens[place];
  return list ? { ...list, openId: idIn(screens[place + 1]?.params) } : null;
}
