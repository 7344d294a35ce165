import { createFormats } from '@tenant-housing/common/text/formats';

const translators = new Map();

/** `t(key, params)` for a language, loaded on first use. */
export async function translatorFor(language, operatorName) {
  const key = `${language} ${operatorName}`;
  if (!translators.has(key)) {
    const { createTranslator } = await import('@tenant-housing/common/text/translator');
    const { default: texts } = await import(`@tenant-housing/common/locales/${language}/index`);
    translators.set(key, createTranslator(language, texts, operatorName));
  }
  return translators.get(key);
}

/** What a mail, a PDF or an export needs to address its reader. */
export const textsFor = async (language, timeZone, operatorName) => ({
  t: await translatorFor(language, operatorName),
  format: createFormats(language, timeZone),
});
