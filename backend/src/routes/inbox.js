import { INBOX_TYPES } from '@tenant-housing/common/rules/cases';
import { id, line } from '@tenant-housing/common/rules/inputs/fields';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { z } from 'zod';
import { CSV_TYPE } from '../exports/csv.js';
import { download, read } from '../http/endpoints.js';
import { countUnread } from '../services/cases/unread.js';
import { countInbox } from '../services/inbox/counts.js';
import { exportInbox } from '../services/inbox/export.js';
import { listInbox } from '../services/inbox/list.js';
import { caseRowReply } from './replies/cases.js';
import { count, listOf, pageQuery, queryFlag, text } from './replies/parts.js';

const roles = ['company', 'staff'];

const countedFilters = z.object({
  type: z.enum(INBOX_TYPES).optional(),
  propertyId: id.optional(),
  state: z.enum(['open', 'closed']).optional(),
});

const filters = countedFilters.extend({
  q: line(LIMITS.name, 0).optional(),
  unread: queryFlag,
  urgent: queryFlag,
  needsDecision: queryFlag,
  assignee: z.enum(['me', 'none']).optional(),
});

export default [
  read('GET /inbox', {
    summary: 'The inbox, newest activity first; with needsDecision, longest waiting first',
    roles,
    query: filters.extend(pageQuery.shape),
    reply: listOf(caseRowReply),
    load: (call, input) => listInbox(call, input),
  }),
  read('GET /inbox/counts', {
    summary: 'How many items each filter would give, together with those that are passed',
    roles,
    query: countedFilters,
    reply: z.object({
      types: z.record(text, count),
      properties: z.array(z.object({ id: text, name: text, count })),
      open: count,
      closed: count,
      unread: count,
      needsDecision: count,
      mine: count.optional(),
      unassigned: count.optional(),
    }),
    load: countInbox,
  }),
  read('GET /inbox/unread', {
    summary: 'The number on the inbox’s tab',
    roles,
    reply: z.object({ unread: count }),
    load: async (call) => ({ unread: await countUnread(call) }),
  }),
  download('GET /inbox/export.csv', {
    summary: 'The filtered inbox as CSV',
    roles,
    query: filters,
    type: CSV_TYPE,
    load: exportInbox,
  }),
];
