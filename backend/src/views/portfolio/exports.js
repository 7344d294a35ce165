// Each list of the portfolio as a table, with the filters that the list takes. New columns go last, since
// programs may read a CSV file by position.
import { checksOf, overlaps, READINESS_CHECKS, stayState } from '@tenant-housing/common/rules/stays';
import { fold } from '@tenant-housing/common/text/fold';
import { invalidField } from '../../errors.js';
import { dateColumn, numberColumn, pagesOf, textColumn } from '../../exports/tables.js';
import { listPeople } from './people.js';
import { listArrivals } from './readiness.js';
import { listRooms } from './rooms.js';

const yesOrNo = (t, isSo) => (isSo ? t('portfolio.yes') : t('portfolio.no'));

/** The columns that tables of stays share. */
export const stayColumns = (t) => ({
  name: textColumn(t('portfolio.columns.name'), 'userName'),
  company: textColumn(t('portfolio.columns.company'), 'companyName'),
  property: textColumn(t('portfolio.columns.property'), 'propertyName'),
  room: textColumn(t('portfolio.columns.room'), 'roomLabel'),
  start: dateColumn(t('portfolio.columns.start'), 'start'),
  end: dateColumn(t('portfolio.columns.end'), 'end'),
  project: textColumn(t('stays.project.title'), 'project'),
  phone: textColumn(t('stays.person.phone'), 'phone'),
  away: textColumn(t('stays.away.name'), ({ away = [] }) =>
    away.map(({ start, end }) => `${start} – ${end}`).join(', '),
  ),
});

/**
 * A row for each stay between `from` and `to`. A room that is vacant also gets a row that says so: vacant today,
 * as the portfolio counts, or throughout a period that leaves out today.
 */
function rowsOfRoom({ today }, { from = today, to, vacant, project }, room) {
  const place = { propertyName: room.propertyName, roomLabel: room.label, openReports: room.openReports };
  const stays = room.stays.filter((stay) => overlaps(stay, { start: from, end: to ?? stay.end }));
  const showsToday = from <= today && today <= (to ?? today);
  const isHeldToday = ({ start, end, closedAt }) => !closedAt && start <= today && today <= end;
  const isVacant = showsToday ? !stays.some(isHeldToday) : stays.length === 0;

  const next = showsToday ? room.stays.find(({ start, closedAt }) => !closedAt && start > today) : null;
  const vacancy = isVacant ? [{ ...place, state: 'vacant', nextStart: next?.start }] : [];
  if (vacant && showsToday) return vacancy;

  const listed = stays.filter((stay) => !project || fold(stay.project ?? '') === fold(project));
  const stateOf = (stay) => (stay.userId ? stayState(stay, today) : 'blocked');
  return [...vacancy, ...listed.map((stay) => ({ ...stay, ...place, state: stateOf(stay) }))];
}

export function roomsTable(call, filters, t) {
  if (filters.to < (filters.from ?? call.today)) throw invalidField('to', 'end_before_start');
  const { property, room, name, start, end, project, away } = stayColumns(t);
  return {
    name: t('portfolio.lists.rooms'),
    columns: [
      ...[property, room, name, start, end],
      textColumn(t('portfolio.columns.status'), ({ state }) => t(`portfolio.states.${state}`)),
      numberColumn(t('portfolio.columns.openReports'), 'openReports'),
      textColumn(t('portfolio.columns.note'), 'note'),
      ...[project, away],
      dateColumn(t('stays.nextBooking'), 'nextStart'),
    ],
    pages: pagesOf(call, listRooms, filters, (item) => rowsOfRoom(call, filters, item)),
  };
}

function rowsOfPerson({ name, stays, ...person }) {
  return (stays.length > 0 ? stays : [{}]).map((stay) => ({ ...stay, ...person, userName: name }));
}

export function peopleTable(call, filters, t) {
  const { name, company, property, room, start, end, project, phone, away } = stayColumns(t);
  return {
    name: t('portfolio.lists.people'),
    columns: [
      name,
      textColumn(t('portfolio.columns.email'), 'email'),
      textColumn(t('portfolio.columns.language'), 'language'),
      ...[company, property, room, start, end],
      textColumn(t('portfolio.columns.invite'), ({ inviteState }) => t(`stays.invite.${inviteState}`)),
      ...[project, phone, away],
      textColumn(t('stays.arrivalConfirmed'), (stay) =>
        stay.start <= call.today ? yesOrNo(t, stay.arrivedAt) : null,
      ),
    ],
    pages: pagesOf(call, listPeople, filters, rowsOfPerson),
  };
}

export function arrivalsTable(call, filters, t) {
  const { name, property, room, start, end, project, phone } = stayColumns(t);
  const checks = READINESS_CHECKS.map((check) =>
    textColumn(t(`portfolio.columns.${check}`), ({ readiness }) =>
      readiness && checksOf(readiness).includes(check) ? yesOrNo(t, readiness[check]) : null,
    ),
  );
  return {
    name: t('portfolio.lists.arrivals'),
    columns: [name, property, room, start, end, ...checks, project, phone],
    pages: pagesOf(call, listArrivals, filters),
  };
}
