import { dotted } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import { Button, Card, Pill, Row, Stack, Text } from '../../../components';
import { useSession } from '../../../contexts/SessionContext';
import { useIsRoomy } from '../useIsRoomy';
import { useMoveOutText } from '../useMoveOutText';
import { ConditionPill } from './ConditionPill';
import { ItemViewer } from './ItemViewer';
import { MoveInNotes, Note } from './Note';
import { PhotoPair } from './PhotoPair';

function Remarks({ row: { item, answer, replaced, moveInNotes, lateNotes } }) {
  const { t, format, quote } = useMoveOutText();
  const otherAnswer = ({ id, condition, comment, dispute, photoKeys }, icon, title) => (
    <Note
      key={id}
      {...{ item, icon, photoKeys }}
      title={`${title} · ${t(`status.${condition}`)}`}
      comment={[comment, dispute].filter(Boolean).join('\n')}
    />
  );
  return (
    <>
      {Boolean(answer?.comment) && <Text>{quote(answer.comment)}</Text>}
      {Boolean(answer?.dispute) && (
        <Note
          icon="comment-alert-outline"
          tone="purple"
          title={t('moveOut.review.disputed')}
          comment={answer.dispute}
        />
      )}
      <MoveInNotes item={item} notes={moveInNotes} />
      {replaced && otherAnswer(replaced, 'history', t('moveOut.history.round', { round: replaced.round }))}
      {lateNotes.map((note) =>
        otherAnswer(
          note,
          'clock-outline',
          t('moveOut.review.lateNote', { round: note.round, time: format.dayAndTime(note.at) }),
        ),
      )}
    </>
  );
}

/** All that is known about one item. `flag` is the reviewer's control, and `action` any further one. */
export function ItemEvidence({ row, photoDates, flag, action }) {
  const { t, photoDate } = useMoveOutText();
  const isRoomy = useIsRoomy();
  const [isComparing, setComparing] = useState(false);
  const { item, answer, replaced, flaggedIn, photoIndex: index } = row;
  const photos = answer?.photoKeys ?? [];
  const byResident =
    useSession().user.role === 'resident' ? t('moveOut.item.yourPhotos') : t('moveOut.review.byResident');
  const author = answer?.byRole === 'staff' ? t('moveOut.review.byStaff') : byResident;
  const compare = () => setComparing(true);

  const heading = (
    <Stack gap={4} needs={isRoomy ? undefined : 130}>
      <Row wrap gap={6}>
        <Text variant="rowTitle" heading={3}>
          {item.label}
        </Text>
        <ConditionPill condition={answer?.condition} />
        {replaced && <Pill icon="swap-horizontal" tone="blue" label={t('moveOut.review.changed')} />}
      </Row>
      <Text variant="caption">
        {dotted([item.area, flaggedIn && t('moveOut.review.flaggedIn', { round: flaggedIn })])}
      </Text>
    </Stack>
  );
  const pair = (
    <PhotoPair
      {...{ item, photos, index }}
      title={author}
      date={photoDate(photoDates, photos[index])}
      aspectRatio={4 / 3}
      size={row.standsOut ? 'full' : 'thumb'}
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
            {flag}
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
