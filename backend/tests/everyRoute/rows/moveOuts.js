import * as given from '../given.js';
import { comment, CONCERNED, onFresh, OWNER, OWNER_AND_STAFF, STAFF, stay } from '../rowParts.js';

// prettier-ignore
export default [
  ['GET /stays/{id}/move-out', CONCERNED, stay()],
  ['GET /stays/{id}/move-out/report.pdf', CONCERNED, stay()],
  onFresh('POST /stays/{id}/move-out/start', STAFF, given.runningStay),
  ['PUT /stays/{id}/move-out/answers/{itemId}', OWNER_AND_STAFF, (_, __, it) => ({ ...it, body: { condition: 'ok' } }), { given: given.furnishedStay }],
  onFresh('POST /stays/{id}/move-out/submit', OWNER_AND_STAFF, given.answeredMoveOut),
  onFresh('POST /stays/{id}/move-out/return', ['contact'], given.submittedMoveOut, () => ({ round: 1, note: 'Oven not cleaned' })),
  onFresh('POST /stays/{id}/move-out/approve', ['contact'], given.submittedMoveOut, () => ({ round: 1 })),
  ['POST /stays/{id}/move-out/inspections', STAFF, stay(comment)],
  onFresh('POST /stays/{id}/move-out/defects', STAFF, given.answeredMoveOut, (_, __, { itemId }) => ({ itemId, text: 'No lamp' })),
  ['POST /stays/{id}/move-in-notes', OWNER, stay(({ item }, me) => ({ itemId: item.id, photoKeys: [me.photo] }))],
  onFresh('POST /stays/{id}/move-in-check', OWNER, given.runningStay),
];
