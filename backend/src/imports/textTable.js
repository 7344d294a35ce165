import Papa from 'papaparse';
import { datesIn } from './dates.js';
import { fieldOfHeading } from './headings.js';
import { languageOf } from './languages.js';
import { ListRefusal } from './ListRefusal.js';
import { looksLikePhone } from './people.js';

const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 10_000;
const RECIPIENT = /\s*(?:"([^"]{1,200})" ?|([^"<>;\t\n]{1,200}))<([^<>\s@]+@[^<>\s]+)>[;,]?/gy;

const isUnderstood = (cell) =>
  /^[^\s,;|]+@[^\s,;|]+$|^[^<;|\t]+<[^<>]+>$/.test(cell) ||
  (!/[,;|\t]/.test(cell) &&
    Boolean(fieldOfHeading(cell) || languageOf(cell) || looksLikePhone(cell) || datesIn(cell).length));

/** The separator that leaves most cells with a meaning. Counting separators fails on titles and "Nowak, Anna". */
function separatorOf(text) {
  const scores = SEPARATORS.map((delimiter) => {
    const cells = Papa.parse(text.slice(0, SAMPLE_LENGTH), { delimiter }).data.flat();
    return cells.filter((cell) => isUnderstood(cell.trim())).length;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

/** Typed lists line their columns up with spaces, or have single spaces from the address or the dates on. */
function withTabsForSpaces(text) {
  if (/[\t;|]|@\S*,|,\s*\S*@/.test(text.slice(0, SAMPLE_LENGTH))) return text;
  if (!/[@,]/.test(text)) return text.replace(/ {2,}| (?=\+\d)|(?<![-–]) (?=\d{1,4}[-./]\d\d?[-./])/g, '\t');
  if (/\S {2,}\S.*@|@.*\S {2,}\S/.test(text.slice(0, SAMPLE_LENGTH))) return text.replace(/ {2,}/g, '\t');
  return text.replace(/ ([^\s<(@]{1,64}@.*)/g, (_, fromAddress) => `\t${fromAddress.replaceAll(' ', '\t')}`);
}

/** The rows of a CSV file or of pasted text, as arrays of cells. */
export function readTextTable(written) {
  // Recipients copied from a mail program: Ana Pop <ana@…>; "Lis, Jan" <jan@…>
  if (!written.replace(RECIPIENT, '').trim()) {
    return [...written.matchAll(RECIPIENT)].map(([, quoted, plain, address]) => [quoted ?? plain, address]);
  }
  const text = withTabsForSpaces(written.replace(/\r\n?/g, '\n'));
  const delimiter = separatorOf(text);
  // A quote opens a cell only as its first character.
  const tight = text.replace(new RegExp(`[${delimiter}] +"`, 'g'), `${delimiter}"`);
  const { data, errors } = Papa.parse(tight, { delimiter, newline: '\n' });
  const unclosed = errors.find(({ code }) => code === 'MissingQuotes');
  if (unclosed) throw new ListRefusal('unclosed_quote', { line: unclosed.row + 1 });
  return data;
}
