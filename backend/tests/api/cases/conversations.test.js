// Several people on one case: late work, internal notes, waiting and chasing, lock-outs, and cases without a room.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, HOUR, later, MINUTE } from '@tenant-housing/common/rules/dates';
import { refused } from '../../support/client.js';
import { startMailbox } from '../../support/mailbox.js';
import { startServer } from '../../support/server.js';

const DUTY_PHONE = '+45 00 00 00 00';
const mailbox = await startMailbox();
const server = await startServer({
  environment: { SMTP_URL: mailbox.url, DUTY_PHONE },
  at: '2027-03-01T08:00:00Z',
});
const { staff, addDefect, clock } = server;
const colleague = await server.addStaff({ name: 'Ole Holm' });
after(() => server.stop().finally(mailbox.stop));

const ago = (time) => later(clock.now(), -time);
const say = (who, { id }, event) => who.post(`/cases/${id}/events`, event);
const look = (who, { id }) => who.get(`/cases/${id}`);
const addRequest = (who, fields) =>
  who.post('/service-requests', { roomId: who.roomId, type: 'repair', ...fields });
const lockOut = (who, fields) => addRequest(who, { type: 'keys', urgent: true, ...fields });
const ids = async (who, path) => (await who.get(path)).items.map(({ id }) => id);
const search = (who, q) => ids(who, `/inbox?${new URLSearchParams({ q })}`);
const noticesOf = async (who, { id }) =>
  (await who.get('/updates')).items
    .filter(({ link, text }) => link.endsWith(id) && text !== 'updates.case')
    .map(({ text }) => text);

function assertHas(record, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, record[key]])), expected);
}

async function read(who, record) {
  await who.post(`/cases/${record.id}/read`, { revision: (await look(who, record)).revision });
}

/** The subjects of all the mail that a person has had about a case. */
async function mailAbout(who, { id }) {
  await server.sweep();
  return mailbox
    .to(who.email)
    .filter(({ text }) => text.includes(id))
    .map(({ subject }) => subject);
}

/** A crew whose mail is not bundled with that of an earlier test. */
async function addCrew(fields) {
  await server.sweep();
  return server.addCrew(fields);
}

test('a late comment leaves unread what its author has not seen, in every role', async () => {
  const { resident, contact } = await addCrew();
  for (const author of [resident, contact, colleague]) {
    const defect = await addDefect(resident);
    await read(author, defect);
    await say(author, defect, { comment: 'Written in time' });
    assertHas(await look(author, defect), { unread: false });

    await say(staff, defect, { to: 'resolved', comment: 'New washer' });
    for (const comment of ['Any news?', 'Hello?'])
      await say(author, defect, { comment, writtenAt: ago(HOUR) });
    assertHas(await look(author, defect), { status: 'resolved', unread: true });
    if (author === resident) {
      assert.deepEqual(await resident.get('/updates/count'), { unread: 1 });
      assertHas((await resident.get('/updates')).items[0].params, { about: 'status', status: 'resolved' });
    } else assert.ok((await ids(author, '/inbox?unread=true')).includes(defect.id));

    await read(author, defect);
    assertHas(await look(author, defect), { unread: false });
  }
});

test('a step that comes too late is dropped, its words and photos are kept, and its author is told', async () => {
  const { resident } = await addCrew();
  for (const from of ['new', undefined]) {
    const request = await addRequest(resident);
    await say(resident, request, { to: 'cancelled' });
    const late = {
      to: 'done',
      from,
      comment: 'Found mould',
      photoKeys: [await staff.upload()],
      clientId: randomUUID(),
    };
    for (const reply of [await say(staff, request, late), await say(staff, request, late)])
      assertHas(reply, { to: 'cancelled', stepDropped: true, droppedStep: 'finish' });

    const { status, events } = await look(resident, request);
    assert.deepEqual(
      [status, events.map(({ comment }) => comment)],
      ['cancelled', [null, null, 'Found mould']],
    );
    await resident.get(`/media/${late.photoKeys[0]}`);
    assert.deepEqual(await noticesOf(staff, request), ['inbox.tooLate.cancelled']);
  }
});

test('a late Start work reopens nothing and troubles nobody else, but being seen does not make it late', async () => {
  const { resident } = await addCrew();
  const [resolved, seen] = [await addDefect(resident), await addDefect(resident)];
  await say(colleague, resolved, { to: 'resolved' });
  const before = await look(resident, resolved);
  for (const sender of [{ from: 'seen' }, { writtenAt: ago(HOUR) }])
    assertHas(await say(staff, resolved, { to: 'in_progress', ...sender }), { droppedStep: 'start' });
  assert.deepEqual(await look(resident, resolved), before);
  assert.deepEqual(await noticesOf(staff, resolved), ['inbox.tooLate.resolved']);
  assertHas(await say(staff, resolved, { to: 'in_progress', from: 'seen', comment: 'On it' }), {
    to: 'resolved',
  });

  await look(colleague, seen);
  assertHas(await say(staff, seen, { to: 'in_progress', from: 'new' }), {
    to: 'in_progress',
    stepDropped: false,
  });
});

test('scheduling assigns a job, a late date does not replace a colleague’s, and cancelling clears it', async () => {
  const { resident } = await addCrew();
  const [defect, request] = [await addDefect(resident), await addRequest(resident)];
  for (const [job, to] of [[defect], [request, 'scheduled']]) {
    await say(colleague, job, { to, scheduledDate: server.day(2), base: { scheduledDate: null } });
    await say(staff, job, { to, scheduledDate: server.day(5), base: { scheduledDate: null } });
    assertHas(await look(resident, job), { scheduledDate: server.day(2), assigneeName: 'Ole Holm' });
    assert.deepEqual(await noticesOf(staff, job), ['inbox.tooLate.changed']);

    await say(staff, job, { to, scheduledDate: server.day(5), base: { scheduledDate: server.day(2) } });
    assertHas(await look(resident, job), { scheduledDate: server.day(5), assigneeName: 'Ole Holm' });
  }
  await say(resident, request, { to: 'cancelled' });
  await say(staff, request, { scheduledDate: server.day(6), writtenAt: ago(HOUR) });
  assertHas(await look(resident, request), { scheduledDate: null });
});

test('a report keeps its time of writing beside its arrival', async () => {
  const { resident } = await addCrew();
  const [writtenAt, sentAt] = [ago(4 * DAY), ago(0)];
  const defect = await addDefect(resident, { writtenAt });
  assert.ok(defect.createdAt >= sentAt);
  assert.deepEqual(
    [defect.writtenAt, (await look(staff, defect)).events[0].writtenAt],
    [writtenAt, writtenAt],
  );
});

test('a comment is announced as a comment, with its author, also on a resolved defect', async () => {
  const { resident, contact } = await addCrew({ name: 'Ewa Nowak' });
  const defect = await addDefect(resident);
  const ears = await staff.listen();
  await say(staff, defect, { comment: 'Which tap?' });
  assertHas((await resident.get('/updates')).items[0].params, { about: 'comment', byName: 'Sanne Berg' });

  await say(staff, defect, { to: 'resolved' });
  await say(resident, defect, { comment: 'Still broken!' });
  await ears.hears({ id: defect.id, about: 'comment', byName: 'Ewa Nowak' });
  assertHas((await contact.get('/inbox')).items[0], { unread: true, commenterName: 'Ewa Nowak' });
  assert.deepEqual(await contact.get('/updates/count'), { unread: 0 });
});

test('an internal note is news to colleagues, and leaves no trace for anyone else', async () => {
  const { resident, contact } = await addCrew();
  const defect = await addDefect(resident);
  const newer = await addRequest(resident);
  await read(staff, defect);
  await colleague.post('/updates/read');
  await server.sweep();
  const shared = [`/cases/${defect.id}`, `/defects/${defect.id}`, '/defects', '/updates', '/updates/count'];
  const inbox = ['', '?q=zinc', '/counts', '/counts?q=zinc', '/unread', '/export.csv'].map(
    (path) => `/inbox${path}`,
  );
  const allTheySee = () =>
    Promise.all([
      ...[...shared, '/reports'].map((path) => resident.get(path)),
      ...[...shared, ...inbox].map((path) => contact.get(path)),
    ]);
  const before = await allTheySee();
  const listeners = [await resident.listen(), await contact.listen()];
  const mailCount = mailbox.mails.length;

  clock.advance(MINUTE);
  const photo = await staff.upload();
  const note = await say(staff, defect, {
    comment: 'Zinc pipe, bill them',
    photoKeys: [photo],
    internal: true,
  });
  await server.sweep();
  assert.deepEqual(await allTheySee(), before);
  assert.equal(mailbox.mails.length, mailCount);
  for (const outsider of [resident, contact]) {
    await refused(outsider.send('GET', `/media/${photo}`), 404, 'not_found');
    await refused(
      outsider.send('POST', `/cases/${defect.id}/events`, { comment: 'Psst', internal: true }),
      403,
      'forbidden',
    );
  }
  await say(staff, newer, { to: 'done' });
  for (const { hears, heard } of listeners) {
    await hears({ id: newer.id });
    assert.deepEqual(
      heard.map(({ id }) => id),
      [newer.id],
    );
  }

  await colleague.get(`/media/${photo}`);
  assert.deepEqual(await search(colleague, 'zinc'), [defect.id]);
  assertHas(await look(staff, defect), { unread: false });
  const { revision } = before[0];
  await colleague.post(`/cases/${defect.id}/read`, { revision, noteAt: null });
  assert.deepEqual(await ids(colleague, '/inbox?unread=true'), [newer.id, defect.id]);
  await colleague.post(`/cases/${defect.id}/read`, { revision, noteAt: note.at });
  assert.deepEqual(await ids(colleague, '/inbox?unread=true'), [newer.id]);
  await refused(
    staff.send('POST', `/cases/${defect.id}/events`, { to: 'resolved', comment: 'Psst', internal: true }),
    400,
    'invalid_input',
  );
});

test('only staff’s visible answer ends a wait, and a contact chases once a day', async () => {
  const { resident, contact, room } = await addCrew();
  const defect = await addDefect(resident);
  const raised = () => ids(staff, `/inbox?raised=true&propertyId=${room.propertyId}`);
  const chase = `/cases/${defect.id}/chase`;
  await server.sweep();
  clock.advance(4 * DAY);

  await look(staff, defect);
  await staff.put(`/cases/${defect.id}/assignee`, { assigneeId: staff.id });
  await say(staff, defect, { comment: 'Low priority', internal: true });
  await say(contact, defect, { comment: 'Any news?' });
  assertHas(await look(contact, defect), { askedBy: 'resident', unansweredSince: defect.createdAt });
  assert.deepEqual(await raised(), []);

  assertHas(await contact.post(chase), { chased: true, unansweredSince: defect.createdAt });
  assert.deepEqual(await raised(), [defect.id]);
  assert.match((await mailAbout(staff, defect))[1], /^Chased/);
  await say(staff, defect, { comment: 'The plumber comes on Monday' });
  assertHas(await look(contact, defect), { askedBy: null, chased: false });
  await refused(contact.send('POST', chase), 409, 'already_chased');

  clock.advance(DAY);
  const again = await contact.post(chase);
  assertHas(again, { askedBy: 'company', unansweredSince: again.activityAt });
  await say(staff, defect, { to: 'resolved' });
  assertHas(await look(contact, defect), { unansweredSince: null, chased: false });
  await refused(contact.send('POST', chase), 409, 'status_not_allowed');
});

test('a reporter withdraws a defect or says that it is not fixed, and a duplicate tells nothing of the other', async () => {
  const { resident, contact } = await addCrew();
  const defect = await addDefect(resident);
  const withdraw = `/defects/${defect.id}/withdraw`;
  await server.sweep();
  await say(staff, defect, { to: 'resolved' });
  await refused(resident.send('POST', withdraw), 409, 'status_not_allowed');

  const notFixed = { to: 'new', reason: 'not_fixed' };
  await refused(contact.send('POST', `/cases/${defect.id}/events`, notFixed), 403, 'forbidden');
  await say(resident, defect, notFixed);
  assertHas((await resident.get('/updates')).items[0].params, { about: 'status', status: 'resolved' });
  assertHas(await look(staff, defect), {
    status: 'seen',
    reason: 'not_fixed',
    askedBy: 'resident',
    unread: true,
  });
  assert.match((await mailAbout(staff, defect))[1], /^Not fixed/);
  assertHas(await resident.post(withdraw), { status: 'resolved', reason: 'withdrawn' });

  const other = await addDefect(staff, { roomId: resident.roomId, text: 'Seen on my round' });
  const twin = await addDefect(resident);
  await say(staff, twin, { to: 'resolved', reason: 'duplicate' });
  const shown = await look(resident, twin);
  assertHas(shown, { status: 'resolved', reason: 'duplicate' });
  assert.ok(!JSON.stringify(shown).includes(other.id));
});

test('an enquiry has no place, is mailed to staff, and is answered and closed for its company alone', async () => {
  const { resident, contact, company } = await addCrew();
  const enquiry = await contact.post('/enquiries', { text: 'Ten more rooms from March?' });
  assertHas(enquiry, {
    type: 'enquiry',
    status: 'new',
    roomId: null,
    propertyId: null,
    companyName: company.name,
  });
  assert.deepEqual(await mailAbout(staff, enquiry), [`Enquiry from ${company.name}`]);
  assert.deepEqual(await ids(staff, '/inbox?type=enquiry'), [enquiry.id]);
  assert.equal((await contact.get('/inbox/counts')).types.enquiry, 1);
  assert.match(String(await contact.get('/inbox/export.csv')), /Enquiry,,Ten more rooms from March\?,,,/);
  for (const outsider of [resident, (await addCrew()).contact])
    await refused(outsider.send('GET', `/cases/${enquiry.id}`), 404, 'not_found');

  for (const event of [{ comment: 'We have eight' }, { to: 'resolved', from: 'new' }]) {
    await say(staff, enquiry, event);
    clock.advance(2 * MINUTE);
    await server.sweep();
  }
  assert.deepEqual(await mailAbout(contact, enquiry), [
    'Your enquiry has an answer',
    'Your enquiry is closed',
  ]);
});

test('a report about shared areas has no room, and takes its reporter’s company', async () => {
  const {
    resident,
    contact,
    company,
    room: { propertyId },
  } = await addCrew();
  const stranger = await addCrew();
  const shared = { roomId: null, propertyId, location: 'Laundry' };
  for (const outsider of [stranger.resident, stranger.contact])
    await refused(
      outsider.send('POST', '/service-requests', { propertyId, type: 'repair' }),
      404,
      'not_found',
    );
  await refused(staff.send('POST', '/service-requests', { type: 'repair' }), 400, 'invalid_input');

  const reports = [];
  for (const [who, companyId] of [
    [resident, company.id],
    [contact, company.id],
    [staff, null],
  ]) {
    reports.unshift(await addDefect(who, shared));
    assertHas(reports[0], { roomId: null, roomLabel: null, propertyId, companyId });
  }
  const [, byContact, byResident] = reports.map(({ id }) => id);
  await server.addRoom({ company: stranger.company, propertyId });
  assert.deepEqual(await ids(contact, `/inbox?propertyId=${propertyId}`), [byContact, byResident]);
  assert.deepEqual(await ids(resident, '/reports'), [byResident]);
  assert.deepEqual(await ids(stranger.contact, '/inbox'), []);
  assert.deepEqual(
    (await look(staff, reports[0])).earlier.map(({ id }) => id),
    [byContact, byResident],
  );
});

test('only a resident’s fresh, urgent request for keys is a live lock-out, and only that escalates', async () => {
  const { resident, contact, room } = await addCrew({ name: 'Ana Pop' });
  const late = await lockOut(resident, { writtenAt: ago(2 * DAY) });
  assertHas(late, { lockOut: true, urgent: false });
  assert.deepEqual(await mailAbout(staff, late), []);

  const switched = await addRequest(resident, { type: 'keys' });
  const others = [
    await addRequest(resident, { urgent: true }),
    await lockOut(contact, { roomId: room.id }),
    await staff.put(`/cases/${switched.id}/urgent`, { urgent: true }),
  ];
  for (const other of others) assertHas(other, { lockOut: false, urgent: true });
  const taken = await lockOut(resident);
  await server.sweep();
  const neglected = await lockOut(resident);
  await say(colleague, taken, { comment: 'There in five minutes' });
  assert.deepEqual(await ids(staff, '/lock-outs'), [neglected.id, taken.id]);
  const takeOver = { assigneeId: staff.id, base: { assigneeId: null } };
  await refused(staff.send('PUT', `/cases/${taken.id}/assignee`, takeOver), 409, 'changed_meanwhile');

  for (const minutes of [0, 8, 3, 20]) {
    clock.advance(minutes * MINUTE);
    await server.sweep();
    if (minutes === 8) assertHas(await look(resident, neglected), { escalatedAt: null });
  }
  assert.deepEqual(
    (await mailAbout(staff, neglected)).map((subject) => subject.split(' of ')[0]),
    ['Urgent: Ana Pop is locked out', 'Urgent: Ana Pop is still locked out'],
  );
  assert.ok((await mailbox.take(resident.email, /Nobody has taken/)).text.includes(`now: ${DUTY_PHONE}`));
  for (const calm of [late, taken, ...others]) assertHas(await look(staff, calm), { escalatedAt: null });

  const gotIn = { to: 'cancelled', reason: 'got_in' };
  await refused(resident.send('POST', `/cases/${switched.id}/events`, gotIn), 403, 'forbidden');
  await say(resident, neglected, gotIn);
  assertHas((await resident.get('/lock-outs')).items[0], { id: neglected.id, reason: 'got_in' });
  clock.advance(DAY);
  assert.deepEqual(await ids(resident, '/lock-outs'), [taken.id, late.id]);
  assert.deepEqual(await ids(staff, '/lock-outs'), [taken.id]);
});

test('search takes "room", punctuation and comments, puts the named room first, and the counts follow', async () => {
  const company = await server.addCompany();
  const contact = await server.addContact(company);
  const { id: propertyId } = await server.addProperty({ name: 'Møllehuset' });
  const found = {};
  for (const label of ['1', '101', '12']) {
    const room = await server.addRoom({ company, propertyId, label, doorCode: '7788' });
    found[label] = (
      await addDefect(contact, { roomId: room.id, text: label === '12' ? 'Cold shower' : 'Stiff door' })
    ).id;
  }
  await say(staff, { id: found[101] }, { to: 'resolved', comment: 'Oiled the hinge. Use 7788' });

  for (const isIndexed of [false, true]) {
    if (isIndexed) await server.sweep();
    for (const [q, labels] of Object.entries({
      'room 101': [101],
      'shower,': [12],
      '“shower”': [12],
      'door hinge': [101],
      'Møllehuset 1': [1, 101, 12],
      7788: [],
    }))
      assert.deepEqual(
        await search(contact, q),
        labels.map((label) => found[label]),
        q,
      );
  }
  assert.deepEqual(await search(contact.reading('de'), 'Zimmer 101'), [found[101]]);
  assert.deepEqual(await search(staff, '7788'), [found[101]]);

  const { next } = await contact.get('/inbox?q=1&limit=1');
  assert.deepEqual(await ids(contact, `/inbox?q=1&after=${next}`), [found[101], found[12]]);
  assertHas(await contact.get('/inbox/counts?q=stiff'), { open: 1, closed: 1, unread: 1 });
  assert.deepEqual(await ids(contact, `/inbox?ids=${found[1]},${found[101]}`), [found[101], found[1]]);
});
