import { assignmentInput, caseEventInput } from '@tenant-housing/common/rules/inputs/reports';
import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import { assignCase, listAssignees } from '../services/cases/assigning.js';
import { describeCase } from '../services/cases/detail.js';
import { addCaseEvent } from '../services/cases/progress.js';
import { loadCase, loadEvent } from '../services/cases/reading.js';
import { markRead } from '../services/cases/unread.js';
import { caseReply, eventReply } from './replies/cases.js';
import { listOf, maybeText, text } from './replies/parts.js';

export default [
  read('GET /cases/:id', {
    summary: 'An item of any type, with its timeline and the room’s earlier reports',
    reply: caseReply,
    load: describeCase,
  }),
  write('POST /cases/:id/events', {
    summary: 'Add a comment or photos to an item of any type',
    body: caseEventInput,
    reply: eventReply,
    run: (call, input) => addCaseEvent(call, undefined, input),
    load: loadEvent,
  }),
  write('POST /cases/:id/read', {
    summary: 'Mark an item as read, up to the revision that was shown',
    status: 200,
    body: z.object({ revision: z.int().min(1) }),
    run: async (call, { id, revision }) => markRead(call, await loadCase(call, id), revision),
  }),
  write('PUT /cases/:id/assignee', {
    summary: 'Assign an item to a staff member, or to nobody',
    roles: ['staff'],
    body: assignmentInput,
    reply: z.object({ id: text, assigneeId: maybeText, assigneeName: maybeText }),
    run: assignCase,
    load: (call, id) => loadCase(call, id),
  }),
  read('GET /assignees', {
    summary: 'The staff members that an item can be assigned to',
    roles: ['staff'],
    reply: listOf(z.object({ id: text, name: text })),
    load: listAssignees,
  }),
];
