// The locale files mark with soft hyphens where a long word may break, since browsers and iPhones cannot be
// relied on to know. They are put in only as a text is shown, so that none is stored, copied or sent.
const SOFT_HYPHEN = '\u00ad';
const WORD = /[a-zà-žșț\u00ad]+/gi;

export const withoutSoftHyphens = (text) => text.replaceAll(SOFT_HYPHEN, '');

function markedWords(texts) {
  const marked = JSON.stringify(texts)
    .match(WORD)
    .filter((word) => word.includes(SOFT_HYPHEN));
  return new Map(marked.map((word) => [withoutSoftHyphens(word), word]));
}

/** Returns a function that puts soft hyphens into those words of any text that `texts` has them in. */
export function createHyphenator(texts) {
  let words;
  return (text) => text.replace(WORD, (word) => (words ??= markedWords(texts)).get(word) ?? word);
}
