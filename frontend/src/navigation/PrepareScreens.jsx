import { useEffect } from 'react';
import { whenIdle } from '../platform/lifecycle/idle';
import { isFirstScreenDrawn } from '../services/session/firstScreen';
import { useObservable } from '../utils/useObservable';
import { useChunk } from '../utils/chunks';
import { screensChunk } from './chunks';

// So that a weak connection carries the first screen's own data first.
const LEFT_ALONE_FOR = 1000;

function preloadTab(navigation, name) {
  const { routes, history } = navigation.getState();
  const { key, params } = routes.find((route) => route.name === name);
  if (!history.some((visit) => visit.key === key)) navigation.preload(name, params);
}

function Preparations({ routes, navigation }) {
  const screens = useChunk(screensChunk).exported;

  useEffect(() => {
    if (!screens) return undefined;
    const steps = [
      screens.fetchReportPlacesAhead,
      ...routes.tabs.map((tab) => () => preloadTab(navigation, tab.name)),
      // A screen's module runs when it is first asked for.
      ...routes.pushed.map((route) => () => screens[route.name]),
    ];
    const timer = setTimeout(takeNext, LEFT_ALONE_FOR);
    let cancel = () => clearTimeout(timer);
    function takeNext() {
      cancel = whenIdle(() => {
        steps.shift()();
        if (steps.length > 0) takeNext();
      });
    }
    return () => cancel();
  }, [screens, routes, navigation]);

  return screens && routes.tabs[0].name === 'Home' && <screens.FetchAhead />;
}

/** After the first screen, loads the others and in idle moments renders the tabs out of sight, so that each opens at once. */
export function PrepareScreens({ routes, navigation, children }) {
  return (
    <>
      {children}
      {useObservable(isFirstScreenDrawn) && <Preparations routes={routes} navigation={navigation} />}
    </>
  );
}
