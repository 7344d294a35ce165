import { companyInput, propertyInput, roomInput } from '@tenant-housing/common/rules/inputs/places';
import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import { createCompany, listCompanies, loadCompany } from '../services/places/companies.js';
import { createProperty, loadProperty } from '../services/places/properties.js';
import { createRoom, loadRoom } from '../services/places/rooms.js';
import { listOf, maybeText, pageQuery, text } from './replies/parts.js';

const roles = ['staff'];
const companyReply = z.object({ id: text, name: text });

export default [
  read('GET /companies', {
    summary: 'List the companies by name',
    roles,
    query: pageQuery,
    reply: listOf(companyReply),
    load: listCompanies,
  }),
  write('POST /companies', {
    summary: 'Add a company',
    roles,
    body: companyInput,
    reply: companyReply,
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
