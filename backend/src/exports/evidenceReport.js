// A stay's move-out as the blocks of a PDF. `texts` is `{ t, format }`, and pictures carry only their `key`.
import { byArea } from '@tenant-housing/common/rules/checklists';
import { hasChanged } from '@tenant-housing/common/rules/moveOuts';
import { dotted } from '@tenant-housing/common/text/names';

const TONES = { ok: 'green', damaged: 'amber', missing: 'red', approved: 'green', returned: 'amber' };

const pillOf = (t, status) => ({ label: t(`status.${status}`), tone: TONES[status] ?? 'neutral' });
const facts = (rows) => ({ kind: 'facts', rows: rows.filter(Boolean) });
const ofItem = (entries, item) => entries.filter(({ itemId }) => itemId === item.id);
const section = (text, blocks) => (blocks.length > 0 ? [{ kind: 'heading', text }, ...blocks] : []);

/** The rounds that have ended, and then the one being filled in, if it has answers. */
function allRounds({ rounds, round, answers }) {
  const isUnderWay = answers.length > 0 && !rounds.some((ended) => ended.round === round);
  return isUnderWay ? [...rounds, { round, answers, lateNotes: [], flaggedItemIds: [] }] : rounds;
}

const roundName = (t, { round, submittedAt }) =>
  submittedAt ? t('checklists.report.round', { round }) : t('checklists.report.unsentRound', { round });

function overview({ stay, id, status, items, answers }, { t, format }) {
  const labelsOf = (condition) =>
    items
      .filter((item) => ofItem(answers, item)[0]?.condition === condition)
      .map(({ label }) => label)
      .join(', ');
  return facts([
    { label: t('checklists.report.resident'), text: stay.userName },
    stay.companyName && { label: t('checklists.report.company'), text: stay.companyName },
    { label: t('checklists.report.stay'), text: format.fullPeriod(stay.start, stay.end) },
    {
      label: t('checklists.report.status'),
      text: id ? t(`status.${status}`) : t('checklists.report.notStarted'),
      tone: TONES[status],
    },
    {
      label: t('checklists.report.answered'),
      text: t('checklists.partOf', { part: answers.length, total: items.length }),
    },
    ...['damaged', 'missing'].map(
      (condition) =>
        labelsOf(condition) && {
          label: t(`status.${condition}`),
          text: labelsOf(condition),
          tone: TONES[condition],
        },
    ),
  ]);
}

function roundBlocks(round, { items }, { t, format }) {
  const { submittedAt, leavesAt, decision, issuedByName, note } = round;
  const flagged = items.filter(({ id }) => round.flaggedItemIds.includes(id)).map(({ label }) => label);
  return [
    { kind: 'subheading', text: roundName(t, round), pill: pillOf(t, decision ?? 'submitted') },
    facts([
      submittedAt && {
        label: t('status.submitted'),
        text: dotted([round.submittedByName, format.dateAndTime(submittedAt)]),
      },
      leavesAt && {
        label: t('checklists.report.leaves'),
        text: leavesAt.includes('T') ? format.dateAndTime(leavesAt) : format.date(leavesAt),
      },
      decision && {
        label: t(`status.${decision}`),
        text: dotted([round.decidedByName, format.dateAndTime(round.decidedAt)]),
        note: issuedByName && t('checklists.report.issuedBy', { name: issuedByName }),
      },
      note && { label: t('checklists.report.note'), text: note },
      flagged.length > 0 && { label: t('checklists.report.flagged'), text: flagged.join(', ') },
    ]),
  ];
}

/** All that was said of one item, oldest first: `{ label, entry, isRepeat }`. */
function storyOf(item, evidence, t) {
  const story = ofItem(evidence.moveInNotes, item).map((entry) => ({
    entry,
    label: entry.isLate ? t('checklists.report.lateMoveInNote') : t('checklists.report.moveInNote'),
  }));
  let earlier;
  for (const round of allRounds(evidence)) {
    for (const entry of ofItem(round.answers, item)) {
      const isRepeat = earlier && !hasChanged(entry, earlier) && entry.dispute === earlier.dispute;
      if (round.submittedAt || !isRepeat) story.push({ entry, isRepeat, label: roundName(t, round) });
      earlier = entry;
    }
    const label = t('checklists.report.lateNote', { round: round.round });
    story.push(...ofItem(round.lateNotes, item).map((entry) => ({ entry, label })));
  }
  return story;
}

function storyRows({ label, entry, isRepeat }, { t, format }) {
  const { condition, comment, dispute, byName, at } = entry;
  if (isRepeat) return [{ label, text: t('checklists.report.unchanged') }];
  return [
    {
      label,
      text: dotted([condition && t(`status.${condition}`), comment]),
      note: dotted([byName, format.dateAndTime(at)]),
    },
    dispute && { label: t('checklists.report.dispute'), text: dispute },
  ];
}

/** Each photo once, under the label of the first entry that has it. */
function picturesOf(story, { photoDates }, { format }) {
  const captions = new Map();
  for (const { label, entry } of story) {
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

function itemBlocks(item, evidence, texts) {
  const { t } = texts;
  const story = storyOf(item, evidence, t);
  const [answer] = ofItem(evidence.answers, item);
  const pictures = [referenceOf(item, texts), ...picturesOf(story, evidence, texts)];
  const pill = answer
    ? pillOf(t, answer.condition)
    : { label: t('checklists.report.unanswered'), tone: 'neutral' };
  return [
    { kind: 'subheading', text: item.label, pill },
    pictures.some(({ key }) => key)
      ? { kind: 'pictures', pictures }
      : { kind: 'paragraph', text: t('checklists.noReferencePhoto') },
    facts(story.flatMap((part) => storyRows(part, texts))),
  ];
}

function inspectionBlocks(entry, evidence, texts) {
  const pictures = picturesOf([{ entry, label: texts.t('checklists.report.inspection') }], evidence, texts);
  return [
    { kind: 'subheading', text: dotted([entry.byName, texts.format.dateAndTime(entry.at)]) },
    pictures.length > 0 && { kind: 'pictures', pictures },
    entry.comment && { kind: 'paragraph', text: entry.comment },
  ].filter(Boolean);
}

export function evidenceReport(evidence, texts, { now, timeZone }) {
  const { t, format } = texts;
  const { stay, rounds, items, inspections } = evidence;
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
      { kind: 'title', text: title, subtitle: place },
      overview(evidence, texts),
      ...section(
        t('checklists.report.rounds'),
        rounds.flatMap((round) => roundBlocks(round, evidence, texts)),
      ),
      ...byArea(items).flatMap((group) =>
        section(
          group.area,
          group.items.flatMap((item) => itemBlocks(item, evidence, texts)),
        ),
      ),
      ...section(
        t('checklists.report.inspections'),
        inspections.flatMap((entry) => inspectionBlocks(entry, evidence, texts)),
      ),
    ],
  };
}
