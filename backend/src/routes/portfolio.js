import { date, id, line } from '@tenant-housing/common/rules/inputs/fields';
import { companyFilter } from '@tenant-housing/common/rules/inputs/stays';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { STAY_SORTS } from '@tenant-housing/common/rules/stays';
import { z } from 'zod';
import { read } from '../http/endpoints.js';
import { tableDownloads } from '../http/tableDownloads.js';
import { listRoomCases } from '../views/caseHistory.js';
import { arrivalsTable, peopleTable, roomsTable } from '../views/portfolio/exports.js';
import { listPeople } from '../views/portfolio/people.js';
import { listArrivals } from '../views/portfolio/readiness.js';
import { listRooms, loadPortfolioRoom } from '../views/portfolio/rooms.js';
import { summarizePortfolio } from '../views/portfolio/summary.js';
import { listPersonStays, listRoomStays } from '../views/stays.js';
import { caseRowReply } from './replies/cases.js';
import { listOf, pageQuery, queryFlag, searchQuery } from './replies/parts.js';
import {
  arrivalReply,
  peopleReply,
  roomDetailReply,
  roomRowReply,
  summaryReply,
} from './replies/portfolio.js';
import { managedStayReply } from './replies/stays.js';

const roles = ['company', 'staff'];

const scope = { ...companyFilter.shape, propertyId: id.optional(), project: line(LIMITS.name, 0).optional() };
const search = { q: searchQuery.shape.q };
const freePeriod = { freeFrom: date.optional(), freeTo: date.optional() };
const states = { occupied: queryFlag, vacant: queryFlag, arriving: queryFlag, leaving: queryFlag };
const roomFilters = { ...scope, ...search, ...freePeriod, ...states, from: date.optional() };
const sorting = { sort: z.enum(STAY_SORTS).optional(), order: z.enum(['asc', 'desc']).optional() };
const arrivalFilters = { ...scope, ...search, ...sorting, notAccepted: queryFlag };
const peopleFilters = { ...arrivalFilters, tonight: queryFlag, noPhone: queryFlag };

const exportsOf = (list, filters, table) =>
  tableDownloads(`GET /portfolio/${list}`, {
    summary: `Export the ${list} that the same filters list`,
    roles,
    query: z.object(filters),
    fileName: ({ today }) => `${list}-${today}`,
    table,
  });

export default [
  read('GET /portfolio/summary', {
    summary: 'Count occupied, vacant, arriving and leaving rooms, in all and by property',
    roles,
    query: z.object({ ...scope, ...freePeriod }),
    reply: summaryReply,
    load: summarizePortfolio,
  }),
  read('GET /portfolio/rooms', {
    summary: 'List rooms with their current and coming stays; `from` adds those since that date',
    roles,
    query: pageQuery.extend(roomFilters),
    reply: listOf(roomRowReply),
    load: listRooms,
  }),
  read('GET /portfolio/rooms/:id', {
    summary: 'Read a room with its current and coming stays',
    roles,
    reply: roomDetailReply,
    load: loadPortfolioRoom,
  }),
  read('GET /portfolio/rooms/:id/stays', {
    summary: 'List all of a room’s stays, the latest first',
    roles,
    query: pageQuery,
    reply: listOf(managedStayReply),
    load: listRoomStays,
  }),
  read('GET /portfolio/people/:id/stays', {
    summary: 'List all of a person’s stays, the latest first',
    roles,
    query: pageQuery,
    reply: listOf(managedStayReply),
    load: listPersonStays,
  }),
  read('GET /portfolio/rooms/:id/cases', {
    summary: 'List a room’s reports and move-outs',
    roles,
    query: pageQuery,
    reply: listOf(caseRowReply),
    load: listRoomCases,
  }),
  read('GET /portfolio/arrivals', {
    summary: 'List coming and unconfirmed arrivals: those due first, then those not ready',
    roles,
    query: pageQuery.extend(arrivalFilters),
    reply: listOf(arrivalReply),
    load: listArrivals,
  }),
  read('GET /portfolio/people', {
    summary: 'List people with their stays and the state of their invite',
    roles,
    query: pageQuery.extend(peopleFilters),
    reply: peopleReply,
    load: listPeople,
  }),
  ...exportsOf('rooms', { ...roomFilters, to: date.optional() }, roomsTable),
  ...exportsOf('arrivals', arrivalFilters, arrivalsTable),
  ...exportsOf('people', peopleFilters, peopleTable),
];
