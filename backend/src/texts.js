import { createFormats } from '@tenant-housing/common/text/formats';

const translators = new Map();

/** `t(key, params)` for a language, loaded on first use. */
export async function translatorFor(language) {
  if (!translators.has(language)) {
    const { createTranslator } = await import('@tenant-housing/common/text/translator');
    const { default: texts } = await import(`@tenant-housing/common/locales/${language}/index`);
    translators.set(language, createTranslator(language, texts));
  }
  return translators.get(language);
}

/** What a mail, a PDF or an export needs to address its reader. */
export const textsFor = async (language, timeZone) => ({
  t: await translatorFor(language),
  format: createFormats(language, timeZone),
});
