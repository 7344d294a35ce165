import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { insertRow, prepared } from '../../../src/database/prepared.js';
import { visibleRooms } from '../../../src/policies/places.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);
const { db } = server;

test('a query that is built once still answers each person by their own rights and values', async () => {
  const [one, other] = [await server.addCrew(), await server.addCrew()];
  const findRooms = prepared((call, { ids }) =>
    call.db
      .selectFrom('rooms')
      .select('id')
      .where(visibleRooms(call.user))
      .where('id', 'in', ids)
      .orderBy('id'),
  );
  const seenBy = async (user, ids) => (await findRooms({ db, user }, { ids })).rows.map(({ id }) => id);
  const both = [one.room.id, other.room.id];

  assert.deepEqual(await seenBy(server.staff, both), both);
  assert.deepEqual(await seenBy(one.contact, both), [one.room.id]);
  assert.deepEqual(await seenBy(other.contact, both), [other.room.id]);
  assert.deepEqual(await seenBy(one.resident, both), [one.room.id]);
  assert.deepEqual(await seenBy(other.resident, both), [other.room.id]);
  assert.deepEqual(await seenBy(server.staff, [other.room.id]), [other.room.id]);
  assert.deepEqual(await seenBy(server.staff, []), []);
});

test('a value cannot be worked into the text of a query that is built once', async () => {
  const search = prepared((call, { word }) => call.db.selectNoFrom(sql`${`%${word}%`}`.as('pattern')));
  await assert.rejects(search({ db }, { word: 'oven' }), /can only bind/);
});

const roomsUnless = (isSkipped) =>
  prepared((call, values) =>
    call.db
      .selectFrom('rooms')
      .select('id')
      .where('id', '=', values.id)
      .$if(!isSkipped(values, call.user), (rooms) => rooms.where(sql`false`)),
  );

test('a falsy value or user field keeps the filter that it asks for', async () => {
  const { id } = await server.addRoom();
  const byValue = roomsUnless(({ all }) => all);
  const byUser = roomsUnless((values, user) => user.companyId);
  for (const given of [true, false, 'yes', '', 1, 0, null, undefined]) {
    const expected = given ? [{ id }] : [];
    assert.deepEqual((await byValue({ db }, { id, all: given })).rows, expected);
    assert.deepEqual(
      (await byUser({ db, user: { role: 'resident', companyId: given } }, { id })).rows,
      expected,
    );
  }
});

test('a query that is built once fails if it branches on what a value is', async () => {
  const findRooms = roomsUnless(({ scope }) => scope !== 'own');
  await findRooms({ db }, { id: 'any', scope: 'all' });
  await assert.rejects(findRooms({ db }, { id: 'any', scope: 'own' }), /can only bind/);
});

test('an insert that nobody waits for still fails its whole transaction, with its own error', async () => {
  const insertAll = (keys, then = () => {}) =>
    server.runtime.database.transact(async (writing) => {
      for (const key of keys) await insertRow({ db: writing }, 'installation', { key, value: 'tried' });
      return then(writing);
    });
  const tried = (reading) =>
    reading.selectFrom('installation').select('key').where('value', '=', 'tried').execute();

  await assert.rejects(insertAll(['one', 'one']), /unique/i);
  await assert.rejects(insertAll(['one', 'one', 'two'], tried), /unique/i);
  assert.deepEqual(await tried(db), []);
  assert.deepEqual(await insertAll(['one'], tried), [{ key: 'one' }]);
  assert.deepEqual(await tried(db), [{ key: 'one' }]);
});
