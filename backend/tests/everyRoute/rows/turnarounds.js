import * as given from '../given.js';
import { onFresh, plain, room, sending, STAFF, stay } from '../rowParts.js';

async function vacatedRoom(house) {
  const { id } = await given.runningStay(house);
  return { id: (await house.staff.post(`/stays/${id}/close`, { reason: 'Gone' })).roomId };
}

// prettier-ignore
export default [
  ...plain(STAFF, 'GET /turnarounds', 'GET /turnarounds/counts', 'GET /long-departed'),
  ['GET /rooms/{id}/lock', STAFF, room()],
  onFresh('POST /rooms/{id}/lock/unchanged', STAFF, vacatedRoom, () => ({ reason: 'It takes a key' })),
  ['PUT /stays/{id}/cleaned', STAFF, stay(() => ({ cleaned: true }))],
  ['POST /turnaround-assignments', STAFF, sending(({ owner }) => ({ stayIds: [owner.stayId], assigneeId: null }))],
  ['POST /long-departed/erase', STAFF, sending(({ owner }) => ({ userIds: [owner.id] }))],
];
