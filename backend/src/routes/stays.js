import {
  blockInput,
  closeStayInput,
  departureInput,
  moveInput,
  replacementInput,
  stayChangePlanInput,
  stayChangesInput,
  stayDatesInput,
  stayNoteInput,
} from '@tenant-housing/common/rules/inputs/stays';
import { action, read, write } from '../http/endpoints.js';
import {
  blockRoom,
  cancelStay,
  changeStayDates,
  moveStay,
  recordDeparture,
} from '../workflows/stays/changeStay.js';
import { closeStayByStaff } from '../workflows/stays/closeStay.js';
import { loadStayDetail } from '../views/stays.js';
import { noteStay } from '../services/stays/notes.js';
import { loadStay } from '../records/stays.js';
import { replacePerson } from '../workflows/invites/replacePerson.js';
import { applyChanges, previewChanges } from '../workflows/stays/bulkChange.js';
import { changePreviewReply, stayDetailReply, stayReply } from './replies/stays.js';

const roles = ['company', 'staff'];
const givesStay = { roles, reply: stayReply, load: loadStay };

export default [
  read('GET /stays/:id', {
    summary: 'Read a stay with its person, its readiness and every change to it',
    roles,
    reply: stayDetailReply,
    load: loadStayDetail,
  }),
  write('PATCH /stays/:id', {
    ...givesStay,
    summary: 'Change a stay’s dates',
    body: stayDatesInput,
    run: changeStayDates,
  }),
  write('PUT /stays/:id/note', {
    ...givesStay,
    summary: 'Write the note that contacts and staff keep on a stay',
    body: stayNoteInput,
    run: noteStay,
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
    run: moveStay,
  }),
  write('POST /stays/:id/replace', {
    ...givesStay,
    summary: 'Give a stay that has not begun to another person, as a new stay',
    body: replacementInput,
    run: replacePerson,
  }),
  write('POST /stays/:id/cancel', {
    ...givesStay,
    summary: 'Cancel a stay that has not begun',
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
  action('POST /stay-changes/preview', {
    summary: 'Show what extending or shifting several stays would do',
    roles,
    body: stayChangePlanInput,
    reply: changePreviewReply,
    load: previewChanges,
  }),
  write('POST /stay-changes', {
    summary: 'Change the dates of several stays: all of them, or none',
    roles,
    body: stayChangesInput,
    run: applyChanges,
  }),
];
