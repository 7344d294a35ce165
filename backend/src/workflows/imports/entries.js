// An entry is one row of a list on its way through a preview: what was `given`, and what would come of it.
import { checkInput } from '@tenant-housing/common/rules/inputs/problems';
import { fold } from '@tenant-housing/common/text/fold';

export const toEntry = (given) => ({ line: given.line, given, action: null, errors: [], notices: [] });

export const isSound = (entry) => entry.errors.length === 0;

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

/** Names as two lists spell them: "Nordvind A/S" is "nordvind a/s.", and "Værelse 2 A" is "vaerelse 2a". */
export const nameKey = (name) => fold(name.normalize('NFKC')).replace(/[\s,'’`´]|[.]+$/g, '');
