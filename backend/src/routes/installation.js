import { sql } from 'kysely';
import { z } from 'zod';
import { read } from '../http/endpoints.js';
import { describeInstallation } from '../services/installation.js';
import { flag, maybeText, text } from './replies/parts.js';

export default [
  read('GET /health', {
    summary: 'Answers 200 when the server can reach its database',
    open: true,
    reply: z.object({ ready: flag }),
    load: async ({ db }) => (await sql`select 1 as ready`.execute(db)).rows[0],
  }),
  read('GET /installation', {
    summary: 'The operator’s name, time zone and duty phone, and the demo’s accounts',
    open: true,
    reply: z.object({
      operatorName: maybeText,
      timeZone: text,
      dutyPhone: maybeText,
      demo: flag,
      sampleAccounts: z.array(z.object({ email: text, name: text, role: text })),
    }),
    load: describeInstallation,
  }),
];
