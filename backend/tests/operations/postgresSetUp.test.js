import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { connectDatabase, openDatabase } from '../../src/database/open.js';
import { prepared } from '../../src/database/prepared.js';
import { rowsWith } from '../../src/database/search.js';
import { startPostgres } from '../support/postgres.js';
import { startServer } from '../support/server.js';

const postgres = await startPostgres();
const admin = await connectDatabase({ databaseUrl: postgres.url });
after(() => admin.close().finally(postgres.stop));

const planOfSearch = (word) =>
  admin.transact(async (db) => {
    await sql`set local enable_seqscan = off`.execute(db);
    return JSON.stringify(await rowsWith(db, 'cases', word).select('id').explain());
  });

test('a role that may not create pg_trgm starts and searches, and gets its indexes once the extension is there', async (t) => {
  await sql`create role humble login; grant create on schema public to humble`.execute(admin.db);
  const databaseUrl = postgres.url.replace('//postgres', '//humble');
  const server = await startServer({ environment: { DATABASE_URL: databaseUrl } });
  t.after(server.stop);
  const { room, resident } = await server.addCrew();
  const { id } = await resident.post('/service-requests', {
    roomId: room.id,
    type: 'repair',
    note: 'Oven 7b',
  });
  const found = async (q) => (await server.staff.get(`/inbox?q=${q}`)).items.map((item) => item.id);
  assert.deepEqual(await found('oven'), [id]);
  assert.doesNotMatch(await planOfSearch('oven'), /cases_trigrams/);

  await sql`create schema extensions; grant usage on schema extensions to humble;
    create extension pg_trgm schema extensions`.execute(admin.db);
  await (await openDatabase({ databaseUrl })).close();
  assert.match(await planOfSearch('oven'), /cases_trigrams/);
  assert.match(await planOfSearch('7b'), /cases_characters/);
  assert.deepEqual([await found('oven'), await found('7b'), await found('b7')], [[id], [id], []]);
});

test('a named statement outlives a column that another process adds', async () => {
  await sql`create table growing as select 1 as first`.execute(admin.db);
  const readAll = prepared(({ db }) => db.selectFrom('growing').selectAll());
  const read = async (db) => (await readAll({ db }, {})).rows;
  assert.deepEqual(await read(admin.db), [{ first: 1 }]);

  await sql`alter table growing add column second integer default 2`.execute(admin.db);
  assert.deepEqual(await read(admin.db), [{ first: 1, second: 2 }]);
  await read(admin.db);
  await sql`alter table growing add column third integer default 3`.execute(admin.db);
  assert.deepEqual(await admin.transact(read), [{ first: 1, second: 2, third: 3 }]);
});
