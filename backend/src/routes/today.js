import { z } from 'zod';
import { read } from '../http/endpoints.js';
import { JOB_GROUPS, listJobs } from '../services/today.js';
import { caseRowReply } from './replies/cases.js';
import { listOf, maybeText, pageQuery } from './replies/parts.js';

export default [
  read('GET /today', {
    summary:
      'List one’s open jobs, and the urgent requests, overdue move-outs and door codes that nobody has taken',
    roles: ['staff'],
    query: pageQuery,
    reply: listOf(caseRowReply.extend({ group: z.enum(JOB_GROUPS), nextArrival: maybeText })),
    load: listJobs,
  }),
];
