// Which replies a socket hint outdates. A reply is `{ path, params, data }`; without `data` it may hold anything.
// A path or a kind of hint that is not named here counts as outdated, so forgetting one only costs a request.
import { CASE_KINDS } from './caseKinds.js';

/** How long an app waits for the other hints of one event, so that they share their requests. */
export const SAME_EVENT = 15;

/** How long it gathers hints after a round of requests. */
export const QUIET_TIME = 500;

const TALLIES = [
  '/reference-coverage',
  '/inbox/counts',
  '/portfolio/summary',
  '/turnarounds/counts',
  '/portfolio/nights',
];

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

// A hint that names no place may be about any. One whose place is null, such as an enquiry's, is about none.
const ifRoomShown = ({ hint: { roomId }, path, data }) =>
  roomId === undefined || (roomId !== null && (path.includes(roomId) || holds(data, roomId)));

const isElsewhere = ({ hint, params }) =>
  Boolean(params.propertyId) && ![undefined, params.propertyId].includes(hint.propertyId);

const unlessElsewhere = (change) => !isElsewhere(change) || ifShown(change);

const each = (kinds, rule = always) => Object.fromEntries(kinds.map((kind) => [kind, rule]));

const CASES = Object.keys(CASE_KINDS);
const listedIn = (list) => CASES.filter((kind) => CASE_KINDS[kind].listedIn.includes(list));
const INBOX_CASES = listedIn('inbox');

const KINDS = [
  ...CASES,
  ...['stay', 'answer', 'person', 'account', 'company', 'property', 'room', 'checklist', 'document'],
  ...['message', 'read', 'notice', 'house_notice', 'clock', 'mail', 'restore'],
];

// These change nobody's room or dates, and so no count.
const isProgress = ({ hint }) => ['arrived', 'not_arrived', 'note', 'progress'].includes(hint.about);
const unlessProgress = (change) => !isProgress(change) || ifShown(change);
const unlessTurnaround = (change) => change.hint.about !== 'turnaround' || ifRoomShown(change);

const NAMES = { ...each(['person', 'company', 'property']), room: unlessTurnaround };
const CASE_ROWS = {
  ...NAMES,
  ...each(['room', 'read'], ifShown),
  stay: (change) => !isProgress(change) && ifShown(change),
};
const ACCOUNTS = each(['person', 'company', 'account', 'mail']);
const BOOKINGS = { ...NAMES, ...each(['stay', 'account']) };
const OCCUPANCY = { ...BOOKINGS, stay: unlessProgress };
const READINESS = {
  ...BOOKINGS,
  ...each(['door_code', 'checklist'], ifRoomShown),
  ...each(['document', 'mail']),
};

function mayEnterInbox({ hint, params, user }) {
  const { kind, status, pressing } = hint;
  const { type, ids, raised, needsDecision, stillThere } = params;
  const { decidedIn } = CASE_KINDS[kind];
  if (ids) return ids.includes(hint.id);
  if ((type && type !== kind) || isElsewhere({ hint, params })) return false;
  if (raised) return pressing !== false;
  if (needsDecision === undefined) return true;
  // A contact decides all that waits in their inbox. Staff cannot tell from a hint whether they do.
  if (!needsDecision) return user.role !== 'company' || !status || status !== decidedIn;
  return Boolean(decidedIn) && (!status || status === decidedIn) && (!stillThere || kind === 'move_out');
}

function changesJobs({ hint, data, params, user }) {
  const { kind, assigneeId, formerAssigneeId, pressing } = hint;
  if (params.type && params.type !== kind) return false;
  const isForAnyone = !assigneeId && (pressing !== false || listedIn('today').includes(kind));
  const rows = data?.pages?.flatMap((page) => page.items) ?? data?.items ?? [];
  const mayBeFolded = rows.some((row) => row.alike && row.type === kind && row.group !== 'mine');
  return (
    [assigneeId, formerAssigneeId].includes(user.id) || isForAnyone || mayBeFolded || ifShown({ hint, data })
  );
}

const untilTaken =
  (...steps) =>
  ({ data }) =>
    steps.some((step) => !data?.taken[step]);

const ifResident = ({ user }) => user.role === 'resident';

// The first row whose path matches counts. It says when each kind of hint outdates the reply, and then
// when it is fetched even out of sight, because it is needed offline.
const TABLE = [
  [/^\/home$/, each(KINDS), always],
  [
    /^\/stays\/[^/]+\/move-out$/,
    {
      ...NAMES,
      ...each(['move_out', 'checklist', 'room'], ifRoomShown),
      ...each(['stay', 'answer', 'read'], ifShown),
    },
    ifResident,
  ],
  [
    /^\/today$/,
    {
      ...CASE_ROWS,
      ...each(CASES, changesJobs),
      // A door-code job shows its room's next arrival.
      stay: (change) => !isProgress(change) && (ifShown(change) || holds(change.data, '"door_code"')),
      restore: always,
    },
    ({ hint }) => CASES.includes(hint.kind),
  ],
  [
    /^\/turnarounds$/,
    { ...NAMES, ...each(['room', 'stay', 'move_out', 'door_code', 'checklist']) },
    ({ hint }) => ['room', 'door_code'].includes(hint.kind),
  ],
  [/^\/turnarounds\/counts$/, { ...NAMES, ...each(['room', 'door_code']), stay: unlessProgress }],
  [/^\/lock-outs$/, { ...CASE_ROWS, request: (change) => change.hint.lockOut !== false || ifShown(change) }],
  [
    /^\/inbox$/,
    {
      ...CASE_ROWS,
      ...each(INBOX_CASES, (change) => mayEnterInbox(change) || ifShown(change)),
    },
  ],
  [/^\/inbox\/counts$/, { ...NAMES, ...each([...INBOX_CASES, 'read']) }],
  [/^\/inbox\/unread$/, each([...INBOX_CASES, 'read'])],
  [
    /^\/cases\/[^/]+$/,
    { ...CASE_ROWS, ...each([...CASES, 'stay'], (change) => ifShown(change) || ifRoomShown(change)) },
  ],
  [/^\/extensions\//, { ...NAMES, ...each(['extension', 'stay']) }],
  [/^\/reports$|\/cases$/, { ...CASE_ROWS, ...each(CASES) }],
  [
    /^\/updates(\/count)?$/,
    {
      ...each([...INBOX_CASES, 'house_notice', 'document'], ifResident),
      notice: always,
      read: (change) => ifResident(change) || !change.hint.id,
    },
  ],
  [/^\/messages\/unread$/, each(['message', 'person'])],
  [/^\/threads$/, { ...OCCUPANCY, message: always }],
  [
    /^\/threads\/[^/]+\/messages$/,
    { ...NAMES, message: ({ hint, path }) => path.includes(hint.threadUserId) },
  ],
  [/^\/portfolio\/(summary|nights|nights\/stays)$/, OCCUPANCY],
  [
    /^\/projects$/,
    { ...NAMES, stay: ({ hint }) => [undefined, 'booked', 'closed', 'project'].includes(hint.about) },
  ],
  [
    /^\/portfolio\/rooms(\/[^/]+)?$/,
    {
      ...READINESS,
      ...each(CASES, ifRoomShown),
      ...each(['stay', 'room'], unlessElsewhere),
      account: ifShown,
      person: (change) => Boolean(change.params.q) || ifShown(change),
    },
  ],
  [/^\/portfolio\/(rooms|people|arrivals)\b|^\/stays\/[^/]+$/, READINESS],
  [/^\/(stay-changes|phone-numbers|crew-imports|room-imports)\b/, BOOKINGS],
  [/^\/rooms\/[^/]+(\/lock)?$/, { ...NAMES, ...each(['stay', 'door_code'], ifRoomShown) }],
  [/^\/rooms\/[^/]+\/checklist$/, { ...NAMES, ...each(['checklist', 'stay'], ifRoomShown) }],
  [/^\/checklist-templates$/, each(['checklist'])],
  [/^\/(documents|signatures)\b/, { ...BOOKINGS, document: always }],
  [
    /^\/reference-coverage\b/,
    { ...NAMES, checklist: always, stay: unlessProgress, move_out: ({ hint }) => hint.status !== 'draft' },
  ],
  [/^\/time-entries\b/, each(['clock', 'person', 'property'])],
  [/^\/properties\b|^\/report-places$/, { ...each(['property', 'company']), room: unlessTurnaround }],
  [/^\/house-notices\b/, { ...each(['house_notice', 'property']), room: unlessTurnaround }],
  [
    /^\/setup$/,
    {
      ...each(['person', 'account', 'stay'], untilTaken('contact', 'resident')),
      property: always,
      room: untilTaken('rooms'),
      checklist: untilTaken('template'),
      document: untilTaken('document'),
    },
  ],
  [/^\/companies\b/, OCCUPANCY],
  [/^\/(users|assignees)$/, ACCOUNTS],
  [/^\/users\/[^/]+$/, { ...ACCOUNTS, ...each(['person', 'account'], ifShown) }],
  [/^\/failed-mails$/, ACCOUNTS],
];

function kindOf({ kind, about, threadUserId }) {
  if (threadUserId) return 'message';
  // A person's invite or language shows in few places, unlike their name.
  return kind === 'person' && about ? 'account' : kind;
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
