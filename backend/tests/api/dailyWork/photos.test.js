import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY } from '@tenant-housing/common/rules/dates';
import sharp from 'sharp';
import { refused } from '../../support/client.js';
import { picture } from '../../support/pictures.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
const { staff } = server;
after(server.stop);

const upload = (file) => staff.send('POST', '/media', { file });
const storedAs = async (file, query = '') => staff.get(`/media/${await staff.upload(file)}${query}`);
const sizeOf = async (bytes) =>
  sharp(bytes)
    .metadata()
    .then(({ width, height }) => [width, height]);

test('a portrait photo from a camera is stored upright at 1200×1600, without its location or make', async () => {
  const camera = await sharp(await picture({ width: 4032, height: 3024 }))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Snapco' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 28/1 0/1' } })
    .toBuffer();
  assert.ok(camera.includes('Snapco'));

  const stored = await storedAs(camera);
  assert.deepEqual(await sizeOf(stored), [1200, 1600]);
  assert.equal((await sharp(stored).metadata()).exif, undefined);
  assert.deepEqual(await sizeOf(await storedAs(camera, '?size=thumb')), [240, 320]);
});

test('the app’s own JPEG is kept as it is, but not with a comment or a tail hidden in it', async () => {
  const bare = await picture({ width: 1600, height: 1200 });
  const comment = Buffer.concat([Buffer.from([0xff, 0xfe, 0, 8]), Buffer.from('55.47N')]);

  assert.ok(bare.equals(await storedAs(bare)));
  for (const parts of [
    [bare.subarray(0, 2), comment, bare.subarray(2)],
    [bare.subarray(0, -2), comment, bare.subarray(-2)],
    [bare, comment, bare],
  ]) {
    assert.ok(!(await storedAs(Buffer.concat(parts))).includes('55.47N'));
  }
});

test('a transparent PNG, as a signature may be, gets a white ground', async () => {
  const clear = await sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } })
    .png()
    .toBuffer();
  assert.deepEqual(
    [
      ...(
        await sharp(await storedAs(clear))
          .raw()
          .toBuffer()
      ).subarray(0, 3),
    ],
    [255, 255, 255],
  );
});

test('bytes decide, not names: HEIC, SVG, text, nothing and half a JPEG are refused', async () => {
  const whole = await picture({ width: 800, height: 600 });
  const files = [
    '\0\0\0\x18ftypheic\0\0\0\0mif1heic',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    'hello',
    '',
  ];
  for (const file of [...files.map((text) => Buffer.from(text)), whole.subarray(0, whole.length / 2)]) {
    await refused(upload(file), 400, 'bad_picture');
  }
  await refused(staff.send('POST', '/media'), 400, 'invalid_input');
});

test('a damaged JPEG is either refused, or can be shown as a thumbnail', async () => {
  // The same noise in every run, which sharp's own is not.
  const noise = createHash('shake128', { outputLength: 64 * 900 * 3 }).digest();
  const whole = await sharp(noise, { raw: { width: 64, height: 900, channels: 3 } })
    .jpeg()
    .toBuffer();
  const withByte = (at, byte) => Buffer.from(whole).fill(byte, at, at + 1);
  const huffmanTable = whole.indexOf(Buffer.from([0xff, 0xc4]));
  for (const file of [whole.subarray(0, -200), withByte(huffmanTable + 5, 200)])
    await refused(upload(file), 400, 'bad_picture');

  for (let at = 2; at < whole.length; at = Math.ceil(at * 1.3)) {
    const { status, body } = await upload(withByte(at, 0xff));
    if (status === 201) await staff.get(`/media/${body.key}?size=thumb`);
    else assert.match(body.error, /^(bad_picture|picture_too_large)$/);
  }
});

test('a photo is its uploader’s alone until it is attached, and only they can attach it', async () => {
  const { resident, contact, room } = await server.addCrew();
  const key = await resident.upload();
  const statuses = () =>
    Promise.all(
      [resident, contact, staff].map(async (who) => (await who.send('GET', `/media/${key}`)).status),
    );

  assert.deepEqual(await statuses(), [200, 404, 404]);
  await refused(
    contact.send('POST', '/defects', { roomId: room.id, text: 'Not mine', photoKeys: [key] }),
    400,
    'unknown_photo',
  );
  await server.addDefect(resident, { photoKeys: [key] });
  assert.deepEqual(await statuses(), [200, 200, 200]);
});

test('a photo uploaded weeks before its report is still there for it', async () => {
  const { resident } = await server.addCrew();
  const key = await resident.upload();
  server.clock.advance(60 * DAY);
  await server.sweep();

  await server.addDefect(resident, { photoKeys: [key] });
  assert.deepEqual(await sizeOf(await staff.get(`/media/${key}`)), [64, 48]);
});
