import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import type { Role } from '@vialdesk/domain/permissions';
import { createURL } from 'expo-linking';
import { routes, screenNames } from '@/app/routes/table';
import type { Links } from '@/types/device';
import type { ScreenName } from '@/types/navigation';
import { isTabOf, roleTabs } from './tabs';

function pathsOf(names: readonly ScreenName[]): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, routes[name].path]));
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
  };
}
