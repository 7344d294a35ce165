import { plainAddress } from '@tenant-housing/common/rules/emails';

// A letter that the file's code page lacks is saved as ?, and the wrong code page reads Ł as £.
const NAME = /^(?=.*\p{L})[\p{L}?\ufffd¡-¿][\p{L}\p{M}?\ufffd¡-¿ .,'’`-]*$/u;
const SUFFIX = /^(jr|sr|jun|sen|ii|iii)\.?$/i;
const SURNAME_THEN_REST = /^((?:(?:d[aeiu]|de[lr]|dell[ao]|dal|l[aeo]|v[ao]n) )*\S+) (.+)$/i;

export const hasAddress = (cell) => /\S[@＠]\S/.test(cell);

/** A list typed in a mail has "1. Ana Pop - " for a name. */
export const withoutBullet = (cell) => cell.replace(/^(\d+[.)]|[-–•*]) ?| [-–:]$/g, '');

export const looksLikeName = (cell) => NAME.test(cell);

export const isFullName = (cell) => looksLikeName(cell) && cell.includes(' ');

/** Only a country code tells a phone number from a staff number. */
export const looksLikePhone = (cell) => /^\+[\d ()/-]{8,20}$/.test(cell);

/** The address in "mailto:ana@…" or "Ana <ana@…>". Any other cell stays as typed, to be shown with its error. */
export function addressOf(cell) {
  const bracketed = cell.match(/^[^@]*[<(]([^<>()]+@[^<>()]+)[>)]$/)?.[1];
  return plainAddress(bracketed ?? cell);
}

const nameBesideAddress = (cell) => cell.match(/^"?([^@"]+?)"? ?[<(].+@/)?.[1] ?? '';

function givenNameFirst(name) {
  const parts = name.split(/ ?, ?/);
  return parts.length === 2 && !SUFFIX.test(parts[1]) ? `${parts[1]} ${parts[0]}`.trim() : name;
}

/** One name, given name first, from whichever name columns a list has. */
export function nameOf({ name, surnameFirst, firstName, middleName, lastName, email = '' }) {
  const join = (given, family) => [given, middleName, family].filter(Boolean).join(' ');
  if (firstName && lastName) return join(firstName, lastName);
  // Beside "Vorname", "Name" is the surname; beside "Cognome", "Nome" is the given name.
  const part = firstName || lastName;
  if (name && part && !` ${name} `.includes(` ${part} `)) return join(firstName || name, lastName || name);
  if (surnameFirst && !surnameFirst.includes(',')) return surnameFirst.replace(SURNAME_THEN_REST, '$2 $1');
  return givenNameFirst(withoutBullet(name || surnameFirst || part || nameBesideAddress(email)));
}
