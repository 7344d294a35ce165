import { picture } from '../../support/pictures.js';
import { CONCERNED, OWNER, OWNER_AND_STAFF, sending, SIGNED_IN, STAFF } from '../rowParts.js';

const FILE = await picture();

// prettier-ignore
export default [
  ['POST /media', SIGNED_IN, sending(() => ({ file: FILE }))],
  ['GET /media/{key}', CONCERNED, (house) => ({ key: house.defect.photoKeys[0] })],
  ['GET /media/{key}', CONCERNED, ({ answer }) => ({ key: answer.photoKeys[0], query: { size: 'thumb' } })],
  ['GET /media/{key}', OWNER_AND_STAFF, ({ message }) => ({ key: message.photoKey })],
  ['GET /media/{key}', OWNER_AND_STAFF, ({ signature }) => ({ key: signature.imageKey })],
  ['GET /media/{key}', STAFF, ({ note }) => ({ key: note.photoKeys[0] })],
  ['GET /media/{key}', OWNER, (_, __, key) => ({ key }), { given: ({ owner }) => owner.upload() }],
];
