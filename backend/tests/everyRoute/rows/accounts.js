import * as given from '../given.js';
import { ANYONE, plain, RESIDENTS, sending, SIGNED_IN } from '../rowParts.js';

// prettier-ignore
export default [
  ...plain(ANYONE, 'GET /health', 'GET /installation'),
  ['POST /auth/code', ANYONE, sending((_, __, it) => ({ email: it.email })), { given: given.waitingInvite }],
  ['POST /auth/verify', ANYONE, sending((_, __, it) => it), { given: given.signInCode }],
  ['POST /auth/sign-out', SIGNED_IN, undefined, { endsSession: true }],
  ['PATCH /me', SIGNED_IN, sending(() => ({ wantsMail: true }))],
  ...plain(SIGNED_IN, 'GET /me', 'GET /updates', 'GET /updates/count', 'POST /updates/read'),
  ...plain(RESIDENTS, 'GET /home', 'GET /reports'),
];
