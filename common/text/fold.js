// These letters carry their mark inside, so NFD does not split it off.
const PLAIN_LETTERS = { ł: 'l', ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', đ: 'd', ð: 'd', þ: 'th', ı: 'i' };

/** Text as search compares it: without case or accents, so that Lukasz finds Łukasz. */
export const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøæœßđðþı]/g, (letter) => PLAIN_LETTERS[letter]);

/** A key that sorts as people do: room 2 before room 10. */
export const naturalSortKey = (text) => fold(text).replace(/\d+/g, (digits) => digits.padStart(8, '0'));
