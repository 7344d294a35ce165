import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { date, email, endNotBeforeStart, id, line, name, phone } from './fields.js';
import { doorCode } from './places.js';
import { askFirst } from './stays.js';

export const ROW_ACTIONS = ['new', 'rotation', 'changed', 'unchanged'];
export const CODE_PAGES = ['windows-1252', 'windows-1250'];

const cell = line(LIMITS.importCell, 0).default('');

/** A row as it was read or typed. A wrong cell is that row's error, and does not refuse the list. */
export const listRow = z.object({
  line: z.int().min(1),
  name: cell,
  email: cell,
  phone: cell,
  project: cell,
  language: cell,
  start: cell,
  end: cell,
  property: cell,
  city: cell,
  room: cell,
  doorCode: cell,
  company: cell,
  roomId: id.nullish(),
  // The user's ticks: the row goes before what was decided since, and its name replaces the stored one.
  overrules: z.boolean().optional(),
  correctsName: z.boolean().optional(),
});

/** What a row needs before its person gets a stay. */
export const occupantInput = z
  .object({
    name,
    email: z.preprocess((text) => text || undefined, email.default('')),
    start: date,
    end: date,
  })
  .check(endNotBeforeStart);

export const occupantExtras = { phone, project: line(LIMITS.label, 0) };

/** What a row needs before its room is added. */
export const listedRoomInput = z.object({
  property: name,
  city: line(LIMITS.name, 0),
  room: line(LIMITS.label),
  doorCode,
  company: line(LIMITS.name, 0),
});

// `start` and `end` stand in for rows without dates. Staff name the company whose rooms a crew gets.
const wholeList = { start: date.optional(), end: date.optional(), companyId: id.optional() };
const listOf = (row) =>
  z.object({
    ...wholeList,
    endEarlierStays: z.boolean().optional(),
    rows: z.array(row).min(1).max(LIMITS.importRows),
  });

export const listPreviewQuery = z.object({
  ...wholeList,
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  sheet: z.string().max(LIMITS.name).optional(),
  encoding: z.enum(CODE_PAGES).optional(),
});

export const listCheckInput = listOf(listRow);

/** Each row repeats the `action` and `roomId` that its preview showed. */
export const listConfirmInput = listOf(listRow.extend({ action: z.enum(ROW_ACTIONS) })).extend({ askFirst });
