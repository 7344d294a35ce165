import assert from 'node:assert/strict';
import { addDays, dateIn } from '@tenant-housing/common/rules/dates';
import { transact } from '../../src/database/write.js';
import { openRuntime } from '../../src/runtime.js';
import { startServer as serve } from '../../src/server.js';
import { issueHandedCode } from '../../src/services/auth/codes.js';
import { invitePerson } from '../../src/workflows/invites/invitePerson.js';
import { readSettings } from '../../src/settings.js';
import { builders } from './builders.js';
import { clientFor } from './client.js';
import { emptyInstallation } from './database.js';
import { listenAs } from './sockets.js';
import { assertTextsHadValues, wordStoredNotices } from './textValues.js';

/** A clock that runs, and that a test can set or move on. */
function movableClock(start) {
  let offset = start ? Date.parse(start) - Date.now() : 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: (instant) => (offset = new Date(instant) - Date.now()),
    advance: (milliseconds) => (offset += milliseconds),
  };
}

/**
 * The real server on an empty database, with one staff member. `environment` adds settings, `at` sets the
 * clock, and `demo` lets the code 000000 in. `stop()` fails if the server logged an error meanwhile.
 */
export async function startServer({ environment, at, demo = false } = {}) {
  const installation = await emptyInstallation();
  const settings = readSettings({ ...installation.environment, ...environment }, { demo });
  const clock = movableClock(at);
  const runtime = await openRuntime(settings, { clock: clock.now });
  const logLines = [];
  const { url, stop, sweep } = await serve(runtime, { logStream: { write: (line) => logLines.push(line) } });
  const nobody = clientFor(url);

  const codeFor = (email) =>
    transact(runtime, null, async (call) => {
      const { id } = await call.db
        .selectFrom('users')
        .select('id')
        .where('email', '=', email)
        .executeTakeFirst();
      return (await issueHandedCode(call, id)).code;
    });

  async function signIn(email) {
    const { token, user } = await nobody.post('/auth/verify', { email, code: await codeFor(email) });
    return { ...user, ...clientFor(url, token), listen: () => listenAs(url, token) };
  }

  const firstStaff = { name: 'Sanne Berg', email: 'staff@example.com', language: 'en', role: 'staff' };
  await transact(runtime, null, (call) => invitePerson(call, firstStaff));
  const staff = await signIn(firstStaff.email);
  /** The date `days` from today, in the operator's zone. */
  const day = (days = 0) => addDays(dateIn(settings.timeZone, clock.now()), days);

  return {
    url,
    runtime,
    db: runtime.database.db,
    clock,
    day,
    sweep,
    logLines,
    nobody,
    staff,
    codeFor,
    signIn,
    ...builders({ staff, signIn, day }),
    async stop() {
      await wordStoredNotices(runtime.database.db).finally(stop);
      await installation.remove();
      assertTextsHadValues();
      assert.deepEqual(
        logLines.filter((line) => JSON.parse(line).level >= 50),
        [],
      );
    },
  };
}
