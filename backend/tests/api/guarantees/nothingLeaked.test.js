// Every route, as everyone. The tests are one story and run in order; everyRoute/table.js says who may do what.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { dataTables } from '../../../src/backup/format.js';
import { handOverRoom, startHousehold } from '../../everyRoute/household.js';
import { contentOf, leaksIn, secretsOf, textOf } from '../../everyRoute/secrets.js';
import { addressOf, TABLE } from '../../everyRoute/table.js';
import { listenAs } from '../../support/sockets.js';

const house = await startHousehold();
const { server, people, openapi } = house;
after(house.stop);

const SIGNED_OUT = ['nobody', 'deactivated'];
const signedIn = Object.keys(people).filter((name) => !SIGNED_OUT.includes(name));
const listeners = Object.fromEntries(
  await Promise.all(signedIn.map(async (name) => [name, await people[name].listen()])),
);
/** The secrets that have reached someone who may have them, which proves that the scan can see them. */
const seen = new Set();

const operationOf = ({ method, path }) => openapi.paths[path][method.toLowerCase()];
const isWrite = (row) =>
  Object.values(operationOf(row).requestBody?.content ?? {}).some(({ schema }) => schema.properties.clientId);

// Due work writes to these in the background.
const tables = (await dataTables(server.db)).filter(
  (table) => !['mails', 'notices', 'dueWork'].includes(table),
);
const countRows = () =>
  server.db
    .selectNoFrom((eb) =>
      tables.map((table) => eb.selectFrom(table).select(eb.fn.countAll().as('n')).as(table)),
    )
    .executeTakeFirst();

/** A role that can never do this is told so; a record that is not theirs does not exist. */
function refusalFor(row, name) {
  const { security, description } = operationOf(row);
  if (security.length > 0 && SIGNED_OUT.includes(name)) return 401;
  if (row.method === 'GET' && row.path.includes('{')) return 404;
  const { role } = people[name];
  if (security.length > 0 && !description.includes('everyone') && !description.includes(role)) return 403;
  return row.others ?? (role === 'staff' ? 403 : 404);
}

/** Sends a row's request as one person, and checks what every answer must hold to. */
async function call(row, name, it, secrets) {
  const me = people[name];
  const client = row.endsSession && row.who.includes(name) ? await server.signIn(me.email) : me;
  const request = row.request(house, me, it);
  const body = { ...request.body, clientId: randomUUID() };
  const send = () => client.send(row.method, addressOf(row, request), body);
  const answer = await send();
  const text = textOf(answer);
  const story = `${row.route} as ${name} gave ${answer.status}: ${JSON.stringify(answer.body).slice(0, 200)}`;
  assert.deepEqual(leaksIn(text, name, secrets), [], story);
  assert.equal(answer.headers.get('cache-control'), 'no-store', story);
  assert.ok(answer.status in operationOf(row).responses, `OpenAPI does not say that ${story}`);
  for (const { value } of secrets) if (text.includes(value)) seen.add(value);
  return { ...answer, story, clientId: body.clientId, sendAgain: send };
}

async function assertOnceOnly(first) {
  const rows = await countRows();
  const repeat = await first.sendAgain();
  assert.equal(first.body.clientId, first.clientId, first.story);
  assert.deepEqual([repeat.status, repeat.body], [200, first.body], `Repeating ${first.story}`);
  assert.deepEqual(await countRows(), rows, `Repeating ${first.story}`);
}

test('every route of the OpenAPI document has a row, and every row a route', () => {
  const routes = Object.entries(openapi.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const rows = TABLE.map(({ route }) => route);
  const unmatched = (these, those) => these.filter((route) => !those.includes(route));
  assert.deepEqual([...unmatched(routes, rows), ...unmatched(rows, routes)], []);
});

test('each operation has a name of its own, and the refusals that its kind of route can give', () => {
  const names = TABLE.map((row) => [operationOf(row).operationId, row.route]);
  assert.equal(new Map(names).size, new Set(TABLE.map(({ route }) => route)).size);

  const { operationId, responses } = openapi.paths['/stays/{id}/move-out'].get;
  assert.equal(operationId, 'getStaysByIdMoveOut');
  assert.deepEqual(Object.keys(responses), ['200', '400', '401', '404', '500', '503', 'default']);
  assert.equal(responses[404].content['application/json'].schema.$ref, '#/components/schemas/Refusal');
  assert.deepEqual(openapi.components.schemas.Refusal.required, ['error', 'message']);
});

/** All that these people can read, counts and exports included, with what they have heard and been mailed. */
async function everythingShownTo(names) {
  await server.sweep();
  const shown = {};
  for (const name of names) {
    const me = people[name];
    for (const row of TABLE.filter(
      ({ method, given, who }) => method === 'GET' && !given && who.includes(name),
    )) {
      // A PDF says when it was made.
      server.clock.set(`${house.day()}T10:30:00Z`);
      shown[`${row.route} as ${name}`] = contentOf(
        await me.send('GET', addressOf(row, row.request(house, me))),
      );
    }
    shown[name] = [
      listeners[name].heard.length,
      house.mailbox.mails.filter(({ to }) => to === me.email).length,
    ];
  }
  return shown;
}

test('an internal note, a house notice and a duplicate leave no trace for those whom they are not for', async () => {
  const { staff, neighbour, defect, enquiry, day } = house;
  const outsiders = ['otherCompany', 'nextCompany', 'next'];
  async function assertNoTrace(names, act) {
    const before = await everythingShownTo(names);
    await act();
    assert.deepEqual(await everythingShownTo(names), before);
  }
  // News that was gathering goes out first.
  await everythingShownTo(['owner']);

  await assertNoTrace(['owner', 'contact'], async () => {
    for (const { id } of [defect, enquiry])
      await staff.post(`/cases/${id}/events`, { comment: house.note.comment, internal: true });
  });
  await assertNoTrace(outsiders, () =>
    staff.post(`/properties/${house.propertyId}/notices`, { kind: 'water', start: day(1), end: day(1) }),
  );
  await assertNoTrace(['owner', ...outsiders], async () => {
    const { id } = await server.addDefect(neighbour);
    await staff.post(`/cases/${id}/events`, { to: 'resolved', reason: 'duplicate' });
  });
});

test('each route serves those it is for, once however often it is sent, and tells the rest nothing', async (t) => {
  const secrets = secretsOf(house);
  for (const row of TABLE) {
    await t.test(row.route, async () => {
      let it = await row.given?.(house);
      for (const name of Object.keys(people).filter((one) => !row.who.includes(one))) {
        const answer = await call(row, name, it, secrets);
        assert.equal(answer.status, refusalFor(row, name), answer.story);
      }
      for (const name of row.who) {
        const answer = await call(row, name, it ?? (await row.given?.(house)), secrets);
        assert.ok([200, 201].includes(answer.status), answer.story);
        if (isWrite(row)) await assertOnceOnly(answer);
        it = undefined;
      }
    });
  }
});

test('the room’s next occupant and next company inherit nothing, and those who left keep no code', async () => {
  await handOverRoom(house);
  const secrets = secretsOf(house, { isHandedOver: true });
  const heirs = ['next', 'nextCompany'];
  for (const row of TABLE.filter(({ given, endsSession }) => !given && !endsSession)) {
    for (const name of row.method === 'GET' ? [...heirs, 'owner', 'contact'] : heirs) {
      const answer = await call(row, name, undefined, secrets);
      if (!heirs.includes(name) || row.who.includes(name) || row.roomOnly) continue;
      assert.equal(answer.status, refusalFor(row, name), answer.story);
    }
  }
  const neverSeen = secrets.filter(({ value, who }) => who.length > 0 && !seen.has(value));
  assert.deepEqual(neverSeen, []);
});

test('sockets told each person of their own records alone, and never a code', async () => {
  for (const name of SIGNED_OUT) await assert.rejects(listenAs(server.url, people[name].token), /signed_out/);
  const secrets = secretsOf(house).map((secret) => (secret.isCode ? { ...secret, who: [] } : secret));
  for (const [name, { socket, heard }] of Object.entries(listeners)) {
    // The end of the connection comes after every event that was sent on it.
    await Promise.all([once(socket, 'disconnect'), people[name].post('/auth/sign-out')]);
    assert.deepEqual(leaksIn(JSON.stringify(heard), name, secrets), [], name);
  }
  const eventsOf = (name) => [...new Set(listeners[name].heard.map(({ event }) => event))].sort();
  assert.deepEqual(eventsOf('staff'), ['inbox:new', 'message:new', 'message:read', 'status:changed']);
  assert.deepEqual(eventsOf('owner'), eventsOf('staff'));
  assert.deepEqual(eventsOf('contact'), ['inbox:new', 'status:changed']);
  const kinds = listeners.otherCompany.heard.map(({ kind }) => kind);
  assert.deepEqual(new Set(kinds), new Set(['read', 'enquiry']));
});

test('mail told each person of their own records alone; neither mail nor the log holds a code', async () => {
  await server.sweep();
  const secrets = secretsOf(house).map((secret) => (secret.isCode ? { ...secret, who: [] } : secret));
  const { mails } = house.mailbox;
  for (const { to, subject, text } of mails) {
    const name = Object.keys(people).find((one) => people[one].email === to);
    assert.deepEqual(leaksIn(subject + text, name, secrets), [], `To ${to}: ${text}`);
  }
  assert.ok(['owner', 'staff'].every((name) => mails.some(({ to }) => to === people[name].email)));

  const log = server.logLines.map((line) => JSON.stringify({ ...JSON.parse(line), pid: null })).join();
  assert.match(log, /could not be sent/);
  assert.deepEqual(leaksIn(log, 'log', secrets), []);
  assert.doesNotMatch(log, /\b\d{6}\b/);
});

test('the web app may run and load nothing from outside, and cannot be framed', async () => {
  const { headers } = await fetch(`${server.url}/app/home`);
  const policy = Object.fromEntries(
    headers
      .get('content-security-policy')
      .split(';')
      .map((directive) => [directive.split(' ')[0], directive.split(' ').slice(1)]),
  );
  assert.deepEqual(policy['script-src'], ["'self'"]);
  for (const name of ['default-src', 'base-uri', 'form-action', 'frame-ancestors']) {
    assert.deepEqual(policy[name], ["'none'"], name);
  }
  const local = ["'self'", "'none'", "'unsafe-inline'", 'blob:', 'data:'];
  assert.ok(Object.values(policy).every((sources) => sources.every((source) => local.includes(source))));
  assert.equal(headers.get('referrer-policy'), 'no-referrer');
});
