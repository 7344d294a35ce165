import { dotted } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import { Button, Card, Pill, Row, Stack, Text } from '../../../components';
import { DAMAGE_FOUND } from '../looks';
import { useIsRoomy } from '../useIsRoomy';
import { useMoveOutText } from '../useMoveOutText';
import { ConditionPill } from './ConditionPill';
import { ItemViewer } from './ItemViewer';
import { AnswerNote, Dispute, MoveInNotes } from './Note';
import { PhotoPair } from './PhotoPair';

/** What speaks against taking an item's answer at its word. */
export function WarningPill({ row }) {
  const { t } = useMoveOutText();
  if (row.isDamageFound) return <Pill {...DAMAGE_FOUND} label={t('moveOut.findings.title')} />;
  return (
    row.isPhotoSkipped && (
      <Pill icon="camera-off-outline" tone="amber" label={t('moveOut.review.photoSkipped')} />
    )
  );
}

function Remarks({ row: { item, answers, moveInNotes, others } }) {
  const { t, quote, signature } = useMoveOutText();
  const [answer, ...beside] = answers;

  function otherAnswer({ entry, round }) {
    const name = round.submittedAt ? t('moveOut.history.round', round) : t('checklists.report.unsent');
    const kind = entry.isLate
      ? { label: t('moveOut.review.lateNote'), look: { icon: 'clock-outline' } }
      : { label: name, look: { icon: 'history' } };
    return <AnswerNote key={entry.id} item={item} answer={entry} {...kind} />;
  }

  return (
    <>
      {Boolean(answer?.comment) && <Text>{quote(answer.comment)}</Text>}
      {answer?.byRole === 'staff' && <Text variant="caption">{signature(answer)}</Text>}
      <Dispute words={answer?.dispute} />
      {beside.map((other) => (
        <AnswerNote key={other.id} item={item} answer={other} />
      ))}
      <MoveInNotes item={item} notes={moveInNotes} />
      {others.map(otherAnswer)}
    </>
  );
}

/** All that is known about one item. `flag` is the reviewer's control, and `action` any further one. */
export function ItemEvidence({ row, photoDates, size = 'thumb', flag, action }) {
  const { t, photoDate, authorOf } = useMoveOutText();
  const [isComparing, setComparing] = useState(false);
  const { item, answers, condition, replaced } = row;
  const pictured = answers.find((answer) => answer.photoKeys.length > 0);
  const photos = pictured?.photoKeys ?? [];
  const hasPictures = Boolean(pictured || (row.isException && item.referencePhotoKey));
  const isRoomy = useIsRoomy() && hasPictures;
  // After a return, the first photo that was taken since.
  const index = Math.max(
    0,
    photos.findIndex((photo) => !replaced?.photoKeys.includes(photo)),
  );
  const author = authorOf(pictured ?? answers[0]);
  const isOverruled = answers[0]?.condition !== condition;
  const compare = () => setComparing(true);

  const heading = (
    <Stack gap={4} needs={isRoomy ? undefined : 130}>
      <Row wrap gap={6}>
        <Text variant="rowTitle" heading={3}>
          {item.label}
        </Text>
        <ConditionPill condition={condition} />
        <WarningPill row={row} />
        {replaced && <Pill icon="swap-horizontal" tone="blue" label={t('moveOut.review.changed')} />}
      </Row>
      <Text variant="caption">
        {dotted([
          item.area,
          isOverruled && `${answers[0].byName}: ${t(`status.${answers[0].condition}`)}`,
          row.isFlagged && t('moveOut.review.wasFlagged'),
        ])}
      </Text>
    </Stack>
  );
  const pair = hasPictures && (
    <PhotoPair
      {...{ item, photos, index }}
      title={author}
      date={photoDate(photoDates, photos[index])}
      aspectRatio={4 / 3}
      size={size}
      onOpen={compare}
    />
  );

  return (
    <Card dense role="group" aria-label={item.label}>
      {isRoomy ? (
        <Row gap={16} align="stretch">
          <Stack style={{ flex: 1.8 }}>{pair}</Stack>
          <Stack grow gap={8} style={{ justifyContent: 'space-between' }}>
            <Stack gap={8}>
              {heading}
              <Remarks row={row} />
            </Stack>
            <Row wrap>
              {flag}
              {photos.length > 0 && item.referencePhotoKey && (
                <Button
                  grow
                  variant="outline"
                  icon="compare"
                  label={t('moveOut.item.compare')}
                  onPress={compare}
                />
              )}
              {action}
            </Row>
          </Stack>
        </Row>
      ) : (
        <>
          <Row wrap>
            {heading}
            <Row>{flag}</Row>
          </Row>
          {pair}
          <Remarks row={row} />
          {action}
        </>
      )}
      {isComparing && (
        <ItemViewer
          item={item}
          photos={photos.map((photo) => ({ photo, caption: `${author} · ${photoDate(photoDates, photo)}` }))}
          index={index}
          onClose={() => setComparing(false)}
        />
      )}
    </Card>
  );
}
