// Code that loads on demand. React's lazy() would hold its fallback for 300 ms, however fast the code arrives.
import { useEffect } from 'react';
import { createObservable } from './observable';
import { useObservable } from './useObservable';

/** Its `state` is empty until it holds the chunk's `exported` values, or the `error` of the last try. */
export function createChunk(importChunk) {
  const state = createObservable({});
  let loading = null;

  function load() {
    if (state.get().error) state.set({});
    loading ??= importChunk().then(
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

/** The state of a chunk, which is loaded if it has not been. */
export function useChunk({ state, load }) {
  useEffect(() => {
    load();
  }, [load]);
  return useObservable(state);
}
