import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@tenant-housing/common/rules/dates';
import { startMailbox } from '../../support/mailbox.js';
import { addLeavingCrew } from '../../support/moveOuts.js';
import { startServer } from '../../support/server.js';

const LINK_TO_NEWS = /\/app\/(cases|stays|messages|inbox)/;

async function start(t) {
  const mailbox = await startMailbox();
  const server = await startServer({ environment: { SMTP_URL: mailbox.url } });
  t.after(async () => {
    await server.stop();
    await mailbox.stop();
  });

  /** Lets `minutes` pass, and gives a function that lists the mails about activity that a person got meanwhile. */
  async function mailAfter(minutes) {
    server.clock.advance(minutes * MINUTE);
    await server.sweep();
    const mails = mailbox.mails.splice(0).filter(({ text }) => LINK_TO_NEWS.test(text));
    return (person) => mails.filter(({ to }) => to === person.email);
  }
  return { server, staff: server.staff, mailbox, mailAfter };
}

test('staff hear of a defect at once, in their language, with a link and without the door code', async (t) => {
  const { server, mailbox, mailAfter } = await start(t);
  const { resident, contact } = await server.addCrew();
  const polish = await server.addStaff({ language: 'pl' });
  const { id } = await server.addDefect(resident, { text: 'Code 482916 does not open' });

  const { subject, text } = await mailbox.take(polish.email, /usterka/);
  assert.match(subject, /^Nowa usterka/);
  assert.ok(text.includes(`${server.url}/app/cases/${id}`));
  assert.match(text, /Code ••• does not open/);

  await polish.get(`/cases/${id}`);
  const later = await mailAfter(5);
  assert.deepEqual([later(polish), later(contact), later(resident)], [[], [], []]);
});

test('staff hear of an urgent request only, not of their own reports, and not when they have switched mail off', async (t) => {
  const { server, staff, mailAfter } = await start(t);
  const { resident, room } = await server.addCrew();
  const quiet = await server.addStaff();
  await quiet.patch('/me', { wantsMail: false });

  await resident.post('/service-requests', { roomId: room.id, type: 'cleaning' });
  await resident.post('/service-requests', { roomId: room.id, type: 'repair', urgent: true });
  await server.addDefect(staff, { roomId: room.id });

  const got = await mailAfter(0);
  assert.deepEqual(
    got(staff).map(({ subject }) => subject.split(' from ')[0]),
    ['Urgent request'],
  );
  assert.deepEqual(got(quiet), []);
});

test('a burst of decisions is one mail to each contact, and one that is already made is left out', async (t) => {
  const { server, staff, mailAfter } = await start(t);
  const { contact, company, room, submit } = await addLeavingCrew(server);
  const colleague = await server.addContact(company);
  const stranger = (await server.addCrew()).contact;
  const neighbours = await Promise.all(
    Array.from({ length: 22 }, async () =>
      server.addResident(await server.addRoom({ company, propertyId: room.propertyId })),
    ),
  );
  await submit();
  const requests = await Promise.all(
    neighbours.map((who) => who.post(`/stays/${who.stayId}/extensions`, { requestedEnd: server.day(20) })),
  );
  await contact.post(`/extensions/${requests[0].id}/accept`);

  const got = await mailAfter(2);
  for (const reader of [contact, colleague]) {
    assert.equal(got(reader).length, 1);
    const [{ text }] = got(reader);
    assert.match(text, /A move-out waits for your decision/);
    assert.match(text, /And 2 more/);
    assert.ok(!text.includes(requests[0].id));
  }
  assert.deepEqual([got(stranger), got(staff)], [[], []]);
});

test('a resident hears that their move-out was returned, and then that it was approved', async (t) => {
  const { server, mailAfter } = await start(t);
  const { resident, contact, path, submit } = await addLeavingCrew(server, { language: 'de' });
  // The reminder that the move-out has opened goes first.
  await mailAfter(0);
  await submit();
  await contact.post(`${path}/return`, { round: 1, note: 'Oven not cleaned' });

  const returned = (await mailAfter(2))(resident);
  assert.deepEqual(
    returned.map(({ subject }) => subject),
    ['Bitte bessere deinen Auszug nach'],
  );
  assert.ok(returned[0].text.includes(`/app${path}`));

  await submit();
  await contact.post(`${path}/approve`, { round: 2 });
  assert.deepEqual(
    (await mailAfter(2))(resident).map(({ subject }) => subject),
    ['Dein Auszug ist genehmigt'],
  );
});

test('unread replies are one mail that does not quote them, and a read one is none', async (t) => {
  const { server, staff, mailAfter } = await start(t);
  const { resident } = await server.addCrew();
  const reply = (text) => staff.post('/messages', { threadUserId: resident.id, text });
  const read = () => resident.post(`/threads/${resident.id}/read`);

  await reply('Welcome');
  await read();
  assert.deepEqual((await mailAfter(2))(resident), []);

  await reply('Your code is 482916');
  await reply('Does it work?');
  const [mail, ...others] = (await mailAfter(2))(resident);
  assert.deepEqual(
    [mail.subject, mail.text.includes('482916'), others],
    ['You have a new message', false, []],
  );
  assert.deepEqual((await mailAfter(2))(resident), []);

  await read();
  await reply('One more thing');
  assert.equal((await mailAfter(2))(resident).length, 1);
});

test('a mail server that is down fails no report, and gets its mail once when it is back', async (t) => {
  const { server, staff, mailbox, mailAfter } = await start(t);
  const { resident } = await server.addCrew();
  await mailAfter(0);
  await mailbox.stop();

  await server.addDefect(resident, { text: 'No hot water' });
  assert.deepEqual((await mailAfter(1))(staff), []);

  await mailbox.start();
  const mails = (await mailAfter(11))(staff);
  assert.deepEqual(
    mails.map(({ text }) => text.includes('No hot water')),
    [true],
  );
  assert.deepEqual((await mailAfter(11))(staff), []);
});

test('a lock-out is never folded into a mail with other news', async (t) => {
  const { server, staff, mailAfter } = await start(t);
  const { resident, room } = await server.addCrew({ name: 'Ana Pop' });
  // Staff decide for someone with no company, and that news waits a minute for more.
  const lodger = await server.addResident(await server.addRoom());
  await lodger.post(`/stays/${lodger.stayId}/extensions`, { requestedEnd: server.day(40) });
  await resident.post('/service-requests', { roomId: room.id, type: 'keys', urgent: true });

  const subjects = (await mailAfter(0))(staff).map(({ subject }) => subject);
  assert.equal(subjects.length, 2);
  assert.match(subjects.join(), /Urgent: Ana Pop is locked out/);
});

test('staff who have switched mail off still hear of a lock-out, twice if nobody takes it', async (t) => {
  const { server, staff, mailAfter } = await start(t);
  const { resident, room } = await server.addCrew();
  await staff.patch('/me', { wantsMail: false });
  await server.addDefect(resident);
  const { id } = await resident.post('/service-requests', { roomId: room.id, type: 'keys', urgent: true });

  for (const minutes of [0, 10]) {
    const mails = (await mailAfter(minutes))(staff);
    assert.deepEqual(
      mails.map(({ text }) => text.match(/cases\/\S+/g)),
      [[`cases/${id}`]],
    );
  }
});
