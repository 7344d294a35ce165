// A line cuts a word that is too wide for it at any letter, unless the word offers a better place.
import { addressBreak } from '../platform/layout/addressBreak';

const ADDRESS = /(\S{1,64}@\S+)/;
// Before the @, and before each dot but the last.
const ADDRESS_JOINT = /(?=@|\.\S{0,64}[.@]\w)/;

/** `text` as the children of a Text, with places to break its e-mail addresses and, with `hyphenate`, its long words. */
export function withLineBreaks(text, { hyphenate, isCopyable }) {
  const prose = (piece) => (hyphenate && !isCopyable ? hyphenate(piece) : piece);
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
