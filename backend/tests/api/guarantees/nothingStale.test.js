// An open app refetches only what the table of hints names. So whenever a reply changes, a hint must outdate it.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { outdates } from '@tenant-housing/common/rules/hints';
import { addLeavingCrew } from '../../support/moveOuts.js';
import { startServer } from '../../support/server.js';
import { becomes } from '../../support/waiting.js';

const server = await startServer();
const { staff, day } = server;
after(server.stop);

function readsByRole({ resident, room, path }) {
  const { propertyId } = room;
  const everyone = [path, '/updates', '/updates/count'];
  const managers = [
    ...[...everyone, '/inbox/counts', '/inbox/unread', '/house-notices', '/projects', '/report-places'],
    ...[true, false].map((stillThere) => ['/inbox', { needsDecision: true, stillThere }]),
    ['/inbox', { needsDecision: false, propertyId }],
    ['/portfolio/rooms', { propertyId }],
    ['/portfolio/nights', { from: day(-10), to: day(20), by: 'project' }],
    ...['summary', 'arrivals', 'people', `people/${resident.id}/stays`].map((part) => `/portfolio/${part}`),
    ...['', '/stays', '/cases'].map((part) => `/portfolio/rooms/${room.id}${part}`),
    ...[`/users/${resident.id}`, `/users/${resident.id}/cases`, `/stays/${resident.stayId}`],
  ];
  return {
    resident: [...everyone, '/home', '/reports', '/lock-outs', '/messages/unread', '/documents'],
    company: managers,
    staff: [
      ...[...managers, ['/inbox', { raised: true }], ['/today', { fold: true }], '/lock-outs'],
      ...['/turnarounds', '/turnarounds/counts', '/threads', '/messages/unread', '/reference-coverage'],
      ...['/setup', '/users', '/companies', '/properties', '/documents'],
      ...['', '/lock', '/checklist'].map((part) => `/rooms/${room.id}${part}`),
    ],
  };
}

/** Gives a function that fails if a reply has changed since its last call with no hint that outdates it. */
async function watch(user, reads) {
  const { heard } = await user.listen();
  async function fetchReply(read) {
    const [path, params] = [read].flat();
    return { path, params, data: await user.get(`${path}?${new URLSearchParams(params)}`) };
  }
  let shown = await Promise.all(reads.map(fetchReply));

  return async function assertTold(event) {
    const latest = await Promise.all(reads.map(fetchReply));
    const changed = shown.filter(({ data }, index) => !isDeepStrictEqual(data, latest[index].data));
    const stale = () =>
      changed
        .filter((reply) => !heard.some((hint) => outdates(hint, reply, user)))
        .map(({ path, params }) => `${path}?${new URLSearchParams(params)} for ${user.role} after ${event}`);
    await becomes(stale, []);
    heard.length = 0;
    shown = latest;
    return changed.length;
  };
}

test('every change to what a screen shows comes with a hint that outdates it', async () => {
  const crew = await addLeavingCrew(server, { start: day(-5) });
  const { resident, contact, room, path, items } = crew;
  const { propertyId, id: roomId } = room;
  const stay = `/stays/${resident.stayId}`;
  const rules = { title: 'Fire rules', language: 'en', bodyMarkdown: 'Keep the stairs clear.' };
  await resident.get('/home');
  await resident.get(path);
  const reads = readsByRole(crew);
  const watchers = await Promise.all([staff, contact, resident].map((user) => watch(user, reads[user.role])));

  async function happen(write) {
    const reply = await write();
    const changes = await Promise.all(watchers.map((assertTold) => assertTold(write)));
    assert.ok(changes.some(Boolean), `Nothing that is watched shows ${write}`);
    return reply;
  }

  const defect = await happen(() => server.addDefect(resident));
  await happen(() => staff.put(`/cases/${defect.id}/urgent`, { urgent: true }));
  await happen(() => staff.post(`/cases/${defect.id}/events`, { to: 'resolved' }));
  const lockOut = await happen(() =>
    resident.post('/service-requests', { roomId, type: 'keys', lockOut: true }),
  );
  await happen(() => staff.post(`/cases/${lockOut.id}/events`, { to: 'done' }));
  await happen(() => resident.post('/messages', { text: 'Is the laundry open?' }));
  await happen(() => resident.patch('/me', { language: 'pl' }));
  await happen(() =>
    staff.post('/house-notices', { kind: 'water', start: day(1), end: day(1), propertyIds: [propertyId] }),
  );

  await happen(() => server.addResident(room, { start: day(8), end: day(15) }));
  const document = await happen(() => staff.post('/documents', { ...rules, propertyId }));
  await happen(() =>
    staff.post(`/documents/${document.id}/translations`, { ...rules, language: 'pl', version: 1 }),
  );
  await happen(() => staff.post(`/documents/${document.id}/archive`));
  await happen(() => contact.post('/stay-projects', { stayIds: [resident.stayId], project: 'Quay 4' }));
  const extension = await happen(() => resident.post(`${stay}/extensions`, { requestedEnd: day(6) }));
  await happen(() => contact.post(`/extensions/${extension.id}/accept`));

  for (const item of items.slice(0, 2)) await happen(() => crew.answer(item, {}, staff));
  await happen(() => crew.submit());
  await happen(() => contact.post(`${stay}/left`, { lastNight: day(-1) }));
  await happen(() => contact.post(`${path}/approve`, { round: 1 }));
  await happen(() => staff.put(`${stay}/cleaned`, { cleaned: true }));
  await happen(() => staff.put(`/rooms/${roomId}/door-code`, { doorCode: '905511' }));
  await happen(() => staff.patch(`/users/${resident.id}`, { name: 'Ana Pop' }));
});
