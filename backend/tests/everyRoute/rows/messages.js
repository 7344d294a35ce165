import { OWNER_AND_STAFF, RESIDENTS_AND_STAFF, sending, STAFF } from '../rowParts.js';

// prettier-ignore
export default [
  ['POST /messages', OWNER_AND_STAFF, sending(({ owner }) => ({ text: 'Hello', threadUserId: owner.id }))],
  ['GET /messages/unread', RESIDENTS_AND_STAFF],
  ['GET /threads', STAFF],
  ['GET /threads/{userId}/messages', OWNER_AND_STAFF, ({ owner }) => ({ userId: owner.id })],
  ['POST /threads/{userId}/read', OWNER_AND_STAFF, ({ owner }) => ({ userId: owner.id })],
];
