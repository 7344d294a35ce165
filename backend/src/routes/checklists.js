import {
  checklistItemInput,
  checklistOrderInput,
  photoWantedInput,
  referencePhotoInput,
  templateChangeInput,
  templateInput,
  templateRoomsInput,
} from '@tenant-housing/common/rules/inputs/checklists';
import { id, line } from '@tenant-housing/common/rules/inputs/fields';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { z } from 'zod';
import { NEEDS } from '../database/subsets.js';
import { read, write } from '../http/endpoints.js';
import { applyTemplate } from '../services/checklists/copying.js';
import { coverageFilters, listCoverage, listCoverageIds } from '../views/portfolio/referenceCoverage.js';
import { furnishedRoomTemplate } from '../services/checklists/furnishedRoom.js';
import {
  addItem,
  loadItem,
  loadRoomChecklist,
  reorderItems,
  retireItem,
  setPhotoWanted,
} from '../services/checklists/items.js';
import { addReferencePhoto } from '../services/checklists/references.js';
import {
  changeTemplate,
  createTemplate,
  listTemplates,
  loadTemplate,
  removeTemplate,
} from '../services/checklists/templates.js';
import {
  checklistItemReply,
  coverageReply,
  roomChecklistReply,
  templateReply,
} from './replies/checklists.js';
import { count, listOf, pageQuery, text } from './replies/parts.js';

const roles = ['staff'];
const givesItem = { roles, reply: checklistItemReply, load: loadItem };
const givesTemplate = { roles, reply: templateReply, load: loadTemplate };
const need = z.enum(Object.keys(NEEDS));
const roomFilters = z.object({
  need: need.optional(),
  propertyId: id.optional(),
  q: line(LIMITS.name, 0).optional(),
});

export default [
  read('GET /rooms/:id/checklist', {
    summary: "A room's checklist with its newest reference photos",
    roles,
    reply: roomChecklistReply,
    load: (call, room) => loadRoomChecklist(call, room.id),
  }),
  write('POST /rooms/:id/checklist-items', {
    summary: "Add an item to a room's checklist",
    ...givesItem,
    body: checklistItemInput,
    run: addItem,
  }),
  write('PUT /rooms/:id/checklist-order', {
    summary: "Reorder a room's checklist",
    roles,
    body: checklistOrderInput,
    reply: roomChecklistReply,
    run: reorderItems,
    load: loadRoomChecklist,
  }),
  write('PATCH /checklist-items/:id', {
    summary: 'Add a reference photo to an item; earlier stays keep the photo that they began with',
    ...givesItem,
    body: referencePhotoInput,
    run: addReferencePhoto,
  }),
  write('PUT /checklist-items/:id/photo-wanted', {
    summary: 'Say whether a move-out asks for a photo of an item also when it is OK',
    ...givesItem,
    body: photoWantedInput,
    run: setPhotoWanted,
  }),
  write('POST /checklist-items/:id/retire', {
    summary: 'Leave an item out of the checklist of later stays',
    ...givesItem,
    status: 200,
    run: retireItem,
  }),
  read('GET /checklist-templates', {
    summary: 'The checklist templates',
    roles,
    reply: listOf(templateReply),
    load: listTemplates,
  }),
  write('POST /checklist-templates', {
    summary: 'Add a checklist template',
    ...givesTemplate,
    body: templateInput,
    run: createTemplate,
  }),
  write('POST /checklist-templates/furnished-room', {
    summary: 'Add the built-in template for a furnished room, and make it the default',
    ...givesTemplate,
    prepare: ({ user }) => furnishedRoomTemplate(user.language),
    run: createTemplate,
  }),
  write('PUT /checklist-templates/:id', {
    summary: 'Change a template, or make it the default for new rooms; no room changes',
    ...givesTemplate,
    body: templateChangeInput,
    run: changeTemplate,
  }),
  write('POST /checklist-templates/:id/remove', {
    summary: 'Remove a template; rooms keep their copies',
    roles,
    status: 200,
    run: removeTemplate,
  }),
  write('POST /checklist-templates/:id/apply', {
    summary: "Add to each room the template's items that it lacks",
    roles,
    status: 200,
    body: templateRoomsInput,
    reply: z.object({ changedRoomCount: count }),
    // There is no record, so the count is what a repeat is answered from.
    run: async (call, input) => String(await applyTemplate(call, input)),
    load: (call, changed) => ({ changedRoomCount: Number(changed) || 0 }),
  }),
  read('GET /reference-coverage', {
    summary: 'Rooms with the state of their reference photos, next arrival first',
    roles,
    query: pageQuery.extend(roomFilters.shape),
    reply: listOf(coverageReply),
    load: listCoverage,
  }),
  read('GET /reference-coverage/ids', {
    summary: 'The ids of all rooms in that list, to apply a template to',
    roles,
    query: roomFilters,
    reply: z.object({ ids: z.array(text) }),
    load: listCoverageIds,
  }),
  read('GET /reference-coverage/filters', {
    summary: 'How many rooms have each need, and the properties',
    roles,
    query: roomFilters.omit({ need: true }),
    reply: z.object({
      counts: z.record(need, count),
      properties: z.array(z.object({ id: text, name: text })),
    }),
    load: coverageFilters,
  }),
];
