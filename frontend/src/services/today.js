import { useDraft } from './forms/useDraft';
import { usePagedList } from './server/usePagedList';
import { useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

export const useJobs = (filters) => usePagedList('/today', filters);

export const useMarkRestoreChecked = () => useWrite(() => ({ url: '/today/restore-checked' }));

const isComplete = (setup) => Boolean(setup) && Object.values(setup.taken).every(Boolean);

/** The `setup` while it has steps left and is not hidden. After that it is not asked for again. */
export function useSetup() {
  const [isHidden, setHidden] = useDraft('setupHidden', false);
  const { data } = useResource(
    '/setup',
    {},
    { enabled: ({ state }) => !isHidden && !isComplete(state.data) },
  );
  return { setup: isHidden || isComplete(data) ? undefined : data, hide: () => setHidden(true) };
}
