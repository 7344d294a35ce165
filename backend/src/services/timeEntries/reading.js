import { dateIn, endOfDay, startOfDay } from '@tenant-housing/common/rules/dates';
import { timeIn } from '@tenant-housing/common/rules/timeClock';
import { sql } from 'kysely';
import { pageOf } from '../../database/paging.js';
import { found } from '../../errors.js';
import { numberColumn, pagesOf, textColumn, timeColumn } from '../../exports/tables.js';

const entriesWithNames = (db) =>
  db
    .selectFrom('timeEntries')
    .innerJoin('users', 'users.id', 'timeEntries.staffId')
    .innerJoin('properties', 'properties.id', 'timeEntries.propertyId')
    .leftJoin('users as corrector', 'corrector.id', 'timeEntries.correctedBy')
    .selectAll('timeEntries')
    .select(['users.name as staffName', 'users.deactivatedAt as staffDeactivatedAt'])
    .select(['properties.name as propertyName', 'corrector.name as correctorName']);

/** Parses each `original`, and names the property that it was clocked on. */
async function withOriginals(db, entries) {
  const originals = entries.map(({ original }) => JSON.parse(original));
  const ids = originals.filter(Boolean).map(({ propertyId }) => propertyId);
  if (ids.length === 0) return entries;
  const properties = await db
    .selectFrom('properties')
    .select(['id', 'name'])
    .where('id', 'in', ids)
    .execute();
  const names = new Map(properties.map(({ id, name }) => [id, name]));
  return originals.map((original, index) => ({
    ...entries[index],
    original: original && { ...original, propertyName: names.get(original.propertyId) },
  }));
}

export async function loadEntry({ db }, id) {
  const entries = await entriesWithNames(db).where('timeEntries.id', '=', id).execute();
  return found((await withOriginals(db, entries))[0]);
}

function narrowed(all, timeZone, { staffId, propertyId, from, to }) {
  let entries = all;
  if (staffId) entries = entries.where('staffId', '=', staffId);
  if (propertyId) entries = entries.where('propertyId', '=', propertyId);
  if (from) entries = entries.where('startedAt', '>=', startOfDay(timeZone, from));
  if (to) entries = entries.where('startedAt', '<', endOfDay(timeZone, to));
  return entries;
}

export async function listEntries({ db, settings }, { limit, after, withVoided, ...filters }) {
  const entries = narrowed(entriesWithNames(db), settings.timeZone, filters);
  const { items, next } = await pageOf(
    withVoided ? entries : entries.where('voided', '=', 0),
    { limit, after },
    { startedAt: 'timeEntries.startedAt', id: 'timeEntries.id' },
    'desc',
  );
  return { items: await withOriginals(db, items), next };
}

/** Running and voided entries have no minutes. */
export function totalTime({ db, settings }, filters) {
  const total = db.selectFrom('timeEntries').select(sql`coalesce(sum(minutes), 0)`.as('minutes'));
  return narrowed(total, settings.timeZone, filters).executeTakeFirst();
}

export function entriesTable(call, filters, t) {
  const { timeZone } = call.settings;
  const heading = (column) => t(`today.columns.${column}`);
  const local = (instant) => instant && `${dateIn(timeZone, instant)} ${timeIn(timeZone, instant)}`;
  return {
    name: t('admin.menu.TimeEntries'),
    columns: [
      textColumn(heading('person'), 'staffName'),
      textColumn(heading('property'), 'propertyName'),
      timeColumn(heading('start'), ({ startedAt }) => local(startedAt)),
      timeColumn(heading('end'), ({ endedAt }) => local(endedAt)),
      numberColumn(heading('minutes'), ({ endedAt, minutes }) => endedAt && minutes),
      timeColumn(heading('correctedAt'), ({ correctedAt }) => local(correctedAt)),
    ],
    pages: pagesOf(call, listEntries, filters),
  };
}
