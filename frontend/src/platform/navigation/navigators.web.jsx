// In a browser the libraries' navigators bring headers, animation and measuring that the app has no use for,
// and take covered screens out of the layout, which sends their lists back to the top.
import { createNavigatorFactory, useNavigationBuilder } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { StackRouterWithUndo, TabRouterWithUndo } from './paramsHistory';

/** The styles in index.html hide all scenes but the current one. */
function Scenes({ state, descriptors, isLoaded = () => true }) {
  return (
    <div className="scenes">
      {state.routes.map(
        ({ key }, index) =>
          isLoaded(key) && (
            <div key={key} className="scene" aria-hidden={index !== state.index}>
              {descriptors[key].render()}
            </div>
          ),
      )}
    </div>
  );
}

function StackNavigator(options) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouterWithUndo, options);
  return render(<Scenes state={state} descriptors={descriptors} />);
}

/** A tab is rendered once it is opened or preloaded. The latter gives way to whatever the user does. */
function TabScenes({ state, descriptors }) {
  const current = state.routes[state.index].key;
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) setVisited([...visited, current]);
  const loaded = [...visited, ...useDeferredValue(state.preloadedRouteKeys)];
  return <Scenes state={state} descriptors={descriptors} isLoaded={(key) => loaded.includes(key)} />;
}

function TabNavigator({ tabBar, ...options }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouterWithUndo, options);
  return render(
    <>
      <TabScenes state={state} descriptors={descriptors} />
      {tabBar({ state, navigation })}
    </>,
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();
export const Tabs = createNavigatorFactory(TabNavigator)();
