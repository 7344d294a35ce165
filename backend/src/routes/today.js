import { CASE_TYPES } from '@tenant-housing/common/rules/cases';
import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import { markRestoreChecked, restoredFrom } from '../services/installation.js';
import { describeSetup } from '../views/firstSteps.js';
import { JOB_GROUPS, listJobs } from '../views/today.js';
import { caseRowReply } from './replies/cases.js';
import { count, flag, listOf, maybeText, pageQuery, queryFlag } from './replies/parts.js';

export default [
  read('GET /today', {
    summary:
      'List one’s open jobs, and the urgent requests, overdue move-outs and door codes that nobody has taken',
    roles: ['staff'],
    query: pageQuery.extend({
      fold: queryFlag,
      group: z.enum(JOB_GROUPS).optional(),
      type: z.enum(CASE_TYPES).optional(),
    }),
    reply: listOf(
      caseRowReply.extend({ group: z.enum(JOB_GROUPS), nextArrival: maybeText, alike: count.nullable() }),
    ).extend({ restoredFrom: maybeText }),
    load: async (call, input) => ({
      ...(await listJobs(call, input)),
      restoredFrom: await restoredFrom(call),
    }),
  }),
  write('POST /today/restore-checked', {
    summary: 'Say that what changed since the restored backup has been checked',
    roles: ['staff'],
    status: 200,
    run: markRestoreChecked,
  }),
  read('GET /setup', {
    summary: 'Which of a new installation’s first steps have been taken',
    roles: ['staff'],
    reply: z.object({
      taken: z.object({
        template: flag,
        rooms: flag,
        facts: flag,
        document: flag,
        contact: flag,
        resident: flag,
      }),
      lacksMailServer: flag,
      hasResidents: flag,
      propertyId: maybeText,
    }),
    load: describeSetup,
  }),
];
