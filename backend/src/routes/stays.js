import {
  awayInput,
  blockInput,
  closeStayInput,
  companyFilter,
  departureInput,
  moveInput,
  replacementInput,
  stayChangeInput,
  stayChangePlanInput,
  stayChangesInput,
  stayNoteInput,
  stayProjectsInput,
  swapInput,
} from '@tenant-housing/common/rules/inputs/stays';
import { z } from 'zod';
import { action, read, write } from '../http/endpoints.js';
import { loadStay } from '../records/stays.js';
import { loadInviteOfStay } from '../services/invites/invites.js';
import { markArrived, undoArrival } from '../services/stays/arrival.js';
import { setAway, withAway } from '../services/stays/away.js';
import { noteStay } from '../services/stays/notes.js';
import { listProjects, setProject } from '../services/stays/projects.js';
import { withProjectAsTyped } from '../services/stays/remarks.js';
import { loadStayDetail } from '../views/stays.js';
import { replacePerson } from '../workflows/invites/replacePerson.js';
import { applyChanges, previewChanges } from '../workflows/stays/bulkChange.js';
import {
  blockRoom,
  cancelStay,
  changeStay,
  closeStayByStaff,
  moveStay,
  recordDeparture,
  recordNoShow,
  swapRooms,
} from '../workflows/stays/changeStay.js';
import { askingFirst } from '../workflows/stays/warnings.js';
import { listOf, searchQuery, text } from './replies/parts.js';
import {
  changePreviewReply,
  inviteReply,
  managedStayReply,
  stayDetailReply,
  stayReply,
} from './replies/stays.js';

const roles = ['company', 'staff'];
const loadManagedStay = async (call, id) =>
  (await withAway(call, [withProjectAsTyped(call.user, await loadStay(call, id))]))[0];
const givesStay = { roles, reply: managedStayReply, load: loadManagedStay };

export default [
  read('GET /stays/:id', {
    summary: 'Read a stay with its person, its readiness and every change to it',
    roles,
    reply: stayDetailReply,
    load: loadStayDetail,
  }),
  write('PATCH /stays/:id', {
    ...givesStay,
    summary: 'Change a stay’s dates or project',
    body: stayChangeInput,
    run: askingFirst(changeStay),
  }),
  write('PUT /stays/:id/note', {
    ...givesStay,
    summary: 'Write the note that contacts and staff keep on a stay',
    body: stayNoteInput,
    run: noteStay,
  }),
  write('PUT /stays/:id/away', {
    ...givesStay,
    summary: 'Set the periods in which the resident is away and keeps the room',
    body: awayInput,
    run: setAway,
  }),
  write('POST /stays/:id/arrived', {
    summary: 'Say that the resident has arrived',
    status: 200,
    reply: stayReply,
    run: markArrived,
    load: loadStay,
  }),
  write('POST /stays/:id/not-arrived', {
    ...givesStay,
    summary: 'Take back an arrival that was marked by mistake',
    status: 200,
    run: undoArrival,
  }),
  write('POST /stays/:id/no-show', {
    ...givesStay,
    summary: 'Cancel the booking of someone who never came',
    status: 200,
    run: recordNoShow,
  }),
  write('POST /stays/:id/left', {
    ...givesStay,
    summary: 'Record the last night of a resident who has left',
    status: 200,
    body: departureInput,
    run: recordDeparture,
  }),
  write('POST /stays/:id/move', {
    ...givesStay,
    summary: 'Move a resident to another room, which gives a second, linked stay',
    body: moveInput,
    run: askingFirst(moveStay),
  }),
  write('POST /stays/:id/replace', {
    ...givesStay,
    summary: 'Give a booking’s rooms and days to another person, as new stays',
    body: replacementInput,
    reply: managedStayReply.extend({ delivery: inviteReply.shape.delivery }),
    run: askingFirst(replacePerson),
    async load(call, id) {
      const stay = await loadManagedStay(call, id);
      return { ...stay, delivery: (await loadInviteOfStay(call, stay)).delivery };
    },
  }),
  write('POST /stays/:id/cancel', {
    ...givesStay,
    summary: 'Cancel a stay with those that follow it, or call off a room change',
    status: 200,
    run: cancelStay,
  }),
  write('POST /stays/:id/close', {
    ...givesStay,
    summary: 'Close a stay without an approved move-out, or lift a block',
    roles: ['staff'],
    status: 200,
    body: closeStayInput,
    run: closeStayByStaff,
  }),
  write('POST /rooms/:id/blocks', {
    ...givesStay,
    summary: 'Block a room for a period',
    roles: ['staff'],
    body: blockInput,
    run: blockRoom,
  }),
  write('POST /stay-swaps', {
    summary: 'Swap two people’s rooms from a day on, which gives each a linked stay',
    roles,
    body: swapInput,
    reply: listOf(managedStayReply),
    run: askingFirst(swapRooms),
    async load(call, ids) {
      const [one, other] = ids.split(' ');
      return { items: [await loadManagedStay(call, one), await loadManagedStay(call, other)], next: null };
    },
  }),
  read('GET /projects', {
    summary: 'List the projects that stays have named',
    roles,
    query: searchQuery.extend(companyFilter.shape),
    reply: listOf(z.object({ name: text })),
    load: listProjects,
  }),
  write('POST /stay-projects', {
    summary: 'Set or clear the project of several bookings',
    roles,
    status: 200,
    body: stayProjectsInput,
    run: setProject,
  }),
  action('POST /stay-changes/preview', {
    summary: 'Show what extending, shifting or a rotation would do to several stays',
    roles,
    body: stayChangePlanInput,
    reply: changePreviewReply,
    load: previewChanges,
  }),
  write('POST /stay-changes', {
    summary: 'Change the dates of several stays: all of them, or none',
    roles,
    body: stayChangesInput,
    run: askingFirst(applyChanges),
  }),
];
