import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from '../../support/client.js';
import { readPdf } from '../../support/pdf.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
const { staff } = server;
after(server.stop);

const textIn = (language, title = `Rules ${language}`) => ({ language, title, bodyMarkdown: `# ${title}` });
const publish = (room, fields) =>
  staff.post('/documents', { propertyId: room.propertyId, ...textIn('da'), ...fields });
const signing = async (resident, { id, version }, fields) => ({
  documentId: id,
  documentVersion: version,
  imageKey: await resident.upload(),
  pointCount: 10,
  ...fields,
});
const shownTo = async (resident) =>
  (await resident.get('/documents')).items.map(({ version, language, status }) => [
    version,
    language,
    status,
  ]);

test('a reader gets their language, else English, else the original', async () => {
  const { resident, room } = await server.addCrew({ language: 'pl' });
  const { id } = await publish(room);
  assert.deepEqual(await shownTo(resident), [[1, 'da', 'pending']]);
  await staff.post(`/documents/${id}/translations`, { version: 1, ...textIn('en') });
  assert.deepEqual(await shownTo(resident), [[1, 'en', 'pending']]);
  await staff.post(`/documents/${id}/translations`, { version: 1, ...textIn('pl') });
  assert.deepEqual(await shownTo(resident), [[1, 'pl', 'pending']]);
});

test('a published text cannot be replaced', async () => {
  const { id } = await publish(await server.addRoom());
  const rewrite = staff.send('POST', `/documents/${id}/translations`, {
    version: 1,
    ...textIn('da', 'Other'),
  });
  assert.deepEqual((await refused(rewrite, 400, 'invalid_input')).fields, { language: { code: 'taken' } });
  assert.equal((await staff.get(`/documents/${id}`)).title, 'Rules da');
});

test('a signature binds to its version and language, and a new version is pending again', async () => {
  const { resident, room } = await server.addCrew({ language: 'ro' });
  const document = await publish(room, { translations: [textIn('ro')] });

  const signature = await resident.post('/signatures', await signing(resident, document));
  assert.deepEqual([signature.documentVersion, signature.language], [1, 'ro']);
  assert.deepEqual(await shownTo(resident), [[1, 'ro', 'signed']]);
  assert.equal((await resident.post('/signatures', await signing(resident, document))).id, signature.id);

  await staff.post(`/documents/${document.id}/versions`, textIn('en'));
  assert.deepEqual(await shownTo(resident), [[2, 'en', 'pending']]);
});

test('a signature that waited while its version was replaced is stored for that version', async () => {
  const { resident, room } = await server.addCrew();
  const document = await publish(room);
  const queued = await signing(resident, document, { signedAt: server.clock.now().toISOString() });
  server.clock.advance(60_000);
  await staff.post(`/documents/${document.id}/versions`, textIn('en'));

  const signature = await resident.post('/signatures', queued);
  assert.deepEqual([signature.documentVersion, signature.signedAt], [1, queued.signedAt]);
  assert.deepEqual(await shownTo(resident), [[2, 'en', 'pending']]);
});

test('a stroke of fewer than 10 points, a future version and another property’s document are refused', async () => {
  const { resident, room } = await server.addCrew();
  const document = await publish(room);
  const sign = async (target, fields) =>
    resident.send('POST', '/signatures', await signing(resident, target, fields));

  const { fields } = await refused(sign(document, { pointCount: 9 }), 400, 'invalid_input');
  assert.deepEqual(fields, { pointCount: { code: 'empty_signature' } });
  await refused(sign({ ...document, version: 2 }), 404, 'not_found');
  await refused(sign(await publish(await server.addRoom())), 404, 'not_found');
});

test('a signature’s picture is for its owner and staff', async () => {
  const { resident, contact, room } = await server.addCrew();
  const { imageKey } = await resident.post('/signatures', await signing(resident, await publish(room)));
  const statuses = [resident, staff, contact].map(
    async (who) => (await who.send('GET', `/media/${imageKey}`)).status,
  );
  assert.deepEqual(await Promise.all(statuses), [200, 200, 404]);
});

test('staff see who has signed the current version and who has not', async () => {
  const { resident: ewa, room } = await server.addCrew({ name: 'Ewa' });
  const neighbouring = () => server.addRoom({ propertyId: room.propertyId });
  await server.addResident(await neighbouring(), { name: 'Adam', start: server.day(5), end: server.day(9) });
  await server.addCrew({ name: 'Elsewhere' });
  const document = await publish(room, { language: 'pl', translations: [textIn('da')] });
  async function standing() {
    const { signedCount, unsignedCount, texts } = await staff.get(`/documents/${document.id}/overview`);
    const first = await staff.get(`/documents/${document.id}/unsigned?limit=1`);
    const rest = first.next
      ? (await staff.get(`/documents/${document.id}/unsigned?after=${first.next}`)).items
      : [];
    return [
      texts.map(({ language }) => language),
      signedCount,
      unsignedCount,
      [...first.items, ...rest].map(({ name }) => name),
    ];
  }

  await ewa.post('/signatures', await signing(ewa, document));
  assert.deepEqual(await standing(), [['pl', 'da'], 1, 1, ['Adam']]);
  await staff.post(`/documents/${document.id}/versions`, textIn('en'));
  assert.deepEqual(await standing(), [['en'], 0, 2, ['Adam', 'Ewa']]);
  await refused(ewa.send('GET', `/documents/${document.id}/unsigned`), 404, 'not_found');
});

test('an archived document awaits nobody, stays with those who signed it, and returns with a new version', async () => {
  const { resident: signer, room } = await server.addCrew();
  const neighbour = await server.addResident(await server.addRoom({ propertyId: room.propertyId }));
  const document = await publish(room);
  await signer.post('/signatures', await signing(signer, document));

  await staff.post(`/documents/${document.id}/archive`);
  assert.deepEqual([await shownTo(signer), await shownTo(neighbour)], [[[1, 'da', 'signed']], []]);
  assert.equal((await staff.get(`/documents/${document.id}/overview`)).unsignedCount, 0);
  await staff.post(`/documents/${document.id}/versions`, textIn('da'));
  assert.deepEqual(await shownTo(neighbour), [[2, 'da', 'pending']]);
});

test('the signed copy holds the text that was signed, and is for the signer and staff', async () => {
  const { resident, contact, room } = await server.addCrew({ name: 'Łukasz Ștefan' });
  const neighbour = await server.addResident(await server.addRoom({ propertyId: room.propertyId }));
  const bodyMarkdown =
    '## Fees\n\n3. **Pay** [here](https://example.com/pay)\n4. <b>Sort</b> waste\n\n| Key | 500 |\n|-|-|';
  const document = await publish(room, { language: 'en', title: 'Contract', bodyMarkdown });
  const { id } = await resident.post('/signatures', await signing(resident, document));
  await staff.post(`/documents/${document.id}/versions`, textIn('en', 'Replaced'));

  const { text, pictures } = readPdf(await resident.get(`/signatures/${id}/copy.pdf`));
  assert.match(
    text,
    /^Contract .* Version 1 Fees 3\. +Pay here \(https:\/\/example.com\/pay\) 4\. +<b>Sort<\/b> waste Key +\| +500 Signature/,
  );
  assert.match(text, /Signed by Łukasz Ștefan/);
  assert.equal(pictures.length, 1);
  assert.equal((await staff.send('GET', `/signatures/${id}/copy.pdf`)).status, 200);
  for (const other of [neighbour, contact])
    await refused(other.send('GET', `/signatures/${id}/copy.pdf`), 404, 'not_found');
});

test('neither a version nor a translation that was begun on a replaced version is published', async () => {
  const { id } = await publish(await server.addRoom());
  await staff.post(`/documents/${id}/versions`, { replaces: 1, ...textIn('da', 'Theirs') });
  for (const [part, stale] of [
    ['versions', { replaces: 1, ...textIn('da', 'Mine') }],
    ['translations', { version: 1, ...textIn('pl') }],
  ]) {
    const { details } = await refused(
      staff.send('POST', `/documents/${id}/${part}`, stale),
      409,
      'version_replaced',
    );
    assert.deepEqual(details, { version: 2 });
  }
  assert.deepEqual((await staff.get(`/documents/${id}/overview`)).texts, [textIn('da', 'Theirs')]);
});

test('archiving a document withdraws the request to sign it', async () => {
  const { resident, room } = await server.addCrew();
  const [kept, archived] = [await publish(room), await publish(room)];
  await staff.post(`/documents/${archived.id}/archive`);
  const links = (await resident.get('/updates')).items.map(({ link }) => link);
  assert.deepEqual(
    links.filter((link) => link.startsWith('/documents')),
    [`/documents/${kept.id}`],
  );
});
