// Each list of the portfolio as a CSV file, with the filters that the list takes.
import { checksOf, READINESS_CHECKS } from '@tenant-housing/common/rules/stays';
import { csvStream } from '../../exports/csv.js';
import { maskForReader } from '../../policies/masking/maskCodes.js';
import { translatorFor } from '../../texts.js';
import { listPeople } from './people.js';
import { listArrivals } from './readiness.js';
import { listRooms } from './rooms.js';

/** `cellsOf(t, item)` gives an item's rows, each keyed by column. */
const exportOf =
  (name, list, columns, cellsOf) =>
  async (call, { language = call.user.language, ...filters }) => {
    const t = await translatorFor(language);
    const content = csvStream({
      language,
      headings: columns.map((column) => t(`portfolio.columns.${column}`)),
      loadPage: async (page) => maskForReader(call, await list(call, { ...filters, ...page })),
      rowsOf: (item) => cellsOf(t, item).map((cells) => columns.map((column) => cells[column])),
    });
    return { content, fileName: `${name}-${call.today}.csv` };
  };

const placeOf = (stay) => ({ ...stay, property: stay.propertyName, room: stay.roomLabel });

export const exportRooms = exportOf(
  'rooms',
  listRooms,
  ['property', 'room', 'name', 'start', 'end', 'status', 'openReports', 'note'],
  (t, { propertyName, label, stays, openReports }) => {
    const room = { property: propertyName, room: label, openReports };
    if (stays.length === 0) return [{ ...room, status: t('portfolio.states.vacant') }];
    return stays.map((stay) => ({
      ...stay,
      ...room,
      name: stay.userName,
      status: stay.id && !stay.userId ? t('portfolio.states.blocked') : t(`status.${stay.status}`),
    }));
  },
);

export const exportPeople = exportOf(
  'people',
  listPeople,
  ['name', 'email', 'language', 'company', 'property', 'room', 'start', 'end', 'invite'],
  (t, { name, email, language, companyName, inviteState, stays }) => {
    const person = { name, email, language, company: companyName, invite: t(`stays.invite.${inviteState}`) };
    return stays.length === 0 ? [person] : stays.map((stay) => ({ ...placeOf(stay), ...person }));
  },
);

export const exportArrivals = exportOf(
  'arrivals',
  listArrivals,
  ['name', 'property', 'room', 'start', 'end', ...READINESS_CHECKS],
  (t, stay) => {
    const answer = (check) => [check, stay.readiness[check] ? t('portfolio.yes') : t('portfolio.no')];
    const checks = stay.readiness ? checksOf(stay.readiness) : [];
    return [{ ...placeOf(stay), name: stay.userName, ...Object.fromEntries(checks.map(answer)) }];
  },
);
