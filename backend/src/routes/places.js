import { companyInput, propertyInput, roomInput } from '@tenant-housing/common/rules/inputs/places';
import { z } from 'zod';
import { write } from '../http/endpoints.js';
import { createCompany, loadCompany } from '../services/places/companies.js';
import { createProperty, loadProperty } from '../services/places/properties.js';
import { createRoom, loadRoom } from '../services/places/rooms.js';
import { maybeText, text } from './replies/parts.js';

const roles = ['staff'];

export default [
  write('POST /companies', {
    summary: 'Add a company',
    roles,
    body: companyInput,
    reply: z.object({ id: text, name: text }),
    run: createCompany,
    load: loadCompany,
  }),
  write('POST /properties', {
    summary: 'Add a property',
    roles,
    body: propertyInput,
    reply: z.object({ id: text, name: text, city: text }),
    run: createProperty,
    load: loadProperty,
  }),
  write('POST /rooms', {
    summary: 'Add a room',
    roles,
    body: roomInput,
    reply: z.object({
      id: text,
      propertyId: text,
      label: text,
      doorCode: text,
      contractCompanyId: maybeText,
    }),
    run: createRoom,
    load: loadRoom,
  }),
];
