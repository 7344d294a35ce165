// The outbox's rules one by one, against a link that answers as each test says.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@tenant-housing/common/rules/dates';
import { heldBack, isUnsent, waitsFor } from '../../src/outbox/order.js';
import { AppError } from '../../src/utils/AppError.js';
import { localPhotoId } from '../../src/utils/localPhotos.js';
import { createDevice } from './device.mjs';

const fail = (code, facts) => {
  throw new AppError(code, facts);
};
const serverError = () => fail('unknown', { status: 500 });
const refusal = () => fail('invalid_input', { status: 400 });

/** `link.answer(request)` may throw, wait, or give a reply in place of the echo. */
function setUp(answer = () => {}) {
  const device = createDevice();
  const link = {
    answer,
    isUp: true,
    isOutageKnown: false,
    tries: [],
    stored: [],
    uploads: [],
    isStillDown: async () => link.isOutageKnown && !link.isUp,
    isReachable: async () => link.isUp,
    async send(request) {
      link.tries.push(device.now());
      if (!link.isUp) fail('offline');
      const reply = await link.answer(request);
      if (!reply) link.stored.push(request.data);
      return reply ?? { clientId: request.data.clientId };
    },
    async upload(photo) {
      if (!link.isUp) fail('offline');
      await link.answer({ url: '/media', data: { photo } });
      link.uploads.push(photo);
      return { clientId: localPhotoId(photo), key: `key-${localPhotoId(photo)}` };
    },
  };
  const outbox = device.open('anna', link);
  const unsent = (box = outbox) => box.entries.get().filter(isUnsent);
  return { device, link, outbox, unsent };
}

const answer = (itemId, comment) => ({ stayId: 'stay', itemId, comment });

test('a failing entry is tried after 5 s, 30 s, 2 min and then every 10 min, and needs attention after ten tries', async () => {
  const { device, link, outbox, unsent } = setUp(serverError);
  await outbox.add('message', { text: 'Hello' });
  await device.passTime(DAY);

  const waits = link.tries.slice(1).map((time, index) => time - link.tries[index]);
  assert.deepEqual(waits, [5000, 30_000, 2 * MINUTE, ...Array(6).fill(10 * MINUTE)]);
  assert.equal(unsent()[0].state, 'attention');
  await assert.rejects(outbox.edit(unsent()[0].clientId, { text: 'Hi' }), { code: 'not_editable' });

  link.answer = () => {};
  await outbox.retry();
  assert.deepEqual(unsent(), []);
});

test('a day without a connection uses up no attempts, and the timer alone finds the network again', async () => {
  const { device, link, outbox, unsent } = setUp();
  link.isUp = false;
  await outbox.add('message', { text: 'Hello' });
  await device.passTime(DAY);
  assert.equal(unsent()[0].attempts, 0);

  link.isUp = true;
  await device.passTime(MINUTE);
  assert.deepEqual(unsent(), []);
});

test('a server that sheds load is obeyed, and uses up no attempts', async () => {
  const { device, link, outbox, unsent } = setUp(() => fail('busy', { status: 503, retryAfter: MINUTE }));
  await outbox.add('message', { text: 'Hello' });
  await device.passTime(HOUR);
  assert.equal(link.tries.length, 61);
  assert.equal(unsent()[0].attempts, 0);
});

test('reconnecting cuts a long backoff short', async () => {
  const { device, link, outbox, unsent } = setUp(serverError);
  await outbox.add('message', { text: 'Hello' });
  await device.passTime(3 * MINUTE);
  link.answer = () => {};
  await outbox.hurry();
  assert.deepEqual(unsent(), []);
});

test('a success that does not echo the clientId is no receipt', async () => {
  const { device, outbox, unsent } = setUp(() => ({ message: 'Welcome to the hotel’s Wi-Fi' }));
  await outbox.add('message', { text: 'Hello' });
  await device.settle();
  assert.equal(unsent().length, 1);
});

test('a refused answer holds back its submit and nothing else, until it is edited', async () => {
  const { device, link, outbox, unsent } = setUp(
    ({ data }) => (data.comment === 'bad' && refusal()) || undefined,
  );
  const refused = await outbox.add('moveOutAnswer', answer('oven', 'bad'));
  await outbox.add('moveOutAnswer', answer('bed', 'fine'));
  await outbox.add('moveOutSubmit', { stayId: 'stay', comment: 'submit' });
  await outbox.add('message', { comment: 'unrelated' });
  await device.passTime(HOUR);
  assert.deepEqual(
    link.stored.map(({ comment }) => comment),
    ['fine', 'unrelated'],
  );
  assert.deepEqual(
    heldBack(unsent()).map(({ kind }) => kind),
    ['moveOutSubmit'],
  );

  await outbox.edit(refused.clientId, answer('oven', 'better'));
  await device.settle();
  assert.deepEqual(
    link.stored.slice(2).map(({ comment }) => comment),
    ['better', 'submit'],
  );
});

test('a new answer replaces one that never left, but not one that may have arrived or that a submit follows', async () => {
  const { device, link, outbox, unsent } = setUp();
  link.isUp = false;
  for (const comment of ['tried', 'replaced', 'submitted']) {
    await outbox.add('moveOutAnswer', answer('oven', comment));
    await device.settle();
  }
  await outbox.add('moveOutSubmit', { stayId: 'stay', comment: 'submit' });
  await outbox.add('moveOutAnswer', answer('oven', 'late'));
  assert.deepEqual(
    unsent().map(({ payload }) => payload.comment),
    ['tried', 'submitted', 'submit', 'late'],
  );
});

test('an urgent request does not wait for a photo that is on its way', async () => {
  const { link, outbox } = setUp(({ url }) => (url === '/media' ? new Promise(() => {}) : undefined));
  await outbox.add('defect', { photoKeys: ['local:slow'] });
  await outbox.add('request', { type: 'keys', urgent: true });
  await new Promise(setImmediate);
  assert.deepEqual(
    link.stored.map(({ type }) => type),
    ['keys'],
  );
});

test('a photo that was uploaded before a kill is not uploaded again', async () => {
  const { device, link, outbox } = setUp(({ data }) =>
    data.photo === 'local:b' ? serverError() : undefined,
  );
  await outbox.add('defect', { text: 'local:text', photoKeys: ['local:a', 'local:b'] });
  await device.settle();

  device.restart();
  link.answer = () => {};
  await device.open('anna', link).hurry();
  assert.deepEqual(link.uploads, ['local:a', 'local:b']);
  assert.deepEqual(
    link.stored.map(({ text, photoKeys }) => [text, photoKeys]),
    [['local:text', ['key-a', 'key-b']]],
  );
});

test('a full disk refuses a new entry, and still sends the old ones', async () => {
  const { device, link, outbox, unsent } = setUp();
  link.isUp = false;
  await outbox.add('message', { text: 'Old' });
  await device.settle();

  device.isDiskFull = true;
  await assert.rejects(outbox.add('message', { text: 'New' }), { code: 'storage_full' });
  link.isUp = true;
  await outbox.hurry();
  assert.deepEqual(
    link.stored.map(({ text }) => text),
    ['Old'],
  );
  assert.deepEqual(unsent(), []);
});

test('a 401 costs no attempt, and the entry goes after its own user signs in again', async () => {
  const { device, link, outbox, unsent } = setUp(() => fail('signed_out', { status: 401 }));
  await outbox.add('message', { text: 'Hello' });
  await device.passTime(DAY);
  assert.equal(unsent()[0].attempts, 0);

  link.answer = () => {};
  await device.open('bob', link).hurry();
  assert.equal(link.stored.length, 0);
  await device.open('anna', link).hurry();
  assert.equal(link.stored.length, 1);
});

test('a photo that the server has lost since its upload is uploaded again, once', async () => {
  const { device, link, outbox, unsent } = setUp(({ url }) => url !== '/media' && serverError());
  const lostPhoto = () => fail('unknown_photo', { status: 400 });
  await outbox.add('defect', { text: 'Leak', photoKeys: ['local:tap'] });
  await device.settle();

  link.answer = ({ url }) => (url !== '/media' && link.uploads.length < 2 ? lostPhoto() : undefined);
  await device.passTime(MINUTE);
  assert.deepEqual([link.uploads, link.stored.length, unsent()], [['local:tap', 'local:tap'], 1, []]);

  link.answer = ({ url }) => url !== '/media' && lostPhoto();
  await outbox.add('defect', { text: 'Crack', photoKeys: ['local:pane'] });
  await device.passTime(HOUR);
  assert.deepEqual([link.uploads.length, unsent()[0].state], [4, 'attention']);
});

test('an entry can be withdrawn until it has been tried, and the rest say when they were written', async () => {
  const { device, link, outbox, unsent } = setUp(serverError);
  const tried = await outbox.add('message', { text: 'Hello' });
  await device.settle();
  await assert.rejects(outbox.withdraw(tried.clientId), { code: 'not_editable' });

  Object.assign(link, { isUp: false, isOutageKnown: true });
  const mistake = await outbox.add('request', { type: 'keys', urgent: true });
  await device.passTime(DAY);
  await outbox.withdraw(mistake.clientId);

  Object.assign(link, { isUp: true, answer() {} });
  await outbox.hurry();
  assert.deepEqual(link.stored, [{ text: 'Hello', clientId: tried.clientId, writtenAt: tried.createdAt }]);
  assert.deepEqual(unsent(), []);
});

test('a submit waits for its refused answer, and leaves the queue once its stay has closed', async () => {
  const { device, link, outbox, unsent } = setUp(refusal);
  await outbox.add('moveOutAnswer', answer('oven', 'Burnt'));
  await outbox.add('moveOutSubmit', { stayId: 'stay' });
  await device.settle();
  assert.equal(waitsFor(unsent()[1], unsent()), unsent()[0]);

  link.answer = ({ url }) => (url.endsWith('/submit') ? fail('stay_closed', { status: 409 }) : undefined);
  await outbox.retry();
  assert.deepEqual([link.stored.map(({ comment }) => comment), unsent()], [['Burnt'], []]);
});
