// The font has Latin, Greek and Cyrillic, and would draw anything else as a box.
import anyAscii from 'any-ascii';

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/**
 * `spell(value)` gives `value` with each run of characters that `font` lacks in Latin letters, such as
 * [KaoXiang] or [:thumbsup:], at any depth. `wasNeeded` then tells whether there was one.
 */
export function createSpeller(font) {
  const drawn = font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint));
  const lacking = new RegExp(`[^\\n${drawn.map((one) => `\\u{${one.toString(16)}}`).join('')}]+`, 'gu');
  const speller = { wasNeeded: false, spell };

  function spellRun(run) {
    if (run.trim() === '') return ' ';
    speller.wasNeeded = true;
    return `[${anyAscii(run).replace(/\p{Cc}/gu, '') || '?'}]`;
  }

  function spell(value) {
    if (typeof value === 'string') return value.normalize().replace(INVISIBLE, '').replace(lacking, spellRun);
    if (Array.isArray(value)) return value.map(spell);
    if (value?.constructor !== Object) return value;
    return Object.fromEntries(Object.entries(value).map(([name, part]) => [name, spell(part)]));
  }

  return speller;
}
