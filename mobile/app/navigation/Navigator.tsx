import { createBottomTabNavigator, type BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentProps, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { NotFoundScreen } from '@/app/(details)/NotFoundScreen';
import { routes, screenNames } from '@/app/routes/table';
import { colours } from '@/constants/theme';
import { useDevice } from '@/contexts/DeviceContext';
import { CoveredContext } from '@/contexts/PlaceContext';
import { useMe } from '@/contexts/SessionContext';
import { useIsWide } from '@/hooks/useIsWide';
import type { ScreenName } from '@/types/navigation';
import { linkingFor } from './linking';
import { NothingOpen } from './NothingOpen';
import { Panes } from './Panes';
import { ScreenHost } from './ScreenHost';
import { isListFor } from './stackState';
import { TabBar } from './TabBar';
import { isTabOf, roleTabs } from './tabs';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.page } };

/** On a wide screen a list is drawn in its own pane, which leaves its slot empty. */
function Slot(props: ComponentProps<typeof ScreenHost>): ReactNode {
  const { role } = useMe().staff;
  const isFocused = useIsFocused();
  if (useIsWide() && isListFor(role, props.name)) return <NothingOpen />;
  return (
    <CoveredContext value={!isFocused}>
      <ScreenHost {...props} />
    </CoveredContext>
  );
}

function TabSlot({ route, navigation }: BottomTabScreenProps<ParamListBase>): ReactNode {
  const isCurrent = useNavigationState((tabs) => tabs.routes[tabs.index]?.key === route.key);
  return (
    // A browser's Tab key would otherwise walk through the tabs that lie behind this one.
    <View style={isCurrent || Platform.OS !== 'web' ? styles.current : styles.behind}>
      <Slot
        name={route.name as ScreenName}
        params={route.params}
        stack={navigation.getParent()}
        setParams={navigation.setParams}
      />
    </View>
  );
}

function StackSlot({ route, navigation }: NativeStackScreenProps<ParamListBase>): ReactNode {
  return (
    <Slot
      name={route.name as ScreenName}
      params={route.params}
      stack={navigation}
      stackKey={route.key}
      setParams={navigation.setParams}
    />
  );
}

function RoleTabs(): ReactNode {
  const { role } = useMe().staff;
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) =>
        !isWide && (
          <TabBar
            current={state.routeNames[state.index]}
            onChoose={(tab) => navigation.navigate(tab)}
          />
        )
      }
    >
      {roleTabs[role].map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TabSlot}
          options={{ title: routes[name].title }}
        />
      ))}
    </Tabs.Navigator>
  );
}

export function Navigator(): ReactNode {
  const { role } = useMe().staff;
  const { links } = useDevice();
  return (
    <NavigationContainer
      theme={theme}
      linking={linkingFor(role, links)}
      documentTitle={{ formatter: (options) => `${options?.title ?? 'Home'} · Vialdesk` }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, navigation, children }) => (
          <Panes state={state} stack={navigation}>
            {children}
          </Panes>
        )}
      >
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {screenNames
          .filter((name) => !isTabOf(role, name))
          .map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              component={StackSlot}
              options={{ title: routes[name].title }}
            />
          ))}
        <Stack.Screen name="NotFound" component={NotFoundScreen} options={{ title: 'Not found' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ current: { flex: 1 }, behind: { display: 'none' } });
