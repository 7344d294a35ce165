// The app starts with its frame and a resident's Home. All else is in two parts, which on the web are scripts of
// their own. They are not loaded with React's lazy(), which holds its fallback for 300 ms however fast they arrive.
import { useEffect } from 'react';
import { createObservable } from '../utils/observable';
import { useObservable } from '../utils/useObservable';

/** Its `state` is empty until it holds the part's `exported` values, or the `error` of the last try. */
function createPart(fetchPart) {
  const state = createObservable({});
  let loading = null;

  function load() {
    if (state.get().error) state.set({});
    loading ??= fetchPart().then(
      (exported) => state.set({ exported }),
      (error) => {
        loading = null;
        state.set({ error });
      },
    );
    return loading;
  }

  return { state, load };
}

export const signInPart = createPart(() => import('./signIn'));

export const screensPart = createPart(() => {
  signInPart.load();
  return import('./screens');
});

/** The state of a part, which is loaded if it has not been. */
export function usePart({ state, load }) {
  useEffect(() => {
    load();
  }, [load]);
  return useObservable(state);
}
