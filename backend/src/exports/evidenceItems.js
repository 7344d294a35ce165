// One item of the move-out report: its pictures side by side, and under them all that was said of it.
import { dotted } from '@tenant-housing/common/text/names';
import { writtenNote } from '@tenant-housing/common/text/written';

export const TONES = { ok: 'green', damaged: 'amber', missing: 'red', approved: 'green', returned: 'amber' };

export const pillOf = (t, status) => ({ label: t(`status.${status}`), tone: TONES[status] ?? 'neutral' });
export const facts = (rows) => ({ kind: 'facts', rows: rows.filter(Boolean) });

export const signatureOf = ({ byName, at, writtenAt }, texts) =>
  dotted([byName, texts.format.dateAndTime(at), writtenNote(texts, writtenAt, at)]);

/** Rounds are numbered only once there are several. */
export function roundName({ round, submittedAt }, { t, isNumbered }) {
  if (!isNumbered) return submittedAt ? t('moveOut.title') : t('checklists.report.unsent');
  return submittedAt
    ? t('checklists.report.round', { round })
    : t('checklists.report.unsentRound', { round });
}

function answerLabel({ entry, round }, texts) {
  const { t, isNumbered } = texts;
  const lateNote = isNumbered ? t('checklists.report.lateNote', round) : t('moveOut.review.lateNote');
  return dotted([
    entry.isLate ? lateNote : roundName(round, texts),
    entry.byRole === 'staff' && t('moveOut.review.byStaff'),
  ]);
}

function findingParts(finding, { t }) {
  const { responses, withdrawnAt: at, withdrawnByName: byName, withdrawReason: comment } = finding;
  return [
    { entry: finding, label: t('moveOut.findings.foundByStaff') },
    ...responses.map((entry) => ({
      entry,
      label: t(`moveOut.findings.${entry.byRole}.${entry.agrees ? 'agrees' : 'disagrees'}`),
    })),
    ...(at
      ? [{ entry: { at, byName, comment, photoKeys: [] }, label: t('moveOut.findings.withdrawn') }]
      : []),
  ];
}

/** `{ label, entry, isRepeat }` for each thing that was said. */
const partsOf = ({ moveInNotes, story, findings }, texts) => [
  ...moveInNotes.map((entry) => ({
    entry,
    label: entry.isLate
      ? texts.t('checklists.report.lateMoveInNote')
      : texts.t('checklists.report.moveInNote'),
  })),
  ...story.map((part) => ({ ...part, label: answerLabel(part, texts) })),
  ...findings.flatMap((finding) => findingParts(finding, texts)),
];

function rowsOf({ label, entry, isRepeat }, texts) {
  const { t } = texts;
  const { condition, comment, dispute } = entry;
  if (isRepeat) return [{ label, text: t('checklists.report.unchanged') }];
  return [
    {
      label,
      text: dotted([condition && t(`status.${condition}`), comment]),
      note: signatureOf(entry, texts),
    },
    dispute && { label: t('checklists.report.dispute'), text: dispute, note: entry.byName },
  ];
}

/** Each photo once, under the label of the first part that has it. */
export function picturesOf(parts, photoDates, { format }) {
  const captions = new Map();
  for (const { label, entry } of parts) {
    for (const key of entry.photoKeys.filter((one) => !captions.has(one)))
      captions.set(key, `${label}\n${format.dateAndTime(photoDates[key])}`);
  }
  return [...captions].map(([key, caption]) => ({ key, caption }));
}

function referenceOf({ referencePhotoKey: key, referenceTakenAt, takenAfterMoveIn }, { t, format }) {
  if (!key) return { instead: t('checklists.noReferencePhoto') };
  const label = takenAfterMoveIn ? t('checklists.report.takenAfterMoveIn') : t('checklists.referencePhoto');
  return { key, caption: `${label}\n${format.dateAndTime(referenceTakenAt)}` };
}

function verdictOn({ condition, isDamageFound }, t) {
  if (isDamageFound) return { label: t('moveOut.findings.title'), tone: 'red' };
  return condition ? pillOf(t, condition) : { label: t('checklists.report.unanswered'), tone: 'neutral' };
}

/** `row` is one of `evidenceRows`. */
export function itemBlocks(row, photoDates, texts) {
  const { t } = texts;
  const parts = partsOf(row, texts);
  const pictures = [referenceOf(row.item, texts), ...picturesOf(parts, photoDates, texts)];
  return [
    { kind: 'subheading', text: row.item.label, pill: verdictOn(row, t) },
    pictures.some(({ key }) => key)
      ? { kind: 'pictures', pictures }
      : { kind: 'paragraph', text: t('checklists.noReferencePhoto') },
    facts([
      ...parts.flatMap((part) => rowsOf(part, texts)),
      row.isPhotoSkipped && { label: t('moveOut.review.photoSkipped') },
    ]),
  ];
}
