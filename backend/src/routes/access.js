// How residents get in, as staff keep it. These replies hold codes, so they are for staff alone.
import { doorCodeInput, factsInput } from '@tenant-housing/common/rules/inputs/home';
import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import { changeDoorCode } from '../services/locks/doorCodes.js';
import { saveFacts } from '../services/places/facts.js';
import { loadProperty } from '../services/places/properties.js';
import { loadRoom } from '../records/rooms.js';
import { factsReply } from './replies/home.js';
import { maybeText, text } from './replies/parts.js';

const roles = ['staff'];
const propertyFacts = factsReply.extend({ id: text, name: text, city: text });

export default [
  write('PUT /rooms/:id/door-code', {
    summary: 'Record the code that is now on a room’s lock',
    roles,
    body: doorCodeInput,
    reply: z.object({ id: text, doorCode: text, doorCodeChangedAt: maybeText }),
    run: changeDoorCode,
    load: loadRoom,
  }),
  read('GET /properties/:id/facts', {
    summary: 'A property’s address, way in, entrance code, Wi-Fi and photos',
    roles,
    reply: propertyFacts,
    load: (call, { id }) => loadProperty(call, id),
  }),
  write('PATCH /properties/:id/facts', {
    summary: 'Change a property’s address, way in, entrance code, Wi-Fi or photos',
    roles,
    body: factsInput,
    reply: propertyFacts,
    run: saveFacts,
    load: loadProperty,
  }),
];
