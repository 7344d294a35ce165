import { id } from '@tenant-housing/common/rules/inputs/fields';
import { assignRoomsInput, cleanedInput } from '@tenant-housing/common/rules/inputs/turnarounds';
import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import { countTurnarounds, listTurnarounds } from '../views/turnarounds/list.js';
import { assignRooms, markCleaned } from '../workflows/turnarounds.js';
import { caseRowReply } from './replies/cases.js';
import { count, flag, listOf, maybeText, pageQuery, queryFlag, text } from './replies/parts.js';
import { stayPlaceReply } from './replies/stays.js';

const roles = ['staff'];

const turnaroundReply = stayPlaceReply.extend({
  propertyId: text,
  lastDay: text,
  leavesAt: maybeText,
  hasLeft: flag,
  isInspected: flag,
  isCleaned: flag,
  lock: z.enum(['in_use', 'due', 'changed', 'unchanged']),
  lockJob: caseRowReply.nullable(),
  hasChecklist: flag,
  photosDue: count,
  nextArrival: maybeText,
  assigneeId: maybeText,
  assigneeName: maybeText,
});

export default [
  read('GET /turnarounds', {
    summary: 'List the rooms being vacated, by property and next arrival; a row’s `id` is the ending stay’s',
    roles,
    query: pageQuery.extend({ propertyId: id.optional(), mine: queryFlag }),
    reply: listOf(turnaroundReply),
    load: listTurnarounds,
  }),
  read('GET /turnarounds/counts', {
    summary: 'How many rooms of each property are still to be turned around',
    roles,
    reply: z.object({
      properties: z.array(z.object({ id: text, name: text, unfinished: count, mine: count })),
    }),
    load: countTurnarounds,
  }),
  write('PUT /stays/:id/cleaned', {
    summary: 'Record that the room was cleaned after this stay, or take that back',
    roles,
    queued: true,
    body: cleanedInput,
    run: markCleaned,
  }),
  write('POST /turnaround-assignments', {
    summary: 'Assign the rooms of these stays, with their move-outs and lock jobs',
    roles,
    body: assignRoomsInput,
    run: assignRooms,
  }),
];
