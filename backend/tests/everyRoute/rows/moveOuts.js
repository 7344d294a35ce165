import * as given from '../given.js';
import {
  comment,
  COMPANY_AND_STAFF,
  CONCERNED,
  MANAGERS,
  onFresh,
  OWNER,
  OWNER_AND_STAFF,
  STAFF,
  stay,
} from '../rowParts.js';

async function earlyStart(house) {
  const { id } = await given.comingStay(house);
  await house.staff.post(`/stays/${id}/move-out/start`);
  return { id };
}

async function finding(house) {
  const { id, itemId } = await given.furnishedStay(house);
  const inspection = { findings: [{ itemId, condition: 'damaged' }] };
  const { findings } = await house.staff.post(`/stays/${id}/move-out/inspections`, inspection);
  return { id, findingId: findings[0].id };
}

// prettier-ignore
export default [
  ['GET /stays/{id}/move-out', CONCERNED, stay()],
  ['GET /stays/{id}/move-out/report.pdf', CONCERNED, stay()],
  onFresh('POST /stays/{id}/move-out/start', STAFF, given.runningStay),
  ['PUT /stays/{id}/move-out/answers/{itemId}', OWNER_AND_STAFF, (_, __, it) => ({ ...it, body: { condition: 'ok' } }), { given: given.furnishedStay }],
  onFresh('POST /stays/{id}/move-out/submit', OWNER_AND_STAFF, given.answeredMoveOut),
  onFresh('POST /stays/{id}/move-out/return', ['contact'], given.submittedMoveOut, () => ({ round: 1, note: 'Oven not cleaned' })),
  onFresh('POST /stays/{id}/move-out/approve', ['contact'], given.submittedMoveOut, () => ({ round: 1 })),
  ['GET /move-out-approvals', MANAGERS],
  ['POST /move-out-approvals', COMPANY_AND_STAFF, (_, __, { id }) => ({ body: { items: [{ stayId: id, round: 1 }] } }), { given: given.submittedMoveOut }],
  onFresh('POST /stays/{id}/move-out/cancel', STAFF, earlyStart),
  ['POST /stays/{id}/move-out/findings/{findingId}/responses', [...OWNER, 'contact'], (_, __, it) => ({ ...it, body: { agrees: false } }), { given: finding }],
  ['POST /stays/{id}/move-out/findings/{findingId}/withdraw', STAFF, (_, __, it) => ({ ...it, body: { reason: 'Wrong room' } }), { given: finding }],
  ['POST /stays/{id}/move-out/inspections', STAFF, stay(comment)],
  onFresh('POST /stays/{id}/move-out/defects', STAFF, given.answeredMoveOut, (_, __, { itemId }) => ({ itemId, text: 'No lamp' })),
  ['POST /stays/{id}/move-in-notes', OWNER, stay(({ item }, me) => ({ itemId: item.id, photoKeys: [me.photo] }))],
  onFresh('POST /stays/{id}/move-in-check', OWNER, given.runningStay),
];
