import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import { countUpdates, listUpdates, markAllRead } from '../views/updates.js';
import { count, flag, listOf, pageQuery, stored, text } from './replies/parts.js';

const updateReply = z.object({
  id: text,
  at: text,
  unread: flag,
  link: text,
  text,
  params: stored(z.record(text, z.unknown())),
});

export default [
  read('GET /updates', {
    summary: 'The bell’s list, newest first: notices, and for a resident the news on their cases',
    query: pageQuery,
    reply: listOf(updateReply),
    load: listUpdates,
  }),
  read('GET /updates/count', {
    summary: 'The number on the bell',
    reply: z.object({ unread: count }),
    load: countUpdates,
  }),
  write('POST /updates/read', {
    summary: 'Mark all updates, and the inbox, as read, or only the notices or the cases',
    body: z.object({ only: z.enum(['notices', 'cases']).optional() }),
    status: 200,
    run: markAllRead,
  }),
];
