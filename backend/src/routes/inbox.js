import { id } from '@tenant-housing/common/rules/inputs/fields';
import { inboxFilters } from '@tenant-housing/common/rules/inputs/reports';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { z } from 'zod';
import { read } from '../http/endpoints.js';
import { tableDownloads } from '../http/tableDownloads.js';
import { countUnread } from '../services/cases/unread.js';
import { countInbox } from '../views/inbox/counts.js';
import { inboxTable } from '../views/inbox/export.js';
import { listInbox } from '../views/inbox/list.js';
import { caseRowReply } from './replies/cases.js';
import { count, listOf, pageQuery, text } from './replies/parts.js';

const roles = ['company', 'staff'];

const idList = z
  .string()
  .transform((list) => list.split(','))
  .pipe(z.array(id).max(LIMITS.page));

export default [
  read('GET /inbox', {
    summary: 'The inbox, newest activity first; with needsDecision, longest waiting first',
    roles,
    query: inboxFilters.extend({ ...pageQuery.shape, ids: idList.optional() }),
    reply: listOf(caseRowReply),
    load: (call, input) => listInbox(call, input),
  }),
  read('GET /inbox/counts', {
    summary:
      'The filters’ counts, within those passed: open items by type and property, and the rest up to 1,000',
    roles,
    query: inboxFilters.pick({ q: true, type: true, propertyId: true, state: true }),
    reply: z.object({
      types: z.record(text, count),
      properties: z.array(z.object({ id: text, name: text, count })),
      open: count,
      closed: count,
      unread: count,
      needsDecision: count,
      stillThere: count,
      approvable: count,
      damageFound: count,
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
  ...tableDownloads('GET /inbox/export', {
    summary: 'Export the filtered inbox',
    roles,
    query: inboxFilters,
    fileName: ({ today }) => `inbox-${today}`,
    table: inboxTable,
  }),
];
