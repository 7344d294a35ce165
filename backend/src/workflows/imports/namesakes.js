import { fold } from '@tenant-housing/common/text/fold';
import { groupBy } from '../../groupBy.js';
import { nameKey } from './entries.js';

/** Excel saves a letter that its code page lacks as ?. */
export const hasLostLetters = (name) => /[?\ufffd]/.test(name);

/** "Wójcik, Łukasz" is "Lukasz Wojcik". */
export const personKey = (name) =>
  nameKey(
    fold(name)
      .split(/[\s,]+/)
      .sort()
      .join(''),
  );

/** Both are `nameKey`s. */
const differInLostLetters = (one, other) =>
  one.length === other.length &&
  [...one].every((letter, index) => letter === other[index] || hasLostLetters(letter + other[index]));

/** A function from a name to those of the `people` who have it, or had it before a correction. */
export function createNameFinder(people) {
  const known = people.flatMap((person) =>
    person.names.map((name) => ({ person, name, key: nameKey(name) })),
  );
  const byKey = groupBy(known, ({ name }) => personKey(name));
  const damaged = known.filter(({ name }) => hasLostLetters(name));
  return (name) => {
    const key = nameKey(name);
    const matches =
      byKey.get(personKey(name)) ??
      (hasLostLetters(name) ? known : damaged).filter((other) => differInLostLetters(key, other.key));
    return [...new Set(matches.map(({ person }) => person))];
  };
}
