import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import { refused } from '../../support/client.js';
import { startMailbox } from '../../support/mailbox.js';
import { addLeavingCrew } from '../../support/moveOuts.js';
import { readPdf } from '../../support/pdf.js';
import { startServer } from '../../support/server.js';

const mailbox = await startMailbox();
const server = await startServer({ at: '2027-05-03T10:00:00Z', environment: { SMTP_URL: mailbox.url } });
const { staff, day } = server;
after(async () => {
  await server.stop();
  await mailbox.stop();
});

const firstPage = async ({ contact, path }) => readPdf(await contact.get(`${path}/report.pdf`)).pages[0];
const pendingFindings = async (resident) =>
  (await resident.get('/home')).pending.filter(({ type }) => type === 'findings').map(({ count }) => count);

async function findBurn({ path, items }) {
  const burn = { itemId: items[2].id, condition: 'damaged', comment: 'Mattress burnt' };
  const inspection = { findings: [{ ...burn, photoKeys: [await staff.upload()] }] };
  return (await staff.post(`${path}/inspections`, inspection)).findings[0];
}

async function approvedCrew() {
  const crew = await addLeavingCrew(server);
  await crew.submit();
  await crew.contact.post(`${crew.path}/approve`, { round: 1 });
  return crew;
}

test('damage found weeks after approval reaches Home, the mail and page 1, and each side responds', async () => {
  const crew = await approvedCrew();
  const { resident, contact, path } = crew;
  server.clock.advance(20 * DAY);
  const finding = await findBurn(crew);

  for (const reader of [resident, contact]) {
    assert.match((await mailbox.take(reader.email, /Damage found/)).text, new RegExp(path));
    await reader.get(`/media/${finding.photoKeys[0]}`);
  }
  assert.deepEqual(await pendingFindings(resident), [1]);

  const responses = `${path}/findings/${finding.id}/responses`;
  await contact.post(responses, { agrees: true });
  assert.deepEqual(await pendingFindings(resident), [1]);
  const { status, stay } = await resident.post(responses, { agrees: false, comment: 'I do not smoke' });

  assert.deepEqual([status, stay.status, await pendingFindings(resident)], ['approved', 'closed', []]);
  assert.ok((await staff.get('/updates')).items.some(({ text }) => text === 'moveOut.notices.disputed'));
  assert.match(
    await firstPage(crew),
    /Approved · Damage found.*Bed Damaged · Mattress burnt.*The resident disagrees · The company agrees/,
  );
});

test('damage has its own state and filter in the inbox, also on a stay whose move-out nobody began', async () => {
  const [approved, running, closed] = [
    await approvedCrew(),
    await addLeavingCrew(server),
    await addLeavingCrew(server),
  ];
  await staff.post(`/stays/${closed.resident.stayId}/close`, { reason: 'Left without notice' });

  for (const crew of [approved, running, closed]) {
    const { contact, resident } = crew;
    assert.deepEqual((await contact.get('/inbox?damageFound=true')).items, []);
    await findBurn(crew);
    const { items } = await contact.get('/inbox?damageFound=true');
    assert.deepEqual(
      items.map((row) => [row.stayId, row.findingCount, row.unread]),
      [[resident.stayId, 1, true]],
    );
    assert.equal((await contact.get('/inbox/counts')).damageFound, 1);
    assert.match(String(await contact.get('/inbox/export.csv')), /Damage found/);
    assert.ok((await resident.get('/updates')).items.some(({ params }) => params.about === 'damage_found'));
  }
});

test('the mail about an approval says so when damage was found before it', async () => {
  const crew = await addLeavingCrew(server);
  await crew.submit();
  await findBurn(crew);
  await crew.contact.post(`${crew.path}/approve`, { round: 1 });
  server.clock.advance(DAY);
  await server.sweep();
  await mailbox.take(crew.resident.email, /approved, but damage was found/);
});

test('a withdrawn finding stops counting, stays in the report, and still takes a response on its way', async () => {
  const crew = await approvedCrew();
  const { resident, path } = crew;
  const { id } = await findBurn(crew);
  await refused(staff.send('POST', `${path}/findings/${id}/withdraw`, { reason: ' ' }), 400, 'invalid_input');
  await staff.post(`${path}/findings/${id}/withdraw`, { reason: 'Wrong room' });

  await mailbox.take(resident.email, /withdrawn/);
  assert.deepEqual(await pendingFindings(resident), []);
  assert.equal((await resident.get('/home')).stays[0].moveOut.findingCount, 0);
  await resident.post(`${path}/findings/${id}/responses`, { agrees: false, comment: 'Not mine' });
  const { text } = readPdf(await resident.get(`${path}/report.pdf`));
  assert.match(text, /Mattress burnt.*Not mine.*Wrong room/);
  assert.doesNotMatch(text, /Damage found/);

  const other = await addLeavingCrew(server);
  await refused(
    other.resident.send('POST', `${other.path}/findings/${id}/responses`, { agrees: true }),
    404,
    'not_found',
  );
});

test('only an inspection that went through the items says that it found nothing', async () => {
  const crew = await approvedCrew();
  const inspections = `${crew.path}/inspections`;
  await refused(staff.send('POST', inspections, {}), 400, 'invalid_input');
  await staff.post(inspections, { comment: 'Mattress burnt' });
  const page = await firstPage(crew);
  assert.deepEqual([page.includes('Mattress burnt'), page.includes('No damage found')], [true, false]);

  await staff.post(inspections, { findings: [] });
  assert.match(await firstPage(crew), /No damage found/);
});

test('a finding asks for a new reference photo, and becomes a defect of the stay’s company', async () => {
  const crew = await approvedCrew();
  const { room, contact, path } = crew;
  const { itemId, photoKeys } = await findBurn(crew);
  await staff.patch(`/rooms/${room.id}`, { contractCompanyId: null });

  const defect = await staff.post(`${path}/defects`, { itemId, text: 'New mattress' });

  assert.deepEqual((await contact.get(`/defects/${defect.id}`)).photoKeys, photoKeys);
  const { items } = await staff.get(`/rooms/${room.id}/checklist`);
  assert.deepEqual(
    items.map((item) => item.needsRetake),
    [false, false, true],
  );
});

test('approving several takes the clean and departed, and names each that is left out', async () => {
  const { company, contact } = await server.addCrew();
  const gone = server.clock.now().toISOString();
  async function submitted(name, leavesAt = gone) {
    const room = await server.addRoom({ company });
    const item = await staff.post(`/rooms/${room.id}/checklist-items`, { area: 'Room', label: 'Bed' });
    const resident = await server.addResident(room, { name, start: day(0), end: day(2) });
    const path = `/stays/${resident.stayId}/move-out`;
    await resident.put(`${path}/answers/${item.id}`, { condition: 'ok' });
    const { stayId, round, revision } = await resident.post(`${path}/submit`, { leavesAt });
    return { path, item, seen: { stayId, round, revision } };
  }
  const crew = [];
  for (const name of ['Ana', 'Bo', 'Cy', 'Dan', 'Eli', 'Fay']) crew.push(await submitted(name));
  crew.push(await submitted('Gus', day(0)));
  const [, returned, damaged, inspected, approved, extended] = crew;
  await contact.post(`${returned.path}/return`, { round: 1, note: 'Keys are missing' });
  await staff.post(`${damaged.path}/inspections`, {
    findings: [{ itemId: damaged.item.id, condition: 'damaged' }],
  });
  await staff.post(`${inspected.path}/inspections`, { comment: 'Smells of smoke' });
  await contact.post(`${approved.path}/approve`, { round: 1 });
  await contact.patch(`/stays/${extended.seen.stayId}`, { end: day(4) });

  const offered = (await contact.get('/move-out-approvals')).items.map(({ stay }) => stay.userName);
  const waiting = (await contact.get('/inbox?needsDecision=true&stillThere=true')).items;
  assert.deepEqual(offered, ['Ana', 'Dan']);
  assert.deepEqual(
    waiting.map((row) => [row.reporterName, row.leavesAt]),
    [
      ['Fay', day(4)],
      ['Gus', day(0)],
    ],
  );

  const request = { clientId: 'friday', items: crew.map(({ seen }) => seen) };
  const reply = await contact.post('/move-out-approvals', request);

  assert.deepEqual(
    reply.items.map(({ userName, outcome }) => `${userName} ${outcome}`),
    [
      'Ana approved',
      'Bo changed',
      'Cy not_clean',
      'Dan changed',
      'Eli already_approved',
      'Fay not_left',
      'Gus not_left',
    ],
  );
  assert.deepEqual(await contact.post('/move-out-approvals', request), reply);
  const closed = await Promise.all(
    crew.map(async ({ path }) => Boolean((await contact.get(path)).stay.closedAt)),
  );
  assert.deepEqual(closed, [true, false, false, false, true, false, false]);
  const byStaff = await staff.post('/move-out-approvals', { items: [{ ...inspected.seen, revision: null }] });
  assert.equal(byStaff.items[0].outcome, 'forbidden');
});
