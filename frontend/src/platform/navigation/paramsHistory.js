// React Navigation gives the browser a history entry for each one in a navigator's `history`. These routers add one
// for a change of params that Back should undo.
import { CommonActions, StackRouter, TabRouter } from '@react-navigation/native';

/** An action like `setParams`, which a browser's Back undoes. */
export const pushParams = (params) => ({ ...CommonActions.setParams(params), isUndoable: true });

export function TabRouterWithUndo(options) {
  // Only this history holds params, and restores them on the way back.
  const router = TabRouter({ ...options, backBehavior: 'fullHistory' });
  return {
    ...router,
    getStateForAction(state, action, config) {
      const next = router.getStateForAction(state, action, config);
      if (!next || !action.isUndoable) return next;
      const visitOf = ({ routes, index }) => ({
        type: 'route',
        key: routes[index].key,
        params: routes[index].params,
      });
      return { ...next, history: [...state.history.slice(0, -1), visitOf(state), visitOf(next)] };
    },
  };
}

const withTop = (state, changes) => ({
  ...state,
  routes: state.routes.map((route, index) => (index === state.index ? { ...route, ...changes } : route)),
});

function withHistory(state) {
  const steps = state.routes.flatMap(({ key, earlierParams = [] }) => [...earlierParams.map(() => key), key]);
  return { ...state, history: steps.length > state.routes.length ? steps : undefined };
}

export function StackRouterWithUndo(options) {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, config) {
      const { params, earlierParams = [] } = state.routes[state.index];
      if (action.type === 'GO_BACK' && earlierParams.length > 0) {
        return withHistory(
          withTop(state, { params: earlierParams.at(-1), earlierParams: earlierParams.slice(0, -1) }),
        );
      }
      const next = router.getStateForAction(state, action, config);
      if (next && action.isUndoable)
        return withHistory(withTop(next, { earlierParams: [...earlierParams, params] }));
      return next?.history && next !== state ? withHistory(next) : next;
    },
  };
}
