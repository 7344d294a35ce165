import { textsFor } from '../texts.js';

/** A part that is more than one text brings its own `word(texts)`. */
function titleAndBody({ text, params = {}, word }, texts) {
  if (word) return word(texts);
  const values = texts.format.params(params);
  return { title: texts.t(`${text}.title`, values), body: texts.t(`${text}.body`, values) };
}

const senderOf = ({ mailFrom, operatorName }) =>
  operatorName && !mailFrom.includes('<') ? { name: operatorName, address: mailFrom } : mailFrom;

/** A mail in plain text, which no mail program runs or restyles, whatever users wrote in it. */
export async function composeMail(parts, reader, settings) {
  const { timeZone, publicUrl, dutyPhone, operatorName } = settings;
  const language = parts[0].language ?? reader.language;
  const texts = await textsFor(language, timeZone, operatorName);
  const { t } = texts;
  const sections = parts.map(({ link, advice, ...part }) => {
    const { title, body } = titleAndBody(part, texts);
    return {
      title,
      body: [body, link && `${publicUrl}/app${link}`, advice && `\n${t(advice)}`].filter(Boolean).join('\n'),
    };
  });
  const several = sections.length > 1;

  return {
    from: senderOf(settings),
    to: { name: reader.name, address: parts[0].to ?? reader.email },
    subject: several ? t('mail.several', { count: sections.length }) : sections[0].title,
    headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': language },
    text: [
      t('mail.greeting', { name: reader.name }),
      ...sections.map(({ title, body }) => (several ? `${title}\n${body}` : body)),
      [operatorName, dutyPhone && t('mail.dutyPhone', { phone: dutyPhone })].filter(Boolean).join('\n'),
    ]
      .filter(Boolean)
      .join('\n\n'),
  };
}
