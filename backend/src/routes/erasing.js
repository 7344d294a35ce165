import { id } from '@tenant-housing/common/rules/inputs/fields';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import { listLongDeparted } from '../views/longDeparted.js';
import { eraseLongDeparted } from '../workflows/people/erasePerson.js';
import { count, listOf, maybeText, pageQuery, text } from './replies/parts.js';

const roles = ['staff'];

export default [
  read('GET /long-departed', {
    summary: 'List residents whose last stay closed over two years ago, with nothing open or disputed',
    roles,
    query: pageQuery,
    reply: listOf(z.object({ id: text, name: text, companyName: maybeText, lastClosedAt: text })),
    load: listLongDeparted,
  }),
  write('POST /long-departed/erase', {
    summary: 'Erase those of these residents who are still on that list',
    roles,
    status: 200,
    body: z.object({ userIds: z.array(id).min(1).max(LIMITS.page) }),
    reply: z.object({ erased: count }),
    // No record is made, so the count stands in its place for a repeat.
    run: async (call, input) => String(await eraseLongDeparted(call, input)),
    load: (_, erased) => ({ erased: Number(erased) }),
  }),
];
