/* global console */
import { I18n, useMakePlural as withPluralRule } from 'i18n-js';
import { da, de, en, it, pl, ro } from 'make-plural/plurals';
import { withoutSoftHyphens } from './hyphens.js';

// Hermes has no Intl.PluralRules.
const PLURAL_RULES = { da, de, en, it, pl, ro };

// Italian joins an article to the days that are spoken with a vowel first: dal 7 gen, but dall’8 gen.
const ELIDED = {
  it: { 'il ': 'l’', 'Il ': 'L’', 'al ': 'all’', 'dal ': 'dall’', 'Dal ': 'Dall’', 'del ': 'dell’' },
};
const DAY_WITH_A_VOWEL = /^(1|8|11) /;

/** An abbreviation such as the Danish "8. jan." also ends its sentence. */
const withStop = (value, stop) => (value.endsWith('.') ? value : value + stop);

/** The reader still gets the rest of the text. The logged error fails whichever test meets it. */
function missingValue(text, param) {
  console.error(`No value for %{${param}} in: ${text}`);
  return '';
}

/**
 * `t(key, params)` for one language's texts. `count` picks the plural form, and any text may name the `operator`.
 * What it gives holds none of the texts' soft hyphens: see hyphens.js.
 */
export function createTranslator(language, texts, operatorName) {
  const everywhere = { operator: operatorName ?? texts.navigation?.appName };
  const i18n = new I18n({}, { locale: language });
  // The constructor would copy every text, which is felt at a slow phone's start.
  i18n.translations[language] = texts;
  i18n.pluralization.register(language, withPluralRule({ pluralizer: PLURAL_RULES[language] }));
  // One pass, so that a user's text that looks like a placeholder stays text.
  i18n.interpolate = (_, text, params) =>
    withoutSoftHyphens(text).replace(/(\b\w+ |)%\{(\w+)\}(\.?)/g, (__, wordBefore, param, stop) => {
      const value = `${params[param] ?? everywhere[param] ?? missingValue(text, param)}`;
      const elided = DAY_WITH_A_VOWEL.test(value) && ELIDED[language]?.[wordBefore];
      return (elided || wordBefore) + withStop(value, stop);
    });
  // Caches the texts without params, which a screen asks for at every render.
  const fixed = {};
  return (key, params) => (params ? i18n.t(key, params) : (fixed[key] ??= i18n.t(key)));
}
