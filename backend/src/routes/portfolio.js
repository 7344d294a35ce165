import { date, id, line } from '@tenant-housing/common/rules/inputs/fields';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { z } from 'zod';
import { read } from '../http/endpoints.js';
import { listRooms, loadPortfolioRoom } from '../services/portfolio/rooms.js';
import { summarize } from '../services/portfolio/summary.js';
import { listOf, pageQuery, queryFlag } from './replies/parts.js';
import { roomDetailReply, roomRowReply, summaryReply } from './replies/portfolio.js';

const roles = ['company', 'staff'];

const company = { companyId: id.or(z.literal('none')).optional() };
const scope = { ...company, propertyId: id.optional() };
const search = { q: line(LIMITS.name, 0).optional() };
const freePeriod = { freeFrom: date.optional(), freeTo: date.optional() };
const states = { occupied: queryFlag, vacant: queryFlag, arriving: queryFlag, leaving: queryFlag };
const roomFilters = { ...scope, ...search, ...freePeriod, ...states };

export default [
  read('GET /portfolio/summary', {
    summary: 'Count occupied, vacant, arriving and leaving rooms, in all and by property',
    roles,
    query: z.object({ ...scope, ...freePeriod }),
    reply: summaryReply,
    load: summarize,
  }),
  read('GET /portfolio/rooms', {
    summary: 'List rooms with their current and coming stays; `from` adds those since that date',
    roles,
    query: pageQuery.extend({ ...roomFilters, from: date.optional() }),
    reply: listOf(roomRowReply),
    load: listRooms,
  }),
  read('GET /portfolio/rooms/:id', {
    summary: 'Read a room with its current and coming stays',
    roles,
    reply: roomDetailReply,
    load: loadPortfolioRoom,
  }),
];
