export const MASK = '••••••';

/** What a screen reader says for a secret: character by character, and only while it is shown. */
export function spoken(t, name, secret, isShown) {
  if (!isShown) return t('home.code.masked', { name });
  const words = { '#': t('home.code.hash'), '*': t('home.code.star'), ' ': t('home.code.space') };
  return `${name}: ${Array.from(secret, (character) => words[character] ?? character).join(', ')}`;
}
