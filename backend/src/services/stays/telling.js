import { notify } from '../../events/notices.js';

export const bookingOf = ({ roomLabel, propertyName, start, end }) => ({
  room: roomLabel,
  property: propertyName,
  start,
  end,
});

/** Someone whose invite is held back has not heard of the app, so their first mail must be the invite. */
const knowsOfTheApp = ({ db }, userId) =>
  db
    .selectFrom('users')
    .select('users.id')
    .leftJoin('invites', 'invites.userId', 'users.id')
    .where('users.id', '=', userId)
    .where((eb) => eb.or([eb('activatedAt', 'is not', null), eb('mailId', 'is not', null)]))
    .executeTakeFirst();

/** Tells the stay's resident under the bell and by mail. */
export async function tellResident(call, stay, text, params) {
  if (!stay.userId) return;
  await notify(call, stay.userId, {
    text,
    params: { ...bookingOf(stay), ...params },
    link: '/home',
    mail: Boolean(await knowsOfTheApp(call, stay.userId)),
  });
}
