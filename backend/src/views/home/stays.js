import { addDays, endOfDay, startOfDay } from '@tenant-housing/common/rules/dates';
import { HELP_AFTER_CLOSING_DAYS, isDoorCodeWindowOpen } from '@tenant-housing/common/rules/stays';
import { sql } from 'kysely';
import { visibleStays } from '../../policies/stays.js';
import { stayCases } from '../../services/cases/ofStay.js';
import { withAway } from '../../services/stays/away.js';
import { isNotCalledOff, staysWithNames, withStatus } from '../../records/stays.js';

const NO_CODES = {
  doorCode: null,
  doorCodeChangedAt: null,
  doorCodeLapsesAt: null,
  entranceCode: null,
  entranceCodeChangedAt: null,
  wifiName: null,
  wifiPassword: null,
};

const NO_FACTS = {
  address: null,
  wayIn: null,
  wayInTranslations: {},
  photoKey: null,
  entrancePhotoKey: null,
};

/** The one place where a resident's codes are let through or held back. */
function asSeenToday(stay, { today, settings }) {
  if (isDoorCodeWindowOpen(stay, today)) {
    return { ...stay, doorCodeLapsesAt: endOfDay(settings.timeZone, stay.end) };
  }
  return { ...stay, ...NO_CODES, ...(stay.closedAt && NO_FACTS) };
}

/** The resident's open stays and those that closed lately: the room of today first, and closed ones last. */
export async function homeStays(call) {
  const { db, user, today, settings } = call;
  const closedSince = startOfDay(settings.timeZone, addDays(today, -HELP_AFTER_CLOSING_DAYS));
  const stays = await staysWithNames(db)
    .leftJoin('companies', 'companies.id', 'stays.companyId')
    .select(['companies.name as companyName', 'doorCode', 'doorCodeChangedAt'])
    .select(['city', 'address', 'wayIn', 'wayInTranslations', 'photoKey', 'entrancePhotoKey'])
    .select(['entranceCode', 'entranceCodeChangedAt', 'wifiName', 'wifiPassword'])
    .where(visibleStays(user))
    .where((eb) =>
      eb.or([eb('closedAt', 'is', null), eb.and([eb('closedAt', '>=', closedSince), isNotCalledOff(eb)])]),
    )
    .orderBy(sql`"closedAt" is not null`)
    .orderBy(sql`"end" < ${today}`)
    .orderBy(sql`start > ${today}`)
    .orderBy(sql`case when start > ${today} then start else '' end`)
    .orderBy('start', 'desc')
    .execute();
  return (await withAway(call, stays)).map((stay) => asSeenToday(withStatus(stay, today), call));
}

/** Each stay's latest request to extend, by stay. */
export async function latestExtensions({ db }, stayIds) {
  const requests = await stayCases(db, 'extension')
    .select(['id', 'stayId', 'status', 'requestedEnd', 'grantedEnd', 'activityAt'])
    .where('stayId', 'in', stayIds)
    .orderBy('id')
    .execute();
  return new Map(requests.map((request) => [request.stayId, request]));
}
