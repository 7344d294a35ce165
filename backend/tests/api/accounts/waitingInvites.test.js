import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import { refused } from '../../support/client.js';
import { startMailbox } from '../../support/mailbox.js';
import { startServer } from '../../support/server.js';
import { eventually } from '../../support/waiting.js';

let server;
let mailbox;
before(async () => {
  mailbox = await startMailbox();
  server = await startServer({ environment: { SMTP_URL: mailbox.url } });
});
after(async () => {
  await server.stop();
  await mailbox.stop();
});

async function invited(email, { start = 20, inviter, ...fields } = {}) {
  const company = await server.addCompany();
  const [room, contact] = [await server.addRoom({ company }), await server.addContact(company)];
  const stay = { roomId: room.id, start: server.day(start), end: server.day(start + 30) };
  const person = { name: 'Luca Bianchi', email, language: 'en' };
  const invite = await (inviter ?? contact).post('/invites', { ...person, ...stay, ...fields });
  const state = async () => (await contact.get(`/stays/${invite.stayId}`)).person.inviteState;
  return { contact, room, invite, state };
}

async function mailsTo(email) {
  await server.sweep();
  await server.runtime.mailer.deliver();
  return mailbox.to(email).length;
}

test('an expired invite keeps its booking, and can be sent again', async () => {
  const { contact, room, invite, state } = await invited('late@example.com');
  await mailbox.take('late@example.com');
  server.clock.advance(15 * DAY);
  assert.equal(await state(), 'expired');
  await refused(server.nobody.send('POST', '/auth/code', { email: invite.email }), 403, 'no_invitation');

  assert.equal((await contact.post(`/invites/${invite.id}/resend`)).status, 'pending');
  await mailbox.take('late@example.com', new RegExp(`booked room ${room.label}`));
  await server.signIn(invite.email);
  await refused(contact.send('POST', `/invites/${invite.id}/resend`), 409, 'invite_accepted');
});

test('an invite not yet accepted is issued afresh three days before arrival, once', async () => {
  const { state } = await invited('slow@example.com');
  server.clock.advance(16 * DAY);
  assert.equal(await mailsTo('slow@example.com'), 1);
  server.clock.advance(DAY);
  assert.equal(await mailsTo('slow@example.com'), 2);
  assert.equal(await state(), 'pending');
  server.clock.advance(DAY);
  assert.equal(await mailsTo('slow@example.com'), 2);

  await invited('soon@example.com', { start: 2 });
  assert.equal(await mailsTo('soon@example.com'), 1);
});

test('someone whose invite is held back gets no mail until it is sent', async () => {
  const held = await invited('held@example.com', { start: -10, holdBack: true, inviter: server.staff });
  await held.contact.patch(`/stays/${held.invite.stayId}`, { end: server.day(50) });
  assert.equal(await mailsTo('held@example.com'), 0);
  assert.equal(await held.state(), 'held_back');

  await server.staff.post(`/invites/${held.invite.id}/resend`);
  assert.equal(await mailsTo('held@example.com'), 1);
});

test('staff send a company’s held invites in one go, and nobody gets one twice', async () => {
  const holding = { start: -10, holdBack: true, inviter: server.staff };
  const { contact } = await invited('first@example.com', holding);
  await invited('other.company@example.com', holding);

  await server.staff.post('/invites/send-held', { companyId: contact.companyId });
  assert.deepEqual([await mailsTo('first@example.com'), await mailsTo('other.company@example.com')], [1, 0]);
  await server.staff.post('/invites/send-held');
  assert.deepEqual([await mailsTo('first@example.com'), await mailsTo('other.company@example.com')], [1, 1]);
});

test('a failed invite says so, and its address can be corrected', async () => {
  const { contact, invite, state } = await invited('unknown.luca@example.com');
  await eventually(async () => (await state()) === 'mail_failed', 'the mail to fail');
  const codeSentAstray = await server.codeFor(invite.email);

  await contact.patch(`/invites/${invite.id}`, { email: 'Luca@Example.com' });
  await mailbox.take('luca@example.com', /Your room/);
  assert.equal(await state(), 'pending');
  const signIn = { email: 'luca@example.com', code: codeSentAstray };
  await refused(server.nobody.send('POST', '/auth/verify', signIn), 400, 'wrong_code');
  assert.equal((await server.signIn('luca@example.com')).id, invite.userId);
});

test('a contact corrects only the address of a resident who is wholly theirs, and only to an unused one', async () => {
  const { contact, invite } = await invited('typo@example.com');
  const stranger = await server.addCrew();
  const correct = (who, id, email) => who.send('PATCH', `/invites/${id}`, { email });

  await refused(correct(stranger.contact, invite.id, 'mine@example.com'), 404, 'not_found');
  await refused(correct(contact, invite.id, stranger.resident.email), 409, 'ask_operator');
  await refused(correct(contact, invite.id, contact.email), 409, 'address_in_use');

  const person = { name: 'Mette Lund', email: 'mette@example.com', language: 'da' };
  const colleague = await server.staff.post('/invites', {
    ...person,
    role: 'company',
    companyId: contact.companyId,
  });
  await refused(correct(contact, colleague.id, 'mine@example.com'), 403, 'forbidden');

  const elsewhere = { roomId: (await server.addRoom()).id, start: server.day(60), end: server.day(70) };
  await server.staff.post('/invites', { ...person, email: invite.email, ...elsewhere });
  await refused(correct(contact, invite.id, 'mine@example.com'), 409, 'ask_operator');
});
