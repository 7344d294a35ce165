import { publish } from '../events/hints.js';

const RESTORED_FROM = 'restoredFrom';

const SAMPLE_ADDRESSES = ['resident', 'company', 'staff', 'arriving', 'stefan', 'leaving', 'paolo'].map(
  (handle) => `${handle}@example.com`,
);

/** What the app may know before anyone has signed in. */
export async function describeInstallation({ db, settings: { operatorName, timeZone, dutyPhone, demo } }) {
  const samples = demo
    ? await db
        .selectFrom('users')
        .select(['email', 'name', 'role'])
        .where('email', 'in', SAMPLE_ADDRESSES)
        .execute()
    : [];
  const sampleAccounts = SAMPLE_ADDRESSES.flatMap((address) =>
    samples.filter(({ email }) => email === address),
  );
  return { operatorName, timeZone, dutyPhone, demo, sampleAccounts };
}

export const noteRestore = (db, backupTakenAt) =>
  db
    .insertInto('installation')
    .values({ key: RESTORED_FROM, value: backupTakenAt })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ value: backupTakenAt }))
    .execute();

/** When the restored backup was taken, until staff have checked what changed since. Otherwise null. */
export async function restoredFrom({ db }) {
  const row = await db
    .selectFrom('installation')
    .select('value')
    .where('key', '=', RESTORED_FROM)
    .executeTakeFirst();
  return row?.value ?? null;
}

export async function markRestoreChecked(call) {
  await call.db.deleteFrom('installation').where('key', '=', RESTORED_FROM).execute();
  publish(call, 'status:changed', { staff: true }, { kind: 'restore' });
}
