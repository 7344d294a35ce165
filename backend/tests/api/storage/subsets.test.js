import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from '../../../src/database/open.js';
import {
  IN_INBOX,
  IS_FOR_ANYONE,
  IS_OPEN,
  IS_UNSENT,
  IS_URGENT,
  NEEDS,
  ofCaseType,
} from '../../../src/database/subsets.js';

const dataDir = await mkdtemp(join(tmpdir(), 'housing-'));
const { db, close } = await openDatabase({ dataDir });
after(() => close().then(() => rm(dataDir, { recursive: true })));

test('SQLite can answer each subset from its partial index', async () => {
  const readBy = (table, index, filter) =>
    sql`select 1 from ${sql.raw(table)} indexed by ${sql.id(index)} where ${filter}`.execute(db);

  for (const [table, index, filter] of [
    ['cases', 'cases_tally', sql`${IN_INBOX} and ${IS_OPEN}`],
    ['cases', 'cases_urgent', IS_URGENT],
    ['cases', 'cases_for_anyone', sql`${IS_FOR_ANYONE} and ${IS_OPEN}`],
    ['cases', 'cases_decisions', ofCaseType('move_out', 'extension')],
    ['cases', 'cases_stayId_type', ofCaseType('a_new_kind')],
    ['mails', 'mails_unsent', sql`${IS_UNSENT} and "secretUntil" is null`],
    ...Object.values(NEEDS).map((need) => ['checklistCounts as counts', 'checklistCounts_needs', need]),
  ])
    await assert.doesNotReject(readBy(table, index, filter), index);
  await assert.rejects(readBy('cases', 'cases_urgent', IS_OPEN), /no query solution/);
});

// An index that begins with the company would win here, and read all of a large company's stays. Make it partial.
test('no index draws a contact’s list of stays away from its own filter', async () => {
  const plan = sql`explain query plan select * from stays where "companyId" = 'any' and start >= '2030-01-01' and "closedAt" is null`;
  assert.match((await plan.execute(db)).rows[0].detail, /stays_start_id/);
});
