// A mail may wait for months, while the mail server or this one is down. What it says must still hold when it goes.
import { DAY, later } from '@tenant-housing/common/rules/dates';
import { startCall, transact } from '../../database/write.js';
import { currentNoticePart } from '../../services/houseNotices/announcing.js';
import { inviteExpiry, staysLeftTo } from '../../services/invites/invites.js';
import { inviteWording } from '../../services/invites/wording.js';
import { stayParams } from '../../services/stays/residentNotices.js';

const NEWS_LIFE = 30 * DAY;

const changeInvite = (runtime, { id, mailId }, changes) =>
  transact(runtime, null, ({ db }) =>
    db.updateTable('invites').set(changes).where('id', '=', id).where('mailId', '=', mailId).execute(),
  );

/** The parts to send now, or null when the mail no longer applies. */
export async function currentParts(runtime, mail, reader) {
  const call = startCall(runtime, reader);
  const { db, now } = call;
  const parts = JSON.parse(mail.parts);
  const [part] = parts;
  if (mail.houseNoticeId) {
    const current = await currentNoticePart(call, mail.houseNoticeId, part);
    return current && [current];
  }

  const hasWaited = (time) => mail.createdAt < later(now, -time);
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('userId', '=', mail.userId)
    .where('mailId', '=', mail.id)
    .executeTakeFirst();
  if (!invite) return hasWaited(NEWS_LIFE) ? null : parts;

  const worded = async (current, stay) => [
    { ...current, word: await inviteWording(call, invite, stay, current) },
  ];
  if (!part.params?.room) return invite.expiresAt > now ? worded(part) : null;

  const stays = await staysLeftTo(call, mail.userId).execute();
  const stay = stays.find(({ id }) => id === invite.stayId) ?? stays[0];
  if (!stay) {
    await changeInvite(runtime, invite, { mailId: null });
    return null;
  }
  // The mail promises the invite's full number of days.
  if (hasWaited(DAY)) await changeInvite(runtime, invite, { expiresAt: inviteExpiry(now) });
  return worded({ ...part, params: stayParams(stay) }, stay);
}
