import { instant } from '@tenant-housing/common/rules/inputs/fields';
import { assignmentInput, caseEventInput, enquiryInput } from '@tenant-housing/common/rules/inputs/reports';
import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import { assignCase, listAssignees } from '../services/cases/assigning.js';
import { describeCase, readCase } from '../services/cases/detail.js';
import { addCaseEvent } from '../services/cases/progress.js';
import { chaseCase, setUrgent } from '../services/cases/raising.js';
import { loadCase, loadEvent } from '../services/cases/reading.js';
import { sendEnquiry } from '../services/cases/reporting.js';
import { markRead } from '../services/cases/unread.js';
import { caseReply, eventReply } from './replies/cases.js';
import { listOf, maybeText, text } from './replies/parts.js';

const givesCase = { reply: caseReply, load: (call, id) => readCase(call, id) };

export default [
  read('GET /cases/:id', {
    summary: 'An item of any type, with its timeline and the room’s earlier reports',
    reply: caseReply,
    load: describeCase,
  }),
  write('POST /cases/:id/events', {
    summary: 'Add a comment, photos or an internal note to an item of any type, or take a step',
    queued: true,
    body: caseEventInput,
    reply: eventReply,
    run: (call, input) => addCaseEvent(call, undefined, input),
    load: loadEvent,
  }),
  write('POST /cases/:id/read', {
    summary: 'Mark an item as read, up to the revision and the internal note that were shown',
    status: 200,
    body: z.object({ revision: z.int().min(1), noteAt: instant.nullish() }),
    run: async (call, { id, ...shown }) => markRead(call, await loadCase(call, id), shown),
  }),
  write('PUT /cases/:id/assignee', {
    summary: 'Assign an item to a staff member, or to nobody',
    roles: ['staff'],
    body: assignmentInput,
    reply: z.object({ id: text, assigneeId: maybeText, assigneeName: maybeText }),
    run: assignCase,
    load: (call, id) => loadCase(call, id),
  }),
  write('PUT /cases/:id/urgent', {
    summary: 'Mark an open defect, request or enquiry as urgent, or no longer so',
    roles: ['staff'],
    body: z.object({ urgent: z.boolean() }),
    run: setUrgent,
    ...givesCase,
  }),
  write('POST /cases/:id/chase', {
    summary: 'Put an open defect, request or enquiry before staff, once a day at most',
    roles: ['company'],
    status: 200,
    run: chaseCase,
    ...givesCase,
  }),
  write('POST /enquiries', {
    summary: 'Ask the operator something that needs no room',
    roles: ['company'],
    queued: true,
    body: enquiryInput,
    run: sendEnquiry,
    ...givesCase,
  }),
  read('GET /assignees', {
    summary: 'The staff members that an item can be assigned to',
    roles: ['staff'],
    reply: listOf(z.object({ id: text, name: text })),
    load: listAssignees,
  }),
];
