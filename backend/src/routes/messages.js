import { instant, line } from '@tenant-housing/common/rules/inputs/fields';
import { messageInput } from '@tenant-housing/common/rules/inputs/messages';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import {
  countUnreadMessages,
  listMessages,
  listThreads,
  loadMessage,
  markThreadRead,
  sendMessage,
} from '../services/messages.js';
import { count, listOf, maybeText, pageQuery, text } from './replies/parts.js';

const roles = ['resident', 'staff'];

const messageReply = z.object({
  id: text,
  clientId: maybeText,
  threadUserId: text,
  senderId: text,
  senderName: text,
  text,
  photoKey: maybeText,
  writtenAt: maybeText,
  sentAt: text,
  readAt: maybeText,
});

const threadReply = z.object({
  userId: text,
  name: text,
  lastAt: text,
  lastText: text,
  lastPhotoKey: maybeText,
  lastSenderId: text,
  unread: count,
});

export default [
  write('POST /messages', {
    summary: 'Send a message; staff name the thread',
    roles,
    queued: true,
    body: messageInput,
    reply: messageReply,
    run: sendMessage,
    load: loadMessage,
  }),
  read('GET /messages/unread', {
    summary: 'How many messages one’s own side has not read',
    roles,
    reply: z.object({ count }),
    load: countUnreadMessages,
  }),
  read('GET /threads', {
    summary: 'List all threads, latest message first',
    roles: ['staff'],
    query: pageQuery.extend({ q: line(LIMITS.name, 0).optional() }),
    reply: listOf(threadReply),
    load: listThreads,
  }),
  read('GET /threads/:userId/messages', {
    summary: 'A resident’s thread, newest first',
    roles,
    query: pageQuery,
    reply: listOf(messageReply).extend({ name: text }),
    load: listMessages,
  }),
  write('POST /threads/:userId/read', {
    summary: 'Mark the other side’s messages as read',
    roles,
    status: 200,
    body: z.object({ upTo: instant.optional() }),
    run: markThreadRead,
  }),
];
