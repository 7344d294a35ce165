import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { prepared } from '../../../src/database/prepared.js';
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
