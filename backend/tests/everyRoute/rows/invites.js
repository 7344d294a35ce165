import * as given from '../given.js';
import { COMPANY_AND_STAFF, onFresh, period, sending, STAFF } from '../rowParts.js';

const { newcomer } = given;

// prettier-ignore
export default [
  ['POST /invites', COMPANY_AND_STAFF, sending((house, _, it) => ({ ...newcomer(), ...period(house), roomId: it.id })), { given: given.spareRoom }],
  ['POST /invites/resend', COMPANY_AND_STAFF, sending((_house, _me, it) => ({ inviteIds: [it.id] })), { given: given.waitingInvite }],
  ['POST /invites/send-held', STAFF],
  onFresh('POST /invites/{id}/resend', COMPANY_AND_STAFF, given.waitingInvite),
  onFresh('PATCH /invites/{id}', COMPANY_AND_STAFF, given.waitingInvite, () => ({ email: newcomer().email })),
];
