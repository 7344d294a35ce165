import { notify } from '../../events/notices.js';

export const stayParams = ({ roomLabel, propertyName, start, end }) => ({
  room: roomLabel,
  property: propertyName,
  start,
  end,
});

/** Someone whose invite is held back has not heard of the app, so their first mail must be the invite. */
export const knowsOfTheApp = (eb) =>
  eb.or([
    eb('users.activatedAt', 'is not', null),
    eb.exists(
      eb
        .selectFrom('invites')
        .select('invites.id')
        .whereRef('invites.userId', '=', 'users.id')
        .where('invites.mailId', 'is not', null),
    ),
  ]);

/** Tells the stay's resident under the bell and by mail. */
export async function tellResident(call, stay, text, params) {
  if (!stay.userId) return;
  const resident = call.db.selectFrom('users').select('id').where('id', '=', stay.userId);
  await notify(call, stay.userId, {
    text,
    params: { ...stayParams(stay), ...params },
    link: '/home',
    mail: Boolean(await resident.where(knowsOfTheApp).executeTakeFirst()),
  });
}
