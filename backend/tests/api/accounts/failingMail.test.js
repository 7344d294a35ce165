import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@tenant-housing/common/rules/dates';
import { smtpRefusal, startMailbox } from '../../support/mailbox.js';
import { startServer } from '../../support/server.js';

/** `smtp.login()` and `smtp.recipient(address)` may give a refusal. */
async function start(t, smtp) {
  const mailbox = await startMailbox({
    allowInsecureAuth: true,
    onAuth: (login, session, done) => done(smtp.login?.(), { user: 'housing' }),
    onRcptTo: ({ address }, session, done) => done(address.startsWith('crew') && smtp.recipient?.(address)),
  });
  const server = await startServer({
    environment: { SMTP_URL: mailbox.url.replace('//', '//housing:secret@') },
  });
  t.after(() => server.stop().finally(mailbox.stop));

  const invite = (handle, fields) =>
    server.staff.post('/invites', {
      name: 'Crew',
      email: `crew.${handle}@example.com`,
      language: 'en',
      ...fields,
    });
  return {
    server,
    mailbox,
    invite,
    async inviteMany(count) {
      for (let index = 0; index < count; index++) await invite(index);
    },
    async pass(time) {
      await server.runtime.mailer.deliver();
      server.clock.advance(time);
      await server.runtime.mailer.deliver();
    },
    invited: () =>
      mailbox.mails
        .filter(({ to, text }) => to.startsWith('crew') && text.includes('/sign-in'))
        .map(({ to }) => to.match(/\.(\w+)@/)[1])
        .sort(),
  };
}

test('invites past the mail server’s daily quota wait, and then go once each', async (t) => {
  let quota = 5;
  const recipient = () => quota-- <= 0 && smtpRefusal(550, '5.4.5 Daily user sending limit exceeded');
  const { server, inviteMany, pass, invited } = await start(t, { recipient });
  await inviteMany(20);
  await pass(10 * MINUTE);
  const { items } = await server.staff.get('/failed-mails');
  assert.deepEqual(
    items.map(({ status }) => status),
    Array(15).fill('waiting'),
  );

  quota = Infinity;
  await pass(10 * MINUTE);
  assert.deepEqual([invited().length, new Set(invited()).size], [20, 20]);
});

test('a wrong password costs one login for each back-off, however many mails wait', async (t) => {
  let logins = 0;
  const smtp = { login: () => ++logins && smtpRefusal(535, 'Wrong password') };
  const { inviteMany, pass, invited } = await start(t, smtp);
  await inviteMany(20);
  // By then the back-off is at its longest.
  for (let round = 0; round < 8; round++) await pass(10 * MINUTE);

  logins = 0;
  for (let round = 0; round < 6; round++) await pass(5 * MINUTE);
  assert.equal(logins, 3);

  delete smtp.login;
  await pass(10 * MINUTE);
  assert.equal(invited().length, 20);
});

test('a full mailbox or a greylisted address holds up no other, and staff retry all at once', async (t) => {
  const refusals = {
    'crew.0@example.com': smtpRefusal(552, '5.2.2 The account is over quota'),
    'crew.1@example.com': smtpRefusal(451, '4.7.1 Sender greylisted, try again later'),
  };
  const smtp = { recipient: (address) => refusals[address] };
  const { server, inviteMany, pass, invited } = await start(t, smtp);
  await inviteMany(3);
  await pass(0);
  const { items } = await server.staff.get('/failed-mails');
  assert.deepEqual([invited(), items.map(({ status }) => status)], [['2'], ['waiting', 'failed']]);

  delete smtp.recipient;
  await server.staff.post('/failed-mails/retry');
  await pass(0);
  assert.deepEqual(invited(), ['0', '1', '2']);
});

test('one address that is always refused in a quota’s words does not keep the rest waiting', async (t) => {
  const recipient = (address) => address.includes('odd') && smtpRefusal(550, 'Limit reached');
  const { invite, pass, invited } = await start(t, { recipient });
  await invite('odd');
  for (let round = 0; round < 8; round++) await pass(10 * MINUTE);

  await invite('next');
  await pass(0);
  assert.deepEqual(invited(), ['next']);
});

test('after three months, and from the held ones, only invites that still apply go out', async (t) => {
  const { server, mailbox, invite, pass, invited } = await start(t, {});
  await pass(0);
  await mailbox.stop();
  const book = async (handle, start, fields) =>
    invite(handle, {
      roomId: (await server.addRoom()).id,
      start: server.day(start),
      end: server.day(start + 20),
      ...fields,
    });
  const ahead = await book('ahead', 200);
  await book('heldahead', 200, { holdBack: true });
  for (const holdBack of [false, true]) {
    await book(`ended${holdBack}`, 5, { holdBack });
    await server.staff.post(
      `/stays/${(await book(`cancelled${holdBack}`, 200, { holdBack })).stayId}/cancel`,
    );
  }
  await invite('expired');
  await pass(0);

  server.clock.advance(89 * DAY);
  await mailbox.start();
  await server.staff.post('/invites/send-held');
  await pass(10 * MINUTE);
  assert.deepEqual(invited(), ['ahead', 'heldahead']);
  assert.deepEqual(mailbox.to('crew.cancelledfalse@example.com'), []);
  const { items } = await server.staff.get('/portfolio/people');
  assert.deepEqual(
    items.filter(({ inviteState }) => inviteState === 'held_back'),
    [],
  );
  const state = async () => (await server.staff.get(`/stays/${ahead.stayId}`)).person.inviteState;
  assert.equal(await state(), 'pending');

  server.clock.advance(31 * DAY);
  await server.sweep();
  await server.staff.post('/invites/send-held');
  await pass(0);
  const kept = await server.db.selectFrom('mails').select('id').where('userId', '=', ahead.userId).execute();
  assert.deepEqual([kept, await state(), invited().length], [[], 'expired', 2]);
});
