// After a change, refetches what is in sight or needed offline, and marks the rest as stale.
import {
  isNeededOffline,
  outdates,
  QUIET_TIME,
  restTime,
  SAME_EVENT,
} from '@tenant-housing/common/rules/hints';
import { createObservable } from '../../utils/observable';
import { session } from '../session/session';
import { isInSight } from './inSight';
import { queryClient } from './queryClient';

// A change says of a query whether it `outdates` it, and if so whether it `isDue` to be fetched now.
const ANYTHING = { outdates: () => true, isDue: () => true };
const OWN_WRITE = { outdates: () => true, isDue: isInSight };

const replyOf = ({ queryKey, meta, state }) => ({
  path: meta?.path ?? queryKey[0],
  params: queryKey.at(-1),
  // A reply that is on its way may hold other rows.
  data: state.fetchStatus === 'idle' ? state.data : undefined,
});

function changeOf(hint) {
  const { user } = session.get();
  return {
    outdates: (query) => Boolean(user) && outdates(hint, replyOf(query), user),
    isDue: (query) => isInSight(query) || isNeededOffline(hint, replyOf(query), user),
    mayWait: 'by' in hint && hint.by !== user?.id,
  };
}

const waiting = [];

const invalidate = (queries, refetchType) =>
  queryClient.invalidateQueries({ predicate: (query) => queries.includes(query), refetchType });

// A reply that was on its way during a change may be older than the change, yet arrives marked as fresh.
const overtaken = new WeakSet();

queryClient.getQueryCache().subscribe(({ query, action }) => {
  if (action?.type === 'fetch') overtaken.delete(query);
  if (action?.type === 'success' && overtaken.delete(query))
    setTimeout(() => invalidate([query], isInSight(query) ? 'active' : 'none'));
});

// For each query that is being throttled, whether it has been outdated since.
const resting = new WeakMap();

/** Whether `query` may be fetched now. If not, it is fetched when its `restTime` has passed. */
function takeTurn(query) {
  const rest = restTime(replyOf(query));
  if (rest === 0) return true;
  const isResting = resting.has(query);
  resting.set(query, isResting);
  if (!isResting) setTimeout(endRest, rest, query);
  return !isResting;
}

function endRest(query) {
  const isWanted = resting.get(query) && isInSight(query);
  resting.delete(query);
  if (isWanted && takeTurn(query)) invalidate([query], 'active');
}

async function refresh() {
  const changes = waiting.splice(0);
  const due = [];
  const later = [];
  for (const query of queryClient.getQueryCache().getAll()) {
    const causes = changes.filter((change) => change.outdates(query));
    const urging = causes.filter((change) => change.isDue(query));
    const isDue = urging.some(({ mayWait }) => !mayWait) || (urging.length > 0 && takeTurn(query));
    if (causes.length > 0) (isDue ? due : later).push(query);
  }
  const isFetching = ({ state }) => state.fetchStatus === 'fetching';
  // The library restarts a refetch, but waits for a first load.
  const firstLoads = due.filter((query) => isFetching(query) && query.state.data === undefined);
  later.filter(isFetching).forEach((query) => overtaken.add(query));
  invalidate(later, 'none');
  await invalidate(due, 'active');
  await invalidate(firstLoads, 'active');
}

const pause = (time) => new Promise((resolve) => setTimeout(resolve, time));

let isRefreshing = false;

/** Changes come in bursts: the first is served at once, and the rest together after it. */
async function refreshSoon() {
  if (isRefreshing) return;
  isRefreshing = true;
  while (waiting.length > 0) {
    await pause(SAME_EVENT);
    await refresh();
    await pause(QUIET_TIME);
  }
  isRefreshing = false;
}

/** For when hints may have been missed. It also renews what covered screens keep on the device. */
export function refreshEverything() {
  waiting.push(ANYTHING);
  refreshSoon();
}

export function refreshAfterHint(hint) {
  waiting.push(changeOf(hint));
  // The hint of one's own write comes just before its reply, and is served with that.
  if (hint.by === session.get().user?.id) setTimeout(refreshSoon, QUIET_TIME);
  else refreshSoon();
}

/** For a write that nobody waits for. With a `hint`, it changes no more than that names. */
export function refreshAfterQuietWrite(hint) {
  waiting.push(hint ? changeOf(hint) : OWN_WRITE);
  refreshSoon();
}

/** While the screen has yet to show the user's last write, a promise of that. Else null. */
export const catchingUp = createObservable(null);

export function refreshAfterWrite() {
  waiting.push(OWN_WRITE);
  const done = refresh()
    // The write may have led back to a screen that was covered.
    .then(() =>
      queryClient.refetchQueries({ fetchStatus: 'fetching', predicate: isInSight }, { cancelRefetch: false }),
    )
    .then(() => catchingUp.get() === done && catchingUp.set(null));
  catchingUp.set(done);
  return done;
}
