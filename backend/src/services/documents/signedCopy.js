import { dotted } from '@tenant-housing/common/text/names';
import { wordErasedNames } from '../../erasedName.js';
import { photosForPdf } from '../../exports/pdf/photosForPdf.js';
import { renderPdf } from '../../exports/pdf/renderPdf.js';
import { textsFor } from '../../texts.js';
import { loadSignature } from './signing.js';

const signedText = ({ db }, { documentId, documentVersion, language }) =>
  db
    .selectFrom('documentTexts')
    .innerJoin('documents', 'documents.id', 'documentTexts.documentId')
    .innerJoin('properties', 'properties.id', 'documents.propertyId')
    .select(['title', 'bodyMarkdown', 'properties.name as property'])
    .where((eb) => eb.and({ documentId, 'documentTexts.version': documentVersion, language }))
    .executeTakeFirst();

export async function loadSignedText(call, { id }) {
  const signature = await loadSignature(call, id);
  return { ...signature, ...(await signedText(call, signature)) };
}

/** The version and language that were signed, with the signature under them. The labels are in that language too. */
export async function signedCopy(call, { id }) {
  const stored = await loadSignature(call, id);
  const signature = await wordErasedNames(stored, stored.language);
  const { documentVersion: version, language, imageKey, userName, issuerName, signedAt } = signature;
  const { title, bodyMarkdown, property } = await signedText(call, signature);
  const { timeZone, operatorName } = call.settings;
  const { t, format } = await textsFor(language, timeZone);
  const jpeg = imageKey && (await photosForPdf(call.store, [imageKey])).get(imageKey);
  const subtitle = dotted([operatorName, t('documents.placeAndVersion', { property, version })]);
  // Loaded on first use, which spares the server's start its parser.
  const { markdownBlocks } = await import('../../exports/markdownBlocks.js');

  const blocks = [
    { kind: 'title', text: title, subtitle },
    ...markdownBlocks(bodyMarkdown),
    { kind: 'subheading', text: t('documents.copy.signature') },
    { kind: 'pictures', pictures: [{ jpeg, instead: t('documents.copy.noPicture') }] },
    {
      kind: 'facts',
      rows: [
        {
          label: t('documents.copy.signedBy'),
          text: userName,
          note: issuerName && t('documents.issuedBy', { name: issuerName }),
        },
        { label: t('documents.copy.time'), text: format.dateAndTime(signedAt), note: timeZone },
      ],
    },
  ];
  const footer = `${title} · ${subtitle} · ${userName}`;
  return {
    content: await renderPdf(() => ({ title, language, footer, blocks })),
    fileName: 'signed-copy.pdf',
  };
}
