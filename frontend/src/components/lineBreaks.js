// A line cuts a word that is too wide for it at any letter, unless the word offers a better place.
import { addressBreak } from '../platform/layout/addressBreak';

const SOFT_HYPHEN = '\u00ad';

// How the app's longest words begin. Browsers and iPhones cannot be relied on to hyphenate them.
const FIRST_PARTS = [
  'admini ankomst firma fraflytnings haste indflytnings invitations notifika reference tids tjekliste underskrifts',
  'abwei arbeits auszugs benach benachrichti bereitschafts bewohner check eingangs entschei firmen foto internet',
  'kleider referenz service trenn unter unterschrifts verlänge verlängerungs veröffent',
  'zimmer zugangs zurück zusammen über',
  'ammini necon nieprze nieprzy niedo previzua sfotogra zaktuali zakwate',
].flatMap((line) => line.split(' '));

const LONG_WORD = /[a-zà-ž]{10,}/gi;
const ADDRESS = /(\S{1,64}@\S+)/;
// Before the @, and before each dot but the last.
const ADDRESS_JOINT = /(?=@|\.\S{0,64}[.@]\w)/;

function hyphenated(word) {
  const joints = FIRST_PARTS.filter((part) => word.toLowerCase().startsWith(part)).map(
    ({ length }) => length,
  );
  const canBreakAt = (place) => joints.includes(place) && word.length - place > 3;
  return [...word].map((letter, place) => (canBreakAt(place) ? SOFT_HYPHEN : '') + letter).join('');
}

/** `text` as the children of a Text, with places to break its e-mail addresses and, if `isLarge`, its long words. */
export function withLineBreaks(text, { isLarge, isCopyable }) {
  const prose = (piece) => (isLarge && !isCopyable ? piece.replace(LONG_WORD, hyphenated) : piece);
  if (!text.includes('@')) return prose(text);
  return text
    .split(ADDRESS)
    .flatMap((piece, place) =>
      ADDRESS.test(piece)
        ? piece
            .split(ADDRESS_JOINT)
            .flatMap((part, joint) => [
              joint > 0 && addressBreak({ key: `${place}.${joint}`, isCopyable }),
              part,
            ])
        : prose(piece),
    );
}
