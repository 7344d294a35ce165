import { useObservable } from '../utils/useObservable';
import { useDraft } from './forms/useDraft';
import { installation } from './installation';
import { usePagedList } from './server/usePagedList';
import { useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

export const useJobs = (filters) => usePagedList('/today', filters);

export const useMarkRestoreChecked = () => useWrite(() => ({ url: '/today/restore-checked' }));

const isComplete = (setup) => Boolean(setup) && Object.values(setup.taken).every(Boolean);

/** The `setup` while it has steps left, and the settings that are `unset`, until they are hidden. Once complete it is not asked for again. */
export function useSetup() {
  const [isHidden, setHidden] = useDraft('setupHidden', false);
  const { data } = useResource(
    '/setup',
    {},
    { enabled: ({ state }) => !isHidden && !isComplete(state.data) },
  );
  const settings = useObservable(installation);
  const unset = ['operatorName', 'dutyPhone'].filter((name) => data && !isHidden && !settings[name]);
  return { setup: isHidden || isComplete(data) ? undefined : data, unset, hide: () => setHidden(true) };
}
