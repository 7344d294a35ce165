import { getFocusedRouteNameFromRoute, StackActions } from '@react-navigation/native';
import { clearInitialURL } from 'expo-linking';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { PushNotices } from '../features/updates';
import { GestureRoot } from '../platform/layout/GestureRoot';
import { Stack, Tabs } from '../platform/navigation/navigators';
import { refreshOnScreenFocus } from '../services/server/staySynced';
import { useIsWide } from '../styles/layout';
import { Container } from './Container';
import { signedInLinking, TABS } from './links';
import { routesOf } from './menus';
import { PrepareScreens } from './PrepareScreens';
import { RouteScreen } from './RouteScreen';
import { pushedScreenLayout, sectionScreenLayout, tabScreenLayout } from './ScreenFrame';
import { sectionOf } from './sections';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

const NO_HEADER = { headerShown: false };
const BACK_TO_IT = { pop: true, merge: true };

const has = (screens, name) => screens.some((screen) => screen.name === name);

/** Lets any screen go to a tab by its name, without knowing whether it is a tab for this role. */
const reachingTabs = (tabs) => (router) => ({
  getStateForAction(state, action, options) {
    const { name, params } = action.payload ?? {};
    const meant = has(tabs, name) ? StackActions.popTo(TABS, { screen: name, params }) : action;
    return router.getStateForAction(state, meant, options);
  },
});

function Shell({ routes, state, navigation, children }) {
  const isShortcut = (name) => has(routes.sidebar, name) && has(routes.pushed, name);
  const current = sectionOf(
    state.routes.map((route) =>
      route.name === TABS ? (getFocusedRouteNameFromRoute(route) ?? routes.tabs[0].name) : route.name,
    ),
    routes.sidebar.map(({ name }) => name),
  );
  const open = (name) => navigation.navigate(name, undefined, isShortcut(name) ? BACK_TO_IT : {});
  return (
    <View style={styles.shell}>
      {useIsWide() && <Sidebar {...routes} current={current} onOpen={open} />}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

// Without memo, each new param or title of a pushed screen would re-render the covered tabs.
const RoleTabs = memo(function RoleTabs({ routes }) {
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={NO_HEADER}
      layout={(tabs) => <PrepareScreens routes={routes} {...tabs} />}
      screenLayout={tabScreenLayout}
      tabBar={(bar) => !isWide && <TabBar {...routes} {...bar} />}
    >
      {routes.tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={RouteScreen} />
      ))}
    </Tabs.Navigator>
  );
});

export function RoleNavigator({ role }) {
  const routes = useMemo(() => routesOf(role), [role]);
  const linking = useMemo(() => signedInLinking(routes), [routes]);
  return (
    <GestureRoot>
      <Container linking={linking} onReady={clearInitialURL} onStateChange={refreshOnScreenFocus}>
        <Stack.Navigator
          screenOptions={NO_HEADER}
          UNSTABLE_router={reachingTabs(routes.tabs)}
          layout={(stack) => <Shell routes={routes} {...stack} />}
        >
          <Stack.Screen name={TABS}>{() => <RoleTabs routes={routes} />}</Stack.Screen>
          {routes.pushed.map(({ name, options }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={RouteScreen}
              options={options}
              layout={has(routes.sidebar, name) ? sectionScreenLayout : pushedScreenLayout}
            />
          ))}
        </Stack.Navigator>
        {/* After the navigator, which must be ready when a notification has started the app. */}
        <PushNotices />
      </Container>
    </GestureRoot>
  );
}

const styles = {
  shell: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
};
