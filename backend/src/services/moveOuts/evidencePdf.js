import { fold } from '@tenant-housing/common/text/fold';
import { wordErasedNames } from '../../erasedName.js';
import { evidenceReport } from '../../exports/evidenceReport.js';
import { photosForPdf } from '../../exports/pdf/photosForPdf.js';
import { renderPdf } from '../../exports/pdf/renderPdf.js';
import { maskForReader } from '../../policies/masking/maskCodes.js';
import { textsFor } from '../../texts.js';
import { loadEvidence } from './evidence.js';

async function withPhotos(store, report, { t }) {
  const pictures = report.blocks.flatMap((block) => block.pictures ?? []).filter(({ key }) => key);
  const jpegs = await photosForPdf(
    store,
    pictures.map(({ key }) => key),
  );
  const instead = t('checklists.report.photoGone');
  for (const picture of pictures) Object.assign(picture, { jpeg: jpegs.get(picture.key), instead });
  return report;
}

/** Made on each request and never stored, so it holds nothing that has since been erased. */
export async function evidencePdf(call, { id }) {
  const { user, now, store, settings } = call;
  const evidence = await wordErasedNames(
    await maskForReader(call, await loadEvidence(call, id)),
    user.language,
  );
  const texts = await textsFor(user.language, settings.timeZone);
  const report = {
    ...evidenceReport(evidence, texts, { ...settings, now }),
    language: user.language,
  };

  const { propertyName, roomLabel, end } = evidence.stay;
  return {
    content: await renderPdf(() => withPhotos(store, report, texts)),
    fileName: `${fold([texts.t('checklists.report.title'), propertyName, roomLabel, end].join(' '))}.pdf`,
  };
}
