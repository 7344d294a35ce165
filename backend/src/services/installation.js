const SAMPLE_ADDRESSES = ['resident', 'leaving', 'arriving', 'company', 'staff'].map(
  (handle) => `${handle}@example.com`,
);

/** What the app may know before anyone has signed in. */
export async function describeInstallation({ db, settings: { timeZone, dutyPhone, demo } }) {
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
  return { timeZone, dutyPhone, demo, sampleAccounts };
}
