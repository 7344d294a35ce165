// How residents get in, as staff keep it. These replies hold codes, so they are for staff alone.
import { doorCodeInput, factsInput } from '@tenant-housing/common/rules/inputs/home';
import { lockUnchangedInput } from '@tenant-housing/common/rules/inputs/turnarounds';
import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import { changeDoorCode, leaveLockUnchanged } from '../services/locks/doorCodes.js';
import { saveFacts } from '../services/places/facts.js';
import { loadProperty } from '../services/places/properties.js';
import { loadRoom } from '../records/rooms.js';
import { describeLock } from '../views/turnarounds/lock.js';
import { factsReply } from './replies/home.js';
import { maybeText, text } from './replies/parts.js';

const roles = ['staff'];
const propertyFacts = factsReply.extend({ id: text, name: text, city: text });
const doorCodeReply = z.object({ id: text, doorCode: text, doorCodeChangedAt: maybeText });
const nextJob = z.object({ id: text, roomLabel: text, propertyName: text });

export default [
  read('GET /rooms/:id/lock', {
    summary: 'A room’s door code and who set it; with a lock job open, a random code to use and the next job',
    roles,
    reply: doorCodeReply.extend({
      doorCodeChangedByName: maybeText,
      job: z.object({ doorCode: maybeText, next: nextJob.nullable() }).nullable(),
    }),
    load: describeLock,
  }),
  write('POST /rooms/:id/lock/unchanged', {
    summary: 'Close a room’s lock jobs with the reason why its code cannot be changed',
    roles,
    status: 200,
    body: lockUnchangedInput,
    run: leaveLockUnchanged,
  }),
  write('PUT /rooms/:id/door-code', {
    summary: 'Record the code that is now on a room’s lock',
    roles,
    body: doorCodeInput,
    reply: doorCodeReply,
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
