import { textsFor } from '../texts.js';

/** A mail in plain text, which no mail program runs or restyles, whatever users wrote in it. */
export async function composeMail(parts, reader, { timeZone, publicUrl, dutyPhone, mailFrom }) {
  const language = parts[0].language ?? reader.language;
  const { t, format } = await textsFor(language, timeZone);
  const sections = parts.map(({ text, params = {}, link, advice }) => {
    const values = format.params(params);
    return {
      title: t(`${text}.title`, values),
      body: [t(`${text}.body`, values), link && `${publicUrl}/app${link}`, advice && `\n${t(advice)}`]
        .filter(Boolean)
        .join('\n'),
    };
  });
  const several = sections.length > 1;

  return {
    from: mailFrom,
    to: { name: reader.name, address: parts[0].to ?? reader.email },
    subject: several ? t('mail.several', { count: sections.length }) : sections[0].title,
    headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': language },
    text: [
      t('mail.greeting', { name: reader.name }),
      ...sections.map(({ title, body }) => (several ? `${title}\n${body}` : body)),
      dutyPhone && t('mail.dutyPhone', { phone: dutyPhone }),
    ]
      .filter(Boolean)
      .join('\n\n'),
  };
}
