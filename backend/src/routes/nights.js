import { id, line } from '@tenant-housing/common/rules/inputs/fields';
import { nightsPeriod } from '@tenant-housing/common/rules/inputs/nights';
import { companyFilter } from '@tenant-housing/common/rules/inputs/stays';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { NIGHTS_TABLES } from '@tenant-housing/common/rules/nights';
import { z } from 'zod';
import { read } from '../http/endpoints.js';
import { workbookDownload } from '../http/tableDownloads.js';
import { reportNights } from '../views/nights/report.js';
import { listCountedStays } from '../views/nights/stays.js';
import { nightsTables } from '../views/nights/workbook.js';
import { count, listOf, maybeText, pageQuery, queryFlag, text } from './replies/parts.js';

const roles = ['company', 'staff'];

const filters = nightsPeriod.safeExtend({ ...companyFilter.shape, propertyId: id.optional() });

const figures = z.object({ booked: count, away: count, blocked: count, empty: count });

export default [
  read('GET /portfolio/nights', {
    summary: 'Count booked, blocked and empty nights: in all, by date, and by project, person or property',
    roles,
    query: filters.safeExtend({ ...pageQuery.shape, by: z.enum(NIGHTS_TABLES).default('project') }),
    reply: listOf(figures.extend({ id: text, name: maybeText, people: count })).extend({
      by: text,
      totals: figures,
      people: count,
      nights: z.array(figures.extend({ date: text })),
      exactFrom: maybeText,
      withoutContract: figures.nullable(),
    }),
    load: reportNights,
  }),
  read('GET /portfolio/nights/stays', {
    summary: 'List the stays that have nights in a period, the earliest first',
    roles,
    query: filters.safeExtend({
      ...pageQuery.shape,
      userId: id.optional(),
      project: line(LIMITS.name, 0).optional(),
      noProject: queryFlag,
    }),
    reply: listOf(
      figures.pick({ booked: true, away: true }).extend({
        id: text,
        userName: text,
        propertyName: text,
        roomLabel: text,
        project: maybeText,
        start: text,
        end: text,
      }),
    ),
    load: listCountedStays,
  }),
  workbookDownload('GET /portfolio/nights', {
    summary: 'Export the totals, the tables and each stay of a period',
    roles,
    query: filters,
    fileName: (_, { from, to }) => `nights-${from}-${to}`,
    tables: nightsTables,
  }),
];
