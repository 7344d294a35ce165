import { LANGUAGES } from '@tenant-housing/common/rules/limits';
import { fold } from '@tenant-housing/common/text/fold';

const OTHER_NAMES = {
  da: ['dk'],
  en: ['gb', 'eng'],
  de: ['ger', 'deu'],
  pl: ['pol', 'polska', 'poloneza', 'polona'],
  it: ['ita'],
  ro: ['rom', 'rum', 'romeno'],
};

const nameIn = (reader, language) => new Intl.DisplayNames(reader, { type: 'language' }).of(language);

const LANGUAGE_BY_NAME = new Map(
  LANGUAGES.flatMap((language) =>
    [language, ...OTHER_NAMES[language], ...LANGUAGES.map((reader) => nameIn(reader, language))].map(
      (name) => [fold(name), language],
    ),
  ),
);

/** The code of the language that a cell names first: "Polsk", "PL", "pl-PL" and "Polish/English" give `pl`. */
export function languageOf(cell) {
  const [first] = fold(cell.normalize('NFKC'))
    .replace(/^(jezyk|limba|lingua) /, '')
    .split(/\s*[-_/,;(+.]/);
  return LANGUAGE_BY_NAME.get(first);
}
