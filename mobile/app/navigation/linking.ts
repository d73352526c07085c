import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import type { Role } from '@vialdesk/domain/permissions';
import { createURL } from 'expo-linking';
import { Dimensions } from 'react-native';
import { routes, screenNames } from '@/app/routes/table';
import { widths } from '@/constants/theme';
import type { Links } from '@/types/device';
import type { ScreenName } from '@/types/navigation';
import { isListFor } from './stackState';
import { isTabOf, roleTabs } from './tabs';

function pathsOf(names: readonly ScreenName[]): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, routes[name].path]));
}

type LinkedState = ReturnType<typeof getStateFromPath>;

/** Puts a detail's list under it, so that `orders/ORD-1` opens beside `orders`. */
function withItsList(role: Role, state: LinkedState): LinkedState {
  const detail = state?.routes[1];
  if (!detail || !(detail.name in routes)) return state;
  const { path } = routes[detail.name as ScreenName];
  const list = screenNames.find(
    (name) => isListFor(role, name) && path.startsWith(`${routes[name].path}/`),
  );
  if (!list) return state;
  const under = isTabOf(role, list)
    ? [{ name: 'Tabs', state: { routes: [{ name: list }] } }]
    : [{ name: 'Tabs' }, { name: list }];
  return { routes: [...under, detail] };
}

export function linkingFor(role: Role, links: Links): LinkingOptions<ParamListBase> {
  const screens = {
    Tabs: { path: '', screens: pathsOf(roleTabs[role]) },
    ...pathsOf(screenNames.filter((name) => !isTabOf(role, name))),
    NotFound: '*',
  };
  return {
    prefixes: [createURL('/'), 'vialdesk://'],
    getInitialURL: links.latest,
    // The tabs go underneath whatever a link opens, so that Back leads to Home.
    config: { path: links.basePath.slice(1) || undefined, initialRouteName: 'Tabs', screens },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      return Dimensions.get('window').width >= widths.wide ? withItsList(role, state) : state;
    },
  };
}
