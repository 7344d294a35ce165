// What a simulated resident does, and how to read back from the server what arrived.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { picture } from '../../../backend/tests/support/pictures.js';
import { localPhoto } from '../../src/utils/localPhotos.js';

const REFUSED_MARK = '\u0000';

/** Gives `nextAction(person)`. An action has a `mark` of its own in its text, and photos told apart by width. */
export function createActions({ random, photoBytes }) {
  let serial = 0;

  async function takePhotos(count) {
    const widths = Array.from({ length: count }, () => 8 + ++serial);
    const photoKeys = widths.map(() => localPhoto(randomUUID()));
    for (const [index, width] of widths.entries())
      photoBytes.set(photoKeys[index], await picture({ width, height: 8 }));
    return { widths, photoKeys };
  }

  const makers = [
    ({ roomId }, text, photoKeys) => ['defect', { roomId, text, photoKeys }],
    ({ roomId }, note) => ['request', { roomId, type: 'keys', note, urgent: random.chance(0.5) }],
    ({ caseId }, comment, photoKeys) => ['caseEvent', { caseId, caseType: 'request', comment, photoKeys }],
  ];

  return async (person) => {
    const mark = `Action ${++serial}`;
    const isInvalid = random.chance(0.1);
    const { widths, photoKeys } = await takePhotos(1 + random.below(2));
    const [kind, payload] = random.pick(makers)(person, isInvalid ? mark + REFUSED_MARK : mark, photoKeys);
    return { person, mark, kind, payload, isInvalid, widths: payload.photoKeys ? widths : [] };
  };
}

export const corrected = (payload) => JSON.parse(JSON.stringify(payload).replace('\\u0000', ''));

/** All that the server holds from `person`, as `{ mark, at, photoKeys }`. */
export async function recordsOf(person) {
  const [defects, requests, { events }] = await Promise.all([
    person.get('/defects'),
    person.get('/service-requests'),
    person.get(`/service-requests/${person.caseId}`),
  ]);
  return [...defects.items, ...requests.items, ...events]
    .map(({ text, note, comment, createdAt, at, photoKeys = [] }) => ({
      mark: text ?? note ?? comment,
      at: createdAt ?? at,
      photoKeys,
    }))
    .filter(({ mark }) => mark?.startsWith('Action'));
}

export const widthsOf = (person, { photoKeys }) =>
  Promise.all(
    photoKeys.map(async (key) => (await sharp(await person.get(`/media/${key}`)).metadata()).width),
  );
