import {
  listCheckInput,
  listConfirmInput,
  listPreviewQuery,
} from '@tenant-housing/common/rules/inputs/imports';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { z } from 'zod';
import { action, write } from '../http/endpoints.js';
import { uploadedFile } from '../http/bodies.js';
import { describeMailServer } from '../services/failedMail.js';
import { importCrew, previewCrew } from '../workflows/imports/crew.js';
import { previewSource } from '../workflows/imports/previewSource.js';
import { importRooms, previewRooms } from '../workflows/imports/rooms.js';
import { askingFirst } from '../workflows/stays/warnings.js';
import { mailServerReply } from './replies/accounts.js';
import { crewPreviewReply, roomsPreviewReply } from './replies/imports.js';

const listRoutes = (path, { kind, noun, roles, reply, preview, confirm }) => [
  action(`POST ${path}/preview`, {
    summary: `Read a ${noun} from a CSV or XLSX file, and show what importing it would do`,
    roles,
    uploadBytes: LIMITS.importBytes,
    query: listPreviewQuery,
    body: z.object({ file: uploadedFile }),
    reply,
    load: (call, { file, ...options }) => previewSource(call, file, { ...options, kind }, preview),
  }),
  action(`POST ${path}/paste`, {
    summary: `Read a ${noun} from pasted text, and show what importing it would do`,
    roles,
    query: listPreviewQuery,
    body: z.object({ text: z.string() }),
    reply,
    load: (call, { text, ...options }) => previewSource(call, text, { ...options, kind }, preview),
  }),
  action(`POST ${path}/check`, {
    summary: `Preview the rows of a ${noun} again, after corrections`,
    roles,
    body: listCheckInput,
    reply,
    load: preview,
  }),
  write(`POST ${path}`, {
    summary: `Import the previewed rows of a ${noun}, all or none`,
    roles,
    body: listConfirmInput,
    reply: mailServerReply,
    run: askingFirst(confirm),
    load: describeMailServer,
  }),
];

export default [
  ...listRoutes('/crew-imports', {
    kind: 'crew',
    noun: 'crew list',
    roles: ['company', 'staff'],
    reply: crewPreviewReply,
    preview: previewCrew,
    confirm: importCrew,
  }),
  ...listRoutes('/room-imports', {
    kind: 'rooms',
    noun: 'room list',
    roles: ['staff'],
    reply: roomsPreviewReply,
    preview: previewRooms,
    confirm: importRooms,
  }),
];
