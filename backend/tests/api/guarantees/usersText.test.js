import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import Papa from 'papaparse';
import { startMailbox } from '../../support/mailbox.js';
import { addLeavingCrew } from '../../support/moveOuts.js';
import { readPdf } from '../../support/pdf.js';
import { startServer } from '../../support/server.js';

const mailbox = await startMailbox();
const server = await startServer({ environment: { SMTP_URL: mailbox.url } });
after(() => server.stop().finally(mailbox.stop));
const { staff, day } = server;

test('in mail, a name adds no header or recipient, and markup and placeholders stay as typed', async () => {
  const name = 'Ana", <eve@example.com>\r\nBcc: eve@example.com <b>%{phone}</b>';
  const { id: propertyId } = await server.addProperty({ name });
  const { id: roomId } = await server.addRoom({ propertyId });
  await staff.post('/invites', {
    name,
    email: 'ana@example.com',
    language: 'en',
    roomId,
    start: day(1),
    end: day(5),
  });

  const { headers, text } = await mailbox.take('ana@example.com');
  const onOneLine = name.replace('\r\n', ' ');
  assert.deepEqual(headers.get('to').value, [{ address: 'ana@example.com', name: onOneLine }]);
  assert.deepEqual([headers.get('bcc'), headers.get('content-type').value], [undefined, 'text/plain']);
  assert.ok(text.includes(onOneLine));
});

test('in every CSV export, a formula is text and a separator starts no cell', async () => {
  for (const start of '=+-@') {
    const name = `${start}SUM(1,2);"x"`;
    const { id: propertyId } = await server.addProperty({ name });
    const room = await server.addRoom({ propertyId });
    await server.addResident(room, { name, start: day(1) });
    await staff.post('/service-requests', { roomId: room.id, type: 'repair', note: `${name}\n${name}` });
    await staff.post('/time-entries', { propertyId });
  }
  const exports = Object.keys((await staff.get('/openapi.json')).paths).filter((path) =>
    path.endsWith('.csv'),
  );
  assert.ok(exports.length > 0);
  for (const path of exports) {
    const { data } = Papa.parse(String(await staff.get(path)), { delimiter: ',', skipEmptyLines: true });
    assert.ok(
      data.every((row) => row.length === data[0].length),
      path,
    );
    assert.ok(data.flat().includes(`'=SUM(1,2);"x"`), path);
    assert.deepEqual(
      data.flat().filter((cell) => /^[=+\-@]/.test(cell)),
      [],
      path,
    );
  }
});

test('in a PDF, its own syntax prints as typed, and a name breaks no download header', async () => {
  const comment = ') Tj /JavaScript (app.alert) endstream %{name} łș';
  const { room, items, path, answer, contact } = await addLeavingCrew(server, { labels: ['Oven'] });
  await staff.patch(`/rooms/${room.id}`, { label: '1"; filename="ł.exe' });
  await answer(items[0], { condition: 'damaged', comment });

  const { headers, body } = await contact.send('GET', `${path}/report.pdf`);
  assert.ok(readPdf(body).text.includes(comment));
  assert.ok(!body.includes('/JavaScript'));
  assert.match(headers.get('content-disposition'), /^attachment; filename="[\w.-]+\.pdf"$/);
});

test('a PDF spells what its font cannot draw, and says so', async () => {
  const { items, path, answer, contact } = await addLeavingCrew(server, { labels: ['Oven'] });
  const printed = async (comment) => {
    await answer(items[0], { condition: 'damaged', comment });
    return readPdf(await contact.get(`${path}/report.pdf`)).text;
  };

  const plain = await printed('Духовка\tφούρνος');
  assert.match(plain, /Духовка φούρνος/);
  assert.doesNotMatch(plain, /brackets/);
  assert.match(await printed('烤箱 is hot ⚠️'), /\[KaoXiang\] is hot \[:warning:\].*square brackets/);
});
