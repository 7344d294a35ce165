// An entry is one row of a list on its way through a preview: what was `given`, and what would come of it.
import { checkInput } from '@tenant-housing/common/rules/inputs/problems';
import { fold } from '@tenant-housing/common/text/fold';

export const toEntry = (given) => ({
  line: given.line,
  given,
  placeKey: given.room && nameKey(given.property + given.room),
  action: null,
  errors: [],
  notices: [],
  updates: [],
});

export const isSound = (entry) => entry.errors.length === 0;

/** Whether the entry is sound and tells of a stay. */
export const hasPeriod = (entry) => isSound(entry) && Boolean(entry.start);

export const hasSameDates = (one, other) => one.start === other.start && one.end === other.end;

export function addError(entry, field, code, params) {
  entry.errors.push({ line: entry.line, field, code, params });
}

/** A notice says what will differ from the row, and does not hold it back. */
export function addNotice(entry, code, params) {
  entry.notices.push({ code, params });
}

/** Parses `cells` into the entry, or gives it an error for each cell at fault. */
export function checkCells(entry, schema, cells) {
  const { value, fields = {} } = checkInput(schema, cells);
  Object.assign(entry, cells, value);
  for (const [field, { code, count }] of Object.entries(fields)) {
    addError(entry, field, cells[field] ? code : 'required', { value: cells[field], count });
  }
}

/** Names as two lists spell them: "Nordvind A/S" is "nordvind a/s.", "Værelse 2 A" is "vaerelse 2a", and 1,04 is 1.04. */
export const nameKey = (name) =>
  fold(name.normalize('NFKC'))
    .replace(/(\d),(?=\d\d?$)/, '$1.')
    .replace(/[\s,'’`´]|[.]+$/g, '');

export const namesRoomOf = ({ placeKey }, stay) =>
  (stay.placeKeys ??= [stay.roomLabel, stay.propertyName + stay.roomLabel].map(nameKey)).includes(placeKey);

/** A spreadsheet drops a number's plus sign and leading zeros. */
export const phoneKey = (phone) => phone?.replace(/^[\D0]+|\D/g, '');

/** What a spreadsheet makes of a code or a room that it takes for a number or a date: 4711.0, 4.711, 4,7E+03, 14-Feb. */
const REFORMATTED = [
  /^\d+[.,]0+$/,
  /^[1-9]\d{0,2}([.,'’ ]\d{3})+([.,]0+)?$/,
  /^\d([.,]\d+)?e[+-]\d+$/i,
  /^\d{4}-\d\d-\d\d$|^\d\d?[-./]\d\d?[-./]\d{4}$|^\d\d?\/\d\d?\/\d\d$/,
  /^\d\d[-. ]+\p{L}\p{Ll}{2}\.?$|^\p{L}\p{Ll}{2}\.?[-.]\d\d$/u,
];

const numberIn = (text) => (/^[\d.]+$/.test(text) ? Number(text) : NaN);

/** Beside `knownRooms`, 7 and 1.1 are also what is left of 007 and 1.10. */
export function pointOutReformatted(entry, field, knownRooms = []) {
  const value = entry.given[field];
  const number = numberIn(nameKey(value));
  const hasLostZeros = knownRooms.some(
    ({ label }) => label.length > value.length && numberIn(label) === number,
  );
  if (hasLostZeros || REFORMATTED.some((form) => form.test(value)))
    addNotice(entry, 'reformatted', { value });
}
