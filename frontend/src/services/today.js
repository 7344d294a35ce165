import { useObservable } from '../utils/useObservable';
import { useDraft } from './forms/useDraft';
import { installation } from './installation';
import { usePagedList } from './server/usePagedList';
import { useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

export const useJobs = (filters) => usePagedList('/today', filters);

export const useMarkRestoreChecked = () => useWrite(() => ({ url: '/today/restore-checked' }));

const isComplete = (setup) =>
  Boolean(setup) && !setup.lacksMailServer && Object.values(setup.taken).every(Boolean);

/** The `setup` and the settings that are `unset`, until all is done or they are hidden. Once complete it is not asked for again. */
export function useSetup() {
  const [isHidden, setHidden] = useDraft('setupHidden', false);
  const { data } = useResource(
    '/setup',
    {},
    { enabled: ({ state }) => !isHidden && !isComplete(state.data) },
  );
  const settings = { ...useObservable(installation), mailServer: !data?.lacksMailServer };
  const unset = ['mailServer', 'operatorName', 'dutyPhone'].filter((name) => !settings[name]);
  const isOver = isHidden || (isComplete(data) && unset.length === 0);
  return { setup: isOver ? undefined : data, unset, hide: () => setHidden(true) };
}
