import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { id, paragraph } from './fields.js';

export const messageInput = z
  .object({
    text: paragraph(LIMITS.message).default(''),
    photoKey: id.nullish(),
    threadUserId: id.nullish(),
  })
  .refine(({ text, photoKey }) => Boolean(text || photoKey), { path: ['text'], error: 'required' });
