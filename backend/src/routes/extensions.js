import { acceptInput, declineInput, extensionInput } from '@tenant-housing/common/rules/inputs/home';
import { askFirst } from '@tenant-housing/common/rules/inputs/stays';
import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import {
  acceptExtension,
  askToExtend,
  declineExtension,
  loadExtension,
  takeBackExtension,
} from '../workflows/stays/extensions.js';
import { askingFirst } from '../workflows/stays/warnings.js';
import { maybeText, text } from './replies/parts.js';

const conflict = z.object({
  stayId: text.optional(),
  name: maybeText.optional(),
  start: text,
  end: text,
  lastFreeDate: maybeText,
});

const reply = z.object({
  id: text,
  stayId: text,
  status: text,
  end: text,
  requestedEnd: text,
  grantedEnd: maybeText,
  note: text,
  conflict: conflict.nullable(),
});

const answer = { roles: ['company', 'staff'], reply, load: loadExtension, status: 200 };

export default [
  write('POST /stays/:id/extensions', {
    summary: 'Ask to stay until a later date',
    roles: ['resident'],
    body: extensionInput,
    reply,
    run: askToExtend,
    load: loadExtension,
  }),
  read('GET /extensions/:id', {
    summary: 'A request to extend, with the day on which its stay ends now and any booking in its way',
    reply,
    load: (call, { id }) => loadExtension(call, id),
  }),
  write('POST /extensions/:id/accept', {
    ...answer,
    summary: 'Accept a request to extend, or part of it, if the room is free',
    body: acceptInput.extend({ askFirst }),
    run: askingFirst(acceptExtension),
  }),
  write('POST /extensions/:id/decline', {
    ...answer,
    summary: 'Decline a request to extend',
    body: declineInput,
    run: declineExtension,
  }),
  write('POST /extensions/:id/withdraw', {
    ...answer,
    summary: 'Take back your own request to extend',
    roles: ['resident'],
    run: takeBackExtension,
  }),
];
