import * as given from '../given.js';
import { ANYONE, plain, RESIDENTS, sending, SIGNED_IN } from '../rowParts.js';

async function signInLink(house) {
  const { userId } = await given.waitingInvite(house);
  const { link } = await house.staff.post(`/users/${userId}/sign-in-code`);
  return Object.fromEntries(new URL(link).searchParams);
}

// prettier-ignore
export default [
  ...plain(ANYONE, 'GET /health', 'GET /installation'),
  ['POST /auth/code', ANYONE, sending((_, __, it) => ({ email: it.email })), { given: given.waitingInvite }],
  ['POST /auth/verify', ANYONE, sending((_, __, it) => it), { given: given.signInCode }],
  ['POST /auth/verify-link', ANYONE, sending((_, __, it) => it), { given: signInLink }],
  ['POST /auth/sign-out', SIGNED_IN, undefined, { endsSession: true }],
  ['PATCH /me', SIGNED_IN, sending(() => ({ wantsMail: true }))],
  ...plain(SIGNED_IN, 'GET /me', 'GET /updates', 'GET /updates/count', 'POST /updates/read'),
  ...plain(RESIDENTS, 'GET /home', 'GET /reports'),
];
