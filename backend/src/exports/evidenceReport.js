// A stay's move-out as the blocks of a PDF. `texts` is `{ t, format }`, and pictures carry only their `key`.
import { byArea } from '@tenant-housing/common/rules/checklists';
import {
  evidenceRows,
  foundNothing,
  isStanding,
  PARTIES,
  stanceOf,
} from '@tenant-housing/common/rules/evidence';
import { lastDayOf } from '@tenant-housing/common/rules/stays';
import { dotted } from '@tenant-housing/common/text/names';
import { facts, itemBlocks, picturesOf, pillOf, roundName, signatureOf, TONES } from './evidenceItems.js';

const section = (text, blocks, tone) =>
  blocks.length > 0 ? [{ kind: 'heading', text, tone }, ...blocks] : [];
const labelsOf = (rows) => rows.map(({ item }) => item.label).join(', ');

function overview({ stay, id, status }, rows, { t, format }) {
  const isDamageFound = rows.some((row) => row.isDamageFound);
  return facts([
    { label: t('checklists.report.resident'), text: stay.userName },
    stay.companyName && { label: t('checklists.report.company'), text: stay.companyName },
    { label: t('checklists.report.stay'), text: format.fullPeriod(stay.start, stay.end) },
    {
      label: t('checklists.report.status'),
      text: dotted([
        id ? t(`status.${status}`) : t('checklists.report.notStarted'),
        isDamageFound && t('moveOut.findings.title'),
      ]),
      tone: isDamageFound ? 'red' : TONES[status],
    },
    {
      label: t('checklists.report.answered'),
      text: t('checklists.partOf', { part: rows.filter((row) => row.condition).length, total: rows.length }),
    },
    ...['damaged', 'missing'].map((condition) => {
      const text = labelsOf(rows.filter((row) => row.condition === condition));
      return text && { label: t(`status.${condition}`), text, tone: TONES[condition] };
    }),
  ]);
}

/** Words only, so that they fit on the first page. Their pictures and the responses stand with the items. */
function findingBlocks({ item, findings }, texts) {
  const { t } = texts;
  return findings.filter(isStanding).map((finding) => {
    const stances = PARTIES.map((role) => [role, stanceOf(finding, role)])
      .filter(([, stance]) => stance !== 'silent')
      .map(([role, stance]) => t(`moveOut.findings.${role}.${stance}`));
    const text = dotted([t(`status.${finding.condition}`), finding.comment]);
    return facts([{ label: item.label, text, note: dotted([signatureOf(finding, texts), ...stances]) }]);
  });
}

/** An inspection that has nothing to add to its findings is left out. */
function inspectionBlocks(entry, { findings, photoDates }, texts) {
  const { t } = texts;
  const pictures = picturesOf([{ entry, label: t('checklists.report.inspection') }], photoDates, texts);
  const pill = foundNothing(entry, findings) && {
    label: t('moveOut.inspection.nothingFound'),
    tone: 'green',
  };
  if (!pill && !entry.comment && pictures.length === 0) return [];
  return [
    { kind: 'subheading', text: signatureOf(entry, texts), pill },
    entry.comment && { kind: 'paragraph', text: entry.comment },
    pictures.length > 0 && { kind: 'pictures', pictures },
  ].filter(Boolean);
}

function roundBlocks(round, { stay }, rows, texts) {
  const { t, format } = texts;
  const { submittedAt, leavesAt, decision, issuedByName, note, stayStart, stayEnd } = round;
  const flagged = labelsOf(rows.filter(({ item }) => round.flaggedItemIds.includes(item.id)));
  const hadOtherDates = stayEnd && (stayStart !== stay.start || stayEnd !== stay.end);
  return [
    { kind: 'subheading', text: roundName(round, texts), pill: pillOf(t, decision ?? 'submitted') },
    facts([
      submittedAt && {
        label: t('status.submitted'),
        text: signatureOf({ ...round, byName: round.submittedByName, at: submittedAt }, texts),
      },
      hadOtherDates && {
        label: t('checklists.report.stayThen'),
        text: format.fullPeriod(stayStart, stayEnd),
      },
      leavesAt && {
        label: t('checklists.report.leaves'),
        text: leavesAt.includes('T') ? format.dateAndTime(leavesAt) : format.date(leavesAt),
      },
      decision && {
        label: t(`status.${decision}`),
        text: dotted([round.decidedByName, format.dateAndTime(round.decidedAt)]),
        note: dotted([
          issuedByName && t('checklists.report.issuedBy', { name: issuedByName }),
          round.withdrawnFor && t(`moveOut.status.${round.withdrawnFor}`),
        ]),
      },
      note && { label: t('checklists.report.note'), text: note },
      flagged && { label: t('checklists.report.flagged'), text: flagged },
    ]),
  ];
}

export function evidenceReport(stored, { t, format }, { now, timeZone, operatorName }) {
  const evidence = { ...stored, stay: { ...stored.stay, end: lastDayOf(stored.stay, timeZone) } };
  const { stay, rounds, inspections, photoDates } = evidence;
  const texts = { t, format, isNumbered: Math.max(evidence.round, rounds.length) > 1 };
  const rows = evidenceRows(evidence);
  const blocksOf = (some) => some.flatMap((row) => itemBlocks(row, photoDates, texts));
  const found = rows.filter((row) => row.isDamageFound);
  const others = rows.filter((row) => !row.isDamageFound).map((row) => ({ ...row, area: row.item.area }));
  const title = t('checklists.report.title');
  const place = t('checklists.place', { property: stay.propertyName, room: stay.roomLabel });
  return {
    title: dotted([title, place, stay.userName]),
    footer: dotted([
      t('checklists.report.made', { time: format.dateAndTime(now), timeZone }),
      stay.userName,
      place,
    ]),
    blocks: [
      { kind: 'title', text: title, subtitle: dotted([operatorName, place]) },
      overview(evidence, rows, texts),
      ...section(
        t('moveOut.findings.title'),
        found.flatMap((row) => findingBlocks(row, texts)),
        'red',
      ),
      ...section(
        t('checklists.report.inspections'),
        inspections.flatMap((entry) => inspectionBlocks(entry, evidence, texts)),
      ),
      ...section(
        t('moveOut.history.title'),
        rounds.flatMap((round) => roundBlocks(round, evidence, rows, texts)),
      ),
      ...section(t('checklists.report.foundInDetail'), blocksOf(found), 'red'),
      ...byArea(others).flatMap((group) => section(group.area, blocksOf(group.items))),
    ],
  };
}
