// An invite comes unasked, so it says who is behind it.

const involvedIn = ({ db }, invite, stay) =>
  db
    .selectFrom('users')
    .leftJoin('companies as employer', 'employer.id', 'users.companyId')
    .leftJoin('users as inviter', (join) =>
      join.on('inviter.id', '=', invite.invitedBy).on('inviter.erasedAt', 'is', null),
    )
    .leftJoin('companies as booker', 'booker.id', 'inviter.companyId')
    .leftJoin('properties', (join) => join.on('properties.id', '=', stay?.propertyId ?? null))
    .select([
      'employer.name as employer',
      'inviter.name as inviter',
      'booker.name as booker',
      'address',
      'city',
    ])
    .where('users.id', '=', invite.userId)
    .executeTakeFirst();

/** The `word` of an invite's mail `part`. `stay` is the one that it tells of, if any. */
export async function inviteWording(call, invite, stay, { text, params = {} }) {
  const { employer, inviter, booker, address, city } = await involvedIn(call, invite, stay);
  return ({ t, format }) => {
    const operator = t('mail.operator');
    const name = inviter ? `${inviter} (${booker ?? operator})` : operator;
    const facts = [
      stay && `${t('home.house.address')}: ${address || city}`,
      employer && `${t('admin.person.company')}: ${employer}`,
    ];
    const paragraphs = [
      stay ? t('mail.booked', { ...format.params(params), name }) : t('mail.invited', { name }),
      facts.filter(Boolean).join('\n'),
      t(`${text}.body`),
    ];
    return { title: t(`${text}.title`, params), body: paragraphs.filter(Boolean).join('\n\n') };
  };
}
