import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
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

test('SQLite can answer each subset from its partial index', async (t) => {
  const dataDir = await mkdtemp(join(tmpdir(), 'housing-'));
  const { db, close } = await openDatabase({ dataDir });
  t.after(() => close().then(() => rm(dataDir, { recursive: true })));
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
