import { id } from '@tenant-housing/common/rules/inputs/fields';
import {
  companyChangeInput,
  companyInput,
  propertyChangeInput,
  propertyInput,
  roomChangeInput,
  roomInput,
} from '@tenant-housing/common/rules/inputs/places';
import { z } from 'zod';
import { read, write } from '../http/endpoints.js';
import { changeCompany, createCompany, listCompanies, loadCompany } from '../services/places/companies.js';
import {
  changeProperty,
  createProperty,
  listProperties,
  loadProperty,
} from '../services/places/properties.js';
import { loadRoom } from '../records/rooms.js';
import { changeRoom, createRoom, listRooms } from '../services/places/rooms.js';
import { listOf, maybeText, queryFlag, searchQuery, text } from './replies/parts.js';

const roles = ['staff'];
const listQuery = searchQuery.extend({ archived: queryFlag });

/** Companies, properties and rooms are kept by staff through the same four routes. */
function recordRoutes(
  path,
  { noun, fields, input, changeInput, query = listQuery, create, change, list, load },
) {
  const reply = z.object({ id: text, ...fields, archivedAt: maybeText });
  return [
    write(`POST ${path}`, { summary: `Add a ${noun}`, roles, body: input, reply, run: create, load }),
    write(`PATCH ${path}/:id`, {
      summary: `Change or archive a ${noun}`,
      roles,
      body: changeInput,
      reply,
      run: change,
      load,
    }),
    read(`GET ${path}`, {
      summary: `List ${path.slice(1)} by name`,
      roles,
      query,
      reply: listOf(reply),
      load: list,
    }),
    read(`GET ${path}/:id`, {
      summary: `A ${noun}`,
      roles,
      reply,
      load: (call, params) => load(call, params.id),
    }),
  ];
}

export default [
  ...recordRoutes('/companies', {
    noun: 'company',
    fields: { name: text },
    input: companyInput,
    changeInput: companyChangeInput,
    create: createCompany,
    change: changeCompany,
    list: listCompanies,
    load: loadCompany,
  }),
  ...recordRoutes('/properties', {
    noun: 'property',
    fields: { name: text, city: text, photoKey: maybeText },
    input: propertyInput,
    changeInput: propertyChangeInput,
    create: createProperty,
    change: changeProperty,
    list: listProperties,
    load: loadProperty,
  }),
  ...recordRoutes('/rooms', {
    noun: 'room',
    fields: {
      propertyId: text,
      propertyName: text,
      label: text,
      doorCode: text,
      doorCodeChangedAt: maybeText,
      contractCompanyId: maybeText,
      companyName: maybeText,
    },
    input: roomInput,
    changeInput: roomChangeInput,
    query: listQuery.extend({ propertyId: id }),
    create: createRoom,
    change: changeRoom,
    list: listRooms,
    load: loadRoom,
  }),
];
