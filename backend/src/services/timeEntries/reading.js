import { dateIn, endOfDay, startOfDay } from '@tenant-housing/common/rules/dates';
import { timeIn } from '@tenant-housing/common/rules/timeClock';
import { sql } from 'kysely';
import { pageOf } from '../../database/paging.js';
import { found } from '../../errors.js';
import { csvStream } from '../../exports/csv.js';
import { textsFor } from '../../texts.js';

const entriesWithNames = (db) =>
  db
    .selectFrom('timeEntries')
    .innerJoin('users', 'users.id', 'timeEntries.staffId')
    .innerJoin('properties', 'properties.id', 'timeEntries.propertyId')
    .selectAll('timeEntries')
    .select(['users.name as staffName', 'properties.name as propertyName']);

export const loadEntry = async ({ db }, id) =>
  found(await entriesWithNames(db).where('timeEntries.id', '=', id).executeTakeFirst());

function narrowed(all, timeZone, { staffId, propertyId, from, to }) {
  let entries = all;
  if (staffId) entries = entries.where('staffId', '=', staffId);
  if (propertyId) entries = entries.where('propertyId', '=', propertyId);
  if (from) entries = entries.where('startedAt', '>=', startOfDay(timeZone, from));
  if (to) entries = entries.where('startedAt', '<', endOfDay(timeZone, to));
  return entries;
}

export function listEntries({ db, settings }, { limit, after, ...filters }) {
  const entries = narrowed(entriesWithNames(db), settings.timeZone, filters);
  return pageOf(
    entries,
    { limit, after },
    { startedAt: 'timeEntries.startedAt', id: 'timeEntries.id' },
    'desc',
  );
}

/** Like the export, it leaves out what is still running. */
export function totalTime({ db, settings }, filters) {
  const total = db.selectFrom('timeEntries').select(sql`coalesce(sum(minutes), 0)`.as('minutes'));
  return narrowed(total, settings.timeZone, filters).executeTakeFirst();
}

const CSV_COLUMNS = ['person', 'property', 'start', 'end', 'minutes', 'correctedAt'];

export async function exportEntries(call, { language = call.user.language, ...filters }) {
  const { timeZone } = call.settings;
  const { t } = await textsFor(language, timeZone);
  const local = (instant) => instant && `${dateIn(timeZone, instant)} ${timeIn(timeZone, instant)}`;
  const content = csvStream({
    language,
    headings: CSV_COLUMNS.map((column) => t(`today.columns.${column}`)),
    loadPage: (page) => listEntries(call, { ...filters, ...page }),
    rowsOf: (entry) => [
      [
        entry.staffName,
        entry.propertyName,
        local(entry.startedAt),
        local(entry.endedAt),
        entry.endedAt && entry.minutes,
        local(entry.correctedAt),
      ],
    ],
  });
  return { content, fileName: 'time-entries.csv' };
}
