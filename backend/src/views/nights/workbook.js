// One count fills every sheet, so they add up even while bookings change.
import { allNights } from '@tenant-housing/common/rules/nights';
import { overlaps } from '@tenant-housing/common/rules/stays';
import { inBatches } from '../../database/inTurns.js';
import { wordErasedNames } from '../../erasedName.js';
import { dateColumn, numberColumn, pagesOf, textColumn } from '../../exports/tables.js';
import { nameOfCompany } from '../../records/companies.js';
import { stayColumns } from '../portfolio/exports.js';
import { lastNightOf, noNights } from './counter.js';
import { GROUPINGS } from './groups.js';
import { lateChangesIn } from './lateChanges.js';
import { exactFrom } from './ledger.js';
import { startCount, totalsWithoutContract } from './report.js';
import { staysIn } from './stays.js';

/** The rooms' stays that have nights, and those that had some when the period ended. */
async function listedStays(call, rooms, { from, to }) {
  const roomIds = rooms.map(({ id }) => id);
  const lateChanges = await lateChangesIn(call, roomIds, { to });
  const counted = rooms.flatMap(({ stays }) => stays).filter(({ booked }) => booked > 0);
  const figures = new Map(counted.map((stay) => [stay.id, stay]));
  for (const [id, { before }] of lateChanges) {
    if (!figures.has(id) && before && overlaps(before, { start: from, end: to })) figures.set(id, noNights());
  }
  return [...figures].map(([id, { booked, away }]) => ({ id, booked, away, late: lateChanges.get(id) }));
}

async function* pagesOfStays(call, { scope, batches }, period) {
  for await (const rooms of batches) {
    for await (const listed of inBatches(await listedStays(call, rooms, period))) {
      const stays = await staysIn(call, scope)
        .leftJoin('companies', 'companies.id', 'stays.companyId')
        .select('companies.name as companyName')
        .where(
          'stays.id',
          'in',
          listed.map(({ id }) => id),
        )
        .execute();
      await wordErasedNames(stays, call.user.language);
      const byId = new Map(stays.map((stay) => [stay.id, stay]));
      yield listed
        .filter(({ id }) => byId.has(id))
        .map(({ id, booked, away, late }) => ({ booked, away, late, ...byId.get(id) }));
    }
  }
}

function figureColumns(t) {
  const figure = (name, source = name) => numberColumn(t(`nights.columns.${name}`), source);
  const booked = [figure('booked'), figure('away')];
  return {
    people: figure('people'),
    booked,
    all: [figure('all', allNights), ...booked, figure('blocked'), figure('empty')],
  };
}

function staysTable(call, count, period, t) {
  const { name, company, project, property, room, start } = stayColumns(t);
  const unlessCancelled = (cellOf) => (stay) => (stay.closeReason === 'cancelled' ? null : cellOf(stay));
  const lastNight = (stay) => lastNightOf(stay, call.settings.timeZone);
  return {
    name: t('portfolio.room.stays'),
    columns: [
      ...[name, company, project, property, room],
      dateColumn(start.heading, unlessCancelled(start.cellOf)),
      dateColumn(t('portfolio.columns.end'), unlessCancelled(lastNight)),
      ...figureColumns(t).booked,
      textColumn(t('nights.late.title'), ({ late }) => late && t(`nights.late.effects.${late.effect}`)),
      dateColumn(t('nights.late.changedOn'), ({ late }) => late?.changedOn),
      dateColumn(t('nights.late.oldStart'), ({ late }) => late?.before?.start),
      dateColumn(t('nights.late.oldEnd'), ({ late }) => late?.before?.end),
    ],
    pages: pagesOfStays(call, count, period),
  };
}

function nameOfScope(call, { companyId }, t) {
  if (companyId === undefined) return t('portfolio.allCompanies');
  if (companyId === 'none') return t('nights.withoutContract');
  return nameOfCompany(call, companyId);
}

function totalsTable(call, { scope, totals }, properties, filters, t) {
  const { company, property, start, end } = stayColumns(t);
  async function* pages() {
    const [chosen] = (await properties.list(call, { limit: 1 })).items;
    const propertyName = filters.propertyId ? chosen?.name : t('portfolio.allProperties');
    const heading = { start: filters.from, end: filters.to, propertyName };
    const companyName = await nameOfScope(call, scope, t);
    const rows = [{ ...heading, ...totals(), companyName, exactFrom: await exactFrom(call, scope) }];
    const others = await totalsWithoutContract(call, filters);
    if (others && allNights(others) > 0)
      rows.push({ ...heading, ...others, companyName: t('nights.withoutContract') });
    yield rows;
  }
  return {
    name: t('nights.total'),
    columns: [
      company,
      property,
      start,
      end,
      ...figureColumns(t).all,
      dateColumn(t('nights.columns.exactFrom'), 'exactFrom'),
    ],
    pages: pages(),
  };
}

/** The stays come last, so that reading them has done the count before any other sheet is written. */
export function nightsTables(call, filters, t) {
  const groups = Object.fromEntries(Object.entries(GROUPINGS).map(([by, start]) => [by, start()]));
  const count = startCount(call, { ...filters, listsStays: true }, Object.values(groups));
  const { people, booked, all } = figureColumns(t);
  return [
    totalsTable(call, count, groups.property, filters, t),
    ...Object.entries(groups).map(([by, group]) => ({
      name: t(`nights.by.${by}`),
      columns: [
        textColumn(t(`nights.columns.${by}`), ({ name }) => name ?? t('nights.noProject')),
        ...(by === 'person' ? [] : [people]),
        ...(by === 'property' ? all : booked),
      ],
      pages: pagesOf(call, group.list, {}),
    })),
    {
      name: t('nights.byNight'),
      columns: [dateColumn(t('nights.columns.date'), 'date'), ...all],
      pages: [count.nights],
    },
    staysTable(call, count, filters, t),
  ];
}
