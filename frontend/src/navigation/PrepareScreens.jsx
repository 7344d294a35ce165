import { useEffect } from 'react';
import { whenIdle } from '../platform/idle';
import { isFirstScreenDrawn } from '../services/firstScreen';
import { useObservable } from '../utils/useObservable';

// So that a weak connection carries the first screen's own data first.
const LEFT_ALONE_FOR = 1000;

function drawTab(navigation, name) {
  const { routes, history } = navigation.getState();
  const { key, params } = routes.find((route) => route.name === name);
  if (!history.some((visit) => visit.key === key)) navigation.preload(name, params);
}

/** In idle moments, draws the other tabs out of sight and runs the other screens' modules, so that each opens at once. */
export function PrepareScreens({ routes, navigation, children }) {
  const isDrawn = useObservable(isFirstScreenDrawn);

  useEffect(() => {
    if (!isDrawn) return undefined;
    const steps = [
      ...routes.tabs.map((tab) => () => drawTab(navigation, tab.name)),
      ...routes.pushed.map((route) => route.getComponent),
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
  }, [isDrawn, routes, navigation]);

  return children;
}
