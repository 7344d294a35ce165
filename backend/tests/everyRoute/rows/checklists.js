import * as given from '../given.js';
import { onFresh, plain, room, sending, STAFF } from '../rowParts.js';

const { TEMPLATE } = given;

// prettier-ignore
export default [
  ...plain(STAFF, 'GET /checklist-templates', 'GET /reference-coverage', 'GET /reference-coverage/ids', 'GET /reference-coverage/filters'),
  ['GET /rooms/{id}/checklist', STAFF, room()],
  onFresh('POST /rooms/{id}/checklist-items', STAFF, given.spareRoom, () => TEMPLATE.items[0]),
  ['PUT /rooms/{id}/checklist-order', STAFF, room(({ item }) => ({ itemIds: [item.id] }))],
  onFresh('PATCH /checklist-items/{id}', STAFF, given.spareItem, (_, me) => ({ referencePhotoKey: me.photo })),
  onFresh('POST /checklist-items/{id}/retire', STAFF, given.spareItem),
  onFresh('PUT /checklist-items/{id}/photo-wanted', STAFF, given.spareItem, () => ({ photoWanted: true })),
  ['POST /checklist-templates', STAFF, sending(() => TEMPLATE)],
  ['POST /checklist-templates/furnished-room', STAFF],
  onFresh('PUT /checklist-templates/{id}', STAFF, given.spareTemplate, () => TEMPLATE),
  onFresh('POST /checklist-templates/{id}/apply', STAFF, given.spareTemplate, ({ elsewhere }) => ({ roomIds: [elsewhere.id] })),
  onFresh('POST /checklist-templates/{id}/remove', STAFF, given.spareTemplate),
];
