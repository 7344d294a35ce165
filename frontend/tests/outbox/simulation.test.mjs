// SCHEDULES sets how many seeds run, and FIRST_SEED where they begin.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import pLimit from 'p-limit';
import { startServer } from '../../../backend/tests/support/server.js';
import { runSchedule } from './schedule.mjs';

const SCHEDULES = Number(process.env.SCHEDULES ?? 200);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const KINDS_OF_TROUBLE = 22;

test(`nothing is lost, doubled, reordered or read unseen in ${SCHEDULES} schedules of faults`, async (t) => {
  const server = await startServer();
  t.after(server.stop);
  const { id: propertyId } = await server.addProperty();
  const seen = {};
  const count = (trouble) => (seen[trouble] = (seen[trouble] ?? 0) + 1);

  const limit = pLimit(8);
  const failures = [];
  const seeds = Array.from({ length: SCHEDULES }, (_, index) => FIRST_SEED + index);
  await Promise.all(
    seeds.map((seed) =>
      limit(() =>
        runSchedule({ server, propertyId, seed, count }).catch((error) =>
          failures.push(`Seed ${seed}: ${error.stack}`),
        ),
      ),
    ),
  );

  t.diagnostic(JSON.stringify(seen));
  assert.equal(failures.length, 0, failures.slice(0, 3).join('\n\n'));
  if (SCHEDULES >= 100) assert.equal(Object.keys(seen).length, KINDS_OF_TROUBLE);
});
