import { DISTINCT_SHAPES } from '../../platform/layout/fonts';

export const MASK = '••••••';

/** What a screen reader says for a secret: character by character, and only while it is shown. */
export function spoken(t, name, secret, isShown) {
  if (!isShown) return t('home.code.masked', { name });
  const words = { '#': t('home.code.hash'), '*': t('home.code.star'), ' ': t('home.code.space') };
  return `${name}: ${Array.from(secret, (character) => words[character] ?? character).join(', ')}`;
}

/** The style of a code's text. Among digits alone, a plain zero reads better. */
export const letteringOf = (code) => /[a-z]/i.test(code) && DISTINCT_SHAPES;
