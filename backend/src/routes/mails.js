import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import { listFailedMails, loadMail, retryMails } from '../services/failedMail.js';
import { count, flag, listOf, maybeText, pageQuery, stored, text } from './replies/parts.js';

const roles = ['staff'];

const mailReply = z.object({
  id: text,
  userId: text,
  name: text,
  email: text,
  parts: stored(z.array(z.object({ text, params: z.record(text, z.unknown()).optional() }))),
  status: z.enum(['waiting', 'failed', 'sent']),
  attempts: count,
  lastError: maybeText,
  createdAt: text,
});

export default [
  read('GET /failed-mails', {
    summary: 'List mails that have not been delivered, newest first',
    roles,
    query: pageQuery,
    reply: listOf(mailReply).extend({ hasMailServer: flag }),
    load: listFailedMails,
  }),
  write('POST /failed-mails/retry', {
    summary: 'Try all undelivered mails again now',
    roles,
    status: 200,
    run: retryMails,
  }),
  write('POST /failed-mails/:id/retry', {
    summary: 'Try a mail again now',
    roles,
    status: 200,
    reply: z.object({ id: text }),
    run: retryMails,
    load: loadMail,
  }),
];
