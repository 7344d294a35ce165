import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { becomes } from '../backend/tests/support/waiting.js';
import { startApp } from './support/app.js';
import { LAPTOP } from './support/browser.js';
import { button } from './support/finding.js';
import { assertAccessible } from './support/looking.js';
import { drawSignature } from './support/signing.js';

const app = await startApp();
const { staff } = app;
after(app.stop);

const RULES = { title: 'House rules', language: 'en', bodyMarkdown: 'Quiet after **22:00**.\n\n'.repeat(40) };
const sees = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

test('acceptance check 3: a document signed with a finger shows as signed, for the right version', async () => {
  const { resident, room } = await app.addCrew();
  const { id } = await staff.post('/documents', { propertyId: room.propertyId, ...RULES });
  await staff.post(`/documents/${id}/versions`, RULES);
  const page = await app.open(resident, '/documents');
  await button(page, /House rules.*Not signed/).click();

  await drawSignature(page, 5);
  await button(page, 'Sign').click();
  await sees(page, 'Write your whole signature in the box.');
  await button(page, 'Clear').click();
  await assertAccessible(page);

  const pad = page.getByRole('img', { name: 'Signature box' });
  const place = await pad.boundingBox();
  await drawSignature(page);
  assert.deepEqual(await pad.boundingBox(), place, 'the page scrolled under the finger');
  await button(page, 'Sign').click();
  await button(page, 'Download signed copy').waitFor();
  await becomes(() => pad.count(), 0);
  await button(page, 'Back').click();
  await button(page, /House rules.*Signed/).waitFor();

  const { items } = await staff.get(`/signatures?documentId=${id}`);
  assert.deepEqual(
    items.map(({ userId, documentVersion }) => [userId, documentVersion]),
    [[resident.id, 2]],
  );
  const [{ min, mean }] = (await sharp(await staff.get(`/media/${items[0].imageKey}`)).stats()).channels;
  assert.ok(min < 60 && mean > 230, 'the picture is dark ink on white');
});

test('staff publish a text whose HTML and pictures stay harmless, and it is read and signed offline', async () => {
  const { resident, room } = await app.addCrew({ name: 'Ewa Nowak' });
  const desk = await app.open(staff, `/admin/documents?propertyId=${room.propertyId}`, LAPTOP);
  await button(desk, 'New document').click();
  await desk.getByRole('textbox', { name: 'Title' }).fill('Contract');
  await desk
    .getByRole('textbox', { name: 'Text' })
    .fill(
      '# Rent\n\n<script>throw 1</script>\n\n![Plan](https://example.invalid/plan.png) [Here](javascript:alert(1))',
    );
  await button(desk, 'Preview').click();
  await desk.getByRole('heading', { name: 'Rent' }).waitFor();
  await button(desk, 'Publish').click();
  await button(desk, /^Contract/).click();
  await button(desk, 'Not signed 1').waitFor();

  const phone = await app.open(resident, '/documents');
  await button(phone, /^Contract/).waitFor();
  await phone.context().setOffline(true);
  await button(phone, /^Contract/).click();
  await sees(phone, '<script>throw 1</script>');
  await becomes(() => phone.getByRole('link').allTextContents(), ['Plan']);
  await drawSignature(phone);
  await button(phone, 'Sign').click();
  await sees(phone, 'Waiting to send');
  await phone.context().setOffline(false);

  await button(desk, 'Signed 1').click();
  const [copy] = await Promise.all([
    desk.waitForEvent('download'),
    button(desk, 'PDF signed by Ewa Nowak').click(),
  ]);
  assert.equal(copy.suggestedFilename(), 'Contract - Ewa Nowak.pdf');
  await assertAccessible(desk);
});
