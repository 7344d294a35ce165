// What a simulated resident does, and how to read back from the server what arrived.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { picture } from '../../../backend/tests/support/pictures.js';
import { localPhoto } from '../../src/utils/localPhotos.js';

const UNSTORABLE = '\u0000';
const SUBMITTED = 'Action: submit';
const CALLING_OFF = {
  request: { from: 'new', to: 'cancelled' },
  defect: { from: 'new', to: 'resolved', reason: 'withdrawn' },
};
const pictures = {};

/** A resident with two reports to comment on, and a move-out of two items to fill in. */
export async function addPerson(server, propertyId) {
  const room = await server.addRoom({ propertyId });
  const addItem = async (label) =>
    (await server.staff.post(`/rooms/${room.id}/checklist-items`, { area: 'Room', label })).id;
  const itemIds = [await addItem('Bed'), await addItem('Oven')];
  const person = await server.addResident(room, { end: server.day(3) });
  const caseIds = {
    request: (await person.post('/service-requests', { roomId: room.id, type: 'repair' })).id,
    defect: (await server.addDefect(person)).id,
  };
  const news = Object.fromEntries(Object.values(caseIds).map((id) => [id, { made: 0, shown: 0 }]));
  return { ...person, caseIds, itemIds, news };
}

/** Returns `nextAction(person, theirEarlierActions)`. Each has its `mark` in its text, and photos told apart by width. */
export function createActions({ random, photoBytes }) {
  let serial = 0;

  async function takePhotos(count) {
    const widths = Array.from({ length: count }, () => 8 + ++serial);
    const photoKeys = widths.map(() => localPhoto(randomUUID()));
    for (const [index, width] of widths.entries()) {
      photoBytes.set(photoKeys[index], await (pictures[width] ??= picture({ width, height: 8 })));
    }
    return { widths, photoKeys };
  }

  const reports = [
    ({ roomId }, text, photoKeys) => ['defect', { roomId, text, photoKeys }],
    ({ roomId }, note) => ['request', { roomId, type: 'keys', note, urgent: random.chance(0.5) }],
    ...Object.entries(CALLING_OFF).map(([caseType, step]) => ({ caseIds }, comment, photoKeys) => [
      'caseEvent',
      { caseId: caseIds[caseType], caseType, comment, photoKeys, ...(random.chance(0.5) && step) },
    ]),
    (_, text, [photoKey]) => ['message', { text, photoKey }],
  ];
  const answer = ({ stayId, itemIds }, comment, photoKeys) => [
    'moveOutAnswer',
    { stayId, round: 1, itemId: random.pick(itemIds), condition: 'damaged', comment, photoKeys },
  ];

  return async (person, earlier) => {
    const isMovingOut = !earlier.some(({ kind }) => kind === 'moveOutSubmit') && random.chance(0.5);
    const isAnswered = (itemId) => earlier.some(({ entry }) => entry?.payload.itemId === itemId);
    if (isMovingOut && person.itemIds.every(isAnswered)) {
      return {
        person,
        mark: SUBMITTED,
        kind: 'moveOutSubmit',
        payload: { stayId: person.stayId, round: 1 },
        widths: [],
      };
    }

    const mark = `Action ${++serial}`;
    const { widths, photoKeys } = await takePhotos(1 + random.below(2));
    const text = random.chance(0.1) ? mark + UNSTORABLE : mark;
    const [kind, payload] = (isMovingOut ? answer : random.pick(reports))(person, text, photoKeys);
    return {
      person,
      mark,
      kind,
      payload,
      widths: widths.slice(0, [payload.photoKeys ?? payload.photoKey ?? []].flat().length),
    };
  };
}

export const corrected = (payload) => JSON.parse(JSON.stringify(payload).replace('\\u0000', ''));

/** All that the server holds from `person`, as `{ mark, at, photoKeys, cameLate }`. */
export async function recordsOf(person) {
  const [defects, requests, messages, moveOut, ...cases] = await Promise.all([
    person.get('/defects'),
    person.get('/service-requests'),
    person.get(`/threads/${person.id}/messages`),
    person.get(`/stays/${person.stayId}/move-out`),
    ...Object.values(person.caseIds).map((id) => person.get(`/cases/${id}`)),
  ]);
  const events = cases.flatMap((record) => record.events);
  const firstRound = moveOut.rounds.find(({ round }) => round === 1) ?? moveOut;
  const answers = [...firstRound.answers, ...(firstRound.lateNotes ?? [])];
  const submission =
    firstRound.submittedByName === person.name ? [{ text: SUBMITTED, at: firstRound.submittedAt }] : [];
  return [...defects.items, ...requests.items, ...messages.items, ...events, ...answers, ...submission]
    .map((record) => ({
      mark: record.text ?? record.note ?? record.comment,
      at: record.createdAt ?? record.sentAt ?? record.at,
      photoKeys: [record.photoKeys ?? record.photoKey ?? []].flat(),
      cameLate: (record.droppedStep && 'droppedStep') || (record.isLate && 'lateNote'),
    }))
    .filter(({ mark }) => mark?.startsWith('Action'));
}

export const widthsOf = (person, { photoKeys }) =>
  Promise.all(
    photoKeys.map(async (key) => (await sharp(await person.get(`/media/${key}`)).metadata()).width),
  );
