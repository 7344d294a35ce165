import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { pictureName } from '../../../src/media/store.js';
import { refused } from '../../support/client.js';
import { addLeavingCrew } from '../../support/moveOuts.js';
import { readPdf } from '../../support/pdf.js';
import { picture } from '../../support/pictures.js';
import { startServer } from '../../support/server.js';

const server = await startServer({ at: '2027-03-10T09:00:00Z' });
const { staff } = server;
after(server.stop);

const reportFor = async (reader, { path }) => readPdf(await reader.get(`${path}/report.pdf`));

function assertInOrder(text, parts) {
  let position = 0;
  for (const part of parts) {
    position = text.indexOf(part, position);
    assert.ok(position >= 0, `"${part}" is missing or out of order in: ${text}`);
  }
}

test('the report tells every round, with who decided what, and prints Polish, Romanian and Danish names', async () => {
  const crew = await addLeavingCrew(server, { name: 'Łukasz Żółć' });
  const { resident, items, path, answer, submit } = crew;
  const [oven] = items;
  const contact = await server.addContact(crew.company, { name: 'Ștefan Țăranu' });
  const inspector = await server.addStaff({ name: 'Søren Kjærgård' });

  await answer(oven, {
    condition: 'damaged',
    comment: 'Stain on the door',
    photoKeys: [await resident.upload()],
  });
  await submit();
  await contact.post(`${path}/return`, { round: 1, note: 'Oven not cleaned', flaggedItemIds: [oven.id] });
  await answer(oven, { dispute: 'It was there before', photoKeys: [await resident.upload()] });
  await answer(oven, { round: 1, condition: 'missing', comment: 'From my other phone' });
  await submit();
  await contact.post(`${path}/approve`, { round: 2 });
  await inspector.post(`${path}/inspections`, {
    comment: 'Clean now',
    photoKeys: [await inspector.upload()],
  });

  const { text, pictures } = await reportFor(resident, crew);
  assertInOrder(text, [
    'Move-out report',
    'Resident Łukasz Żółć',
    '10 Mar 2027 – 10 Mar 2027 Status Approved',
    'Søren Kjærgård',
    'Clean now',
    '10 Mar 2027 – 15 Mar 2027',
    'Returned Ștefan Țăranu · 10 Mar 2027, 10:0',
    'Note Oven not cleaned Flagged items Oven',
    'Approved Ștefan Țăranu',
    'Oven Reference photo 10 Mar 2027',
    'Round 1 Damaged · Stain on the door',
    'Late note on round 1 Missing · From my other phone',
    'Round 2 OK',
    'Disagrees It was there before',
    'Sink',
    'Round 2 Unchanged',
  ]);
  assert.equal(pictures.length, items.length + 3);
});

test("the report is a download in the reader's language, for the stay's own people only", async () => {
  const crew = await addLeavingCrew(server, { language: 'pl' });
  const strangers = await server.addCrew();
  const address = `${crew.path}/report.pdf`;

  const { headers, body } = await crew.resident.send('GET', address);
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.match(headers.get('content-disposition'), /filename="protokol-wyprowadzki-[\w-]+\.pdf"/);
  assertInOrder(readPdf(body).text, ['Protokół wyprowadzki', 'Nie rozpoczęto', 'Zdjęcie wzorcowe']);
  assertInOrder((await reportFor(crew.contact, crew)).text, ['Move-out report', 'Not started']);
  await refused(strangers.resident.send('GET', address), 404, 'not_found');
  await refused(strangers.contact.send('GET', address), 404, 'not_found');
});

test('a later retake or a retired item changes no picture in the report', async () => {
  const crew = await addLeavingCrew(server);
  await crew.submit();
  const before = await reportFor(staff, crew);

  const referencePhotoKey = await staff.upload(await picture({ colour: '#c00' }));
  await staff.patch(`/checklist-items/${crew.items[0].id}`, { referencePhotoKey });
  await staff.post(`/checklist-items/${crew.items[1].id}/retire`);

  assert.deepEqual((await reportFor(staff, crew)).pictures, before.pictures);
});

test('odd text stays text, and a lost file or an empty checklist still gives a report', async () => {
  const crew = await addLeavingCrew(server, { labels: ['Oven'] });
  const comment = `) Tj (%{name} <b>\\ ${'x'.repeat(900)} 😀`;
  await crew.answer(crew.items[0], { condition: 'damaged', comment });
  await server.runtime.store.remove(pictureName(crew.items[0].referencePhotoKey));

  assertInOrder((await reportFor(staff, crew)).text, [
    'file is missing',
    'Not submitted',
    ') Tj (%{name} <b>\\',
  ]);
  const empty = await addLeavingCrew(server, { labels: [] });
  assertInOrder((await reportFor(staff, empty)).text, ['Items answered 0 of 0']);
});

test('eighty detailed photos make a report that is small enough to mail', async () => {
  const crew = await addLeavingCrew(server, {
    labels: Array.from({ length: 16 }, (_, index) => `Item ${index}`),
  });
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const detailed = await sharp({ create: { width: 640, height: 480, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  for (const item of crew.items) {
    await crew.answer(item, {
      photoKeys: await Promise.all([1, 2, 3, 4, 5].map(() => crew.resident.upload(detailed))),
    });
  }

  const report = await staff.get(`${crew.path}/report.pdf`);
  assert.equal(readPdf(report).pictures.length, 96);
  assert.ok(report.length < 5_000_000, `${report.length} bytes`);
});
