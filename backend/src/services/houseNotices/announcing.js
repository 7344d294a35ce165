import { wordHouseNotice } from '@tenant-housing/common/text/houseNotices';
import { dotted } from '@tenant-housing/common/text/names';
import { publish } from '../../events/hints.js';
import { queueForMany } from '../../mail/queue.js';
import { concernsStay } from '../../policies/houseNotices.js';
import { knowsOfTheApp } from '../stays/residentNotices.js';
import { findHouseNotice } from './reading.js';

/** The residents and contacts whom a notice is for. */
function audienceOf({ db, today }, id) {
  const rooms = db
    .selectFrom('houseNotices')
    .innerJoin('houseNoticePlaces', 'noticeId', 'houseNotices.id')
    .innerJoin('rooms', 'rooms.propertyId', 'houseNoticePlaces.propertyId')
    .where('houseNotices.id', '=', id);
  const residents = rooms.innerJoin('stays', 'stays.roomId', 'rooms.id').where(concernsStay(today));
  return db
    .selectFrom('users')
    .select((eb) => [
      'id',
      eb.and([eb('email', 'is not', null), eb('wantsMail', '=', 1), knowsOfTheApp(eb)]).as('getsMail'),
    ])
    .where('deactivatedAt', 'is', null)
    .where((eb) =>
      eb.or([
        eb('users.id', 'in', residents.select('stays.userId')),
        eb('role', '=', 'company').and('users.companyId', 'in', rooms.select('contractCompanyId')),
      ]),
    )
    .execute();
}

/** Tells those whom it is for that it was `posted`, `changed` or `ended`, in place of any mail that has not gone yet. */
export async function announceHouseNotice(call, { id, changedAt }, news) {
  const audience = await audienceOf(call, id);
  const unsent = await call.db
    .deleteFrom('mails')
    .where('houseNoticeId', '=', id)
    .where('status', '!=', 'sent')
    .returning(['userId', 'nextAttemptAt', 'lastError'])
    .execute();
  // A mail that is leased, and has not failed, may be arriving at this moment.
  const stopped = unsent.filter((mail) => mail.lastError || mail.nextAttemptAt <= call.now);
  const unaware = new Set(news === 'ended' && !changedAt ? stopped.map(({ userId }) => userId) : []);
  const idsOf = (people) => people.map((person) => person.id);

  const readers = audience.filter((person) => person.getsMail && !unaware.has(person.id));
  await queueForMany(call, idsOf(readers), [{ text: 'houseNotices.mail', news }], { houseNoticeId: id });
  publish(
    call,
    'status:changed',
    { staff: true, userIds: idsOf(audience) },
    { kind: 'house_notice', id, about: news },
  );
}

/** A mail's `part` as the notice stands now for the caller, or null when it is over or no longer for them. */
export async function currentNoticePart(call, id, part) {
  const notice = await findHouseNotice(call, id);
  if (!notice || (part.news === 'ended' ? notice.end < call.today : notice.endsAt <= call.now)) return null;

  function word(texts) {
    const { title, period } = wordHouseNotice(texts, notice);
    const subject = texts.t(`houseNotices.subjects.${part.news}`, { notice: dotted([title, period]) });
    const places = notice.properties.map(({ name }) => name).join(', ');
    const paragraphs = [`${subject}\n${places}`, notice.masked, texts.t('houseNotices.mail.body')];
    return { title: subject, body: paragraphs.filter(Boolean).join('\n\n') };
  }
  return { ...part, word, link: call.user.role === 'resident' ? '/home' : '/house-notices' };
}
