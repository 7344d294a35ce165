import { isDoorCodeWindowOpen } from '@tenant-housing/common/rules/stays';
import { pageOf } from '../../database/paging.js';
import { found } from '../../errors.js';
import { groupBy } from '../../groupBy.js';
import { noticedProperties } from '../../policies/houseNotices.js';

const ORDER = { start: 'houseNotices.start', id: 'houseNotices.id' };

/** One row for each notice and property that the caller may know of. */
const postings = (call) =>
  call.db
    .selectFrom('houseNotices')
    .innerJoin('houseNoticePlaces', 'noticeId', 'houseNotices.id')
    .innerJoin('properties', 'properties.id', 'houseNoticePlaces.propertyId')
    .where(noticedProperties(call));

const visibleNotices = (call) => postings(call).selectAll('houseNotices').distinct();
const currentNotices = (call) => visibleNotices(call).where('endsAt', '>', call.now);

/** The ids of the properties in which the caller has a room today. */
async function homesOf({ db, user, today }) {
  const stays = await db
    .selectFrom('stays')
    .innerJoin('rooms', 'rooms.id', 'stays.roomId')
    .select(['propertyId', 'start', 'end', 'closedAt'])
    .where('userId', '=', user.id)
    .execute();
  return stays.filter((stay) => isDoorCodeWindowOpen(stay, today)).map(({ propertyId }) => propertyId);
}

async function asSeenByCaller(call, notices) {
  if (notices.length === 0) return [];
  const ids = notices.map(({ id }) => id);
  const rows = await postings(call)
    .select(['noticeId', 'properties.id', 'properties.name'])
    .where('noticeId', 'in', ids)
    .orderBy('properties.sortKey')
    .execute();
  const propertiesOf = groupBy(rows, ({ noticeId }) => noticeId);
  const homes = notices.some(({ text, masked }) => text !== masked) ? await homesOf(call) : [];
  return notices.map((notice) => {
    const properties = propertiesOf.get(notice.id) ?? [];
    const getsCodes = call.user.role === 'staff' || properties.some(({ id }) => homes.includes(id));
    return {
      ...notice,
      text: getsCodes ? notice.text : notice.masked,
      properties,
      propertyId: properties.length === 1 ? properties[0].id : null,
    };
  });
}

/** Also one that has ended. Undefined if it was never for the caller. */
export async function findHouseNotice(call, id) {
  const notices = await visibleNotices(call).where('houseNotices.id', '=', id).execute();
  return (await asSeenByCaller(call, notices))[0];
}

export const loadHouseNotice = async (call, id) => found(await findHouseNotice(call, id));

export async function listHouseNotices(call, { propertyId, ...page }) {
  const notices = currentNotices(call).$if(Boolean(propertyId), (all) =>
    all.where('properties.id', '=', propertyId),
  );
  const { items, next } = await pageOf(notices, page, ORDER);
  return { items: await asSeenByCaller(call, items), next };
}
