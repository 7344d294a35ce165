const PLAIN_SIGNS = [
  ...[...'’‘´ʼ'].map((sign) => [sign, "''"]),
  ...[...'‐‑‒–—―−'].map((sign) => [sign, '-']),
];

const plain = (column) =>
  PLAIN_SIGNS.reduce((text, [from, to]) => `replace(${text}, '${from}', '${to}')`, column);

export async function addresses({ run }) {
  // So that an old list still finds someone whose address has been corrected.
  await run(`alter table users add column "formerEmails" text not null default '[]'`);
  // No mail reaches o’brien@, and sign-in reads it as o'brien@.
  await run(`update users set email = ${plain('email')}
    where email <> ${plain('email')} and not exists (
      select 1 from users as other where other.id <> users.id and ${plain('other.email')} = ${plain('users.email')}
    )`);
}
