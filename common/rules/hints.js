// Which replies a socket hint outdates. A reply is `{ path, params, data }`; without `data` it may hold anything.
// A path or a kind of hint that is not named here counts as outdated, so forgetting one only costs a request.
import { CASE_KINDS } from './caseKinds.js';

/** How long an app waits for the other hints of one event, so that they share their requests. */
export const SAME_EVENT = 15;

/** How long it gathers hints after a round of requests. */
export const QUIET_TIME = 500;

const TALLIES = ['/inbox/counts', '/portfolio/summary', '/turnarounds/counts', '/portfolio/nights'];

/** Throttles the refetches that other people's changes cause: a count reads many rows, and is not urgent. */
export const restTime = ({ path }) => (TALLIES.includes(path) ? 3000 : 0);

const texts = new WeakMap();

function holds(data, text) {
  if (!data) return true;
  if (!texts.has(data)) texts.set(data, JSON.stringify(data));
  return texts.get(data).includes(text);
}

const always = () => true;
const never = () => false;
const ifShown = ({ hint, data }) => !hint.id || holds(data, hint.id);

const each = (kinds, rule = always) => Object.fromEntries(kinds.map((kind) => [kind, rule]));

const CASES = Object.keys(CASE_KINDS);
const listedIn = (list) => CASES.filter((kind) => CASE_KINDS[kind].listedIn.includes(list));
const INBOX_CASES = listedIn('inbox');

const KINDS = [
  ...CASES,
  ...['stay', 'person', 'invite', 'company', 'property', 'room', 'checklist', 'document'],
  ...['message', 'read', 'notice', 'house_notice', 'clock', 'mail', 'restore'],
];

const NAMES = each(['person', 'company', 'property', 'room']);
const CASE_ROWS = { ...NAMES, ...each(['room', 'stay', 'read'], ifShown) };
const BOOKINGS = { ...NAMES, ...each(['stay', 'invite']) };
const ROOM_STATES = { ...BOOKINGS, ...each([...CASES, 'checklist', 'document', 'mail']) };

function mayEnterInbox({ kind, status, pressing }, { type, ids, raised, needsDecision, stillThere }) {
  if (ids || (type && type !== kind)) return false;
  if (raised) return pressing !== false;
  if (!needsDecision) return true;
  const { decidedIn } = CASE_KINDS[kind];
  return Boolean(decidedIn) && (!status || status === decidedIn) && (!stillThere || kind === 'move_out');
}

function changesJobs({ hint, data, params, user }) {
  const { kind, assigneeId, pressing } = hint;
  if (params.type && params.type !== kind) return false;
  const isForAnyone = !assigneeId && (pressing !== false || listedIn('today').includes(kind));
  const rows = data?.pages?.flatMap((page) => page.items) ?? data?.items ?? [];
  const mayBeFolded = rows.some((row) => row.alike && row.type === kind);
  return assigneeId === user.id || isForAnyone || mayBeFolded || ifShown({ hint, data });
}

const ifResident = ({ user }) => user.role === 'resident';

// The first row whose path matches counts. It says when each kind of hint outdates the reply, and then
// when it is fetched even out of sight, because it is needed offline.
const TABLE = [
  [/^\/home$/, each(KINDS), always],
  [
    /^\/stays\/[^/]+\/move-out$/,
    { ...NAMES, ...each(['move_out', 'defect', 'checklist']), stay: ifShown, read: ifShown },
    ifResident,
  ],
  [
    /^\/today$/,
    {
      ...CASE_ROWS,
      ...each(CASES, changesJobs),
      // A door-code job shows its room's next arrival.
      stay: (change) => ifShown(change) || holds(change.data, '"door_code"'),
      restore: always,
    },
    ({ hint }) => CASES.includes(hint.kind),
  ],
  [
    /^\/turnarounds(\/counts)?$/,
    { ...NAMES, ...each(['stay', 'move_out', 'door_code', 'checklist']) },
    ({ hint, path }) => path === '/turnarounds' && ['room', 'door_code'].includes(hint.kind),
  ],
  [/^\/lock-outs$/, { ...CASE_ROWS, request: (change) => change.hint.lockOut !== false || ifShown(change) }],
  [
    /^\/inbox$/,
    {
      ...CASE_ROWS,
      ...each(INBOX_CASES, (change) => mayEnterInbox(change.hint, change.params) || ifShown(change)),
    },
  ],
  [/^\/inbox\/counts$/, { ...NAMES, ...each([...INBOX_CASES, 'stay', 'read']) }],
  [/^\/inbox\/unread$/, each([...INBOX_CASES, 'read'])],
  [/^\/cases\/[^/]+$/, { ...CASE_ROWS, ...each(CASES, ifShown), stay: always }],
  [/^\/reports$|\/cases$/, { ...CASE_ROWS, ...each(CASES) }],
  [
    /^\/updates(\/count)?$/,
    {
      ...each([...INBOX_CASES, 'house_notice'], ifResident),
      notice: always,
      read: (change) => ifResident(change) || !change.hint.id,
    },
  ],
  [/^\/messages\/unread$/, each(['message', 'person'])],
  [/^\/threads$/, { ...BOOKINGS, message: always }],
  [
    /^\/threads\/[^/]+\/messages$/,
    { ...NAMES, message: ({ hint, path }) => path.includes(hint.threadUserId) },
  ],
  [/^\/portfolio\/(summary|nights|nights\/stays)$|^\/projects$/, BOOKINGS],
  [/^\/portfolio\/(rooms|people|arrivals)\b|^\/stays\/[^/]+$/, ROOM_STATES],
  [/^\/reference-coverage\b/, { ...NAMES, ...each(['checklist', 'stay', 'move_out']) }],
  [/^\/time-entries\b/, each(['clock', 'person', 'property'])],
  [/^\/properties$/, each(['property', 'room', 'company'])],
  [/^\/house-notices\b/, each(['house_notice', 'property', 'room'])],
  [/^\/setup$/, { ...BOOKINGS, ...each(['checklist', 'document']) }],
  [/^\/(companies|users)$/, BOOKINGS],
  [/^\/failed-mails$/, each(['mail', 'person', 'invite'])],
];

function kindOf({ kind, about, threadUserId }) {
  if (threadUserId) return 'message';
  return about === 'invite' ? about : kind;
}

const rowOf = (path) => TABLE.find(([paths]) => paths.test(path)) ?? [];

export function outdates(hint, { path, params = {}, data }, user) {
  const [, rules] = rowOf(path);
  const kind = kindOf(hint);
  if (!rules || !KINDS.includes(kind)) return true;
  return (rules[kind] ?? never)({ hint, path, params, data, user });
}

/** Whether a reply that `hint` outdates is fetched even while no screen shows it. */
export function isNeededOffline(hint, { path }, user) {
  const [, , isNeeded = never] = rowOf(path);
  return isNeeded({ hint, path, user });
}
