import { dotted } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import { Icon, Row, Stack, Text, Touchable } from '../../../components';
import { Photo } from '../../../components/photos';
import { useStyles, useTheme } from '../../../contexts/ThemeContext';
import { photoIdentity } from '../../../services/photos/photos';
import { EntryPill } from '../../outbox';
import { CONDITION_LOOKS, STANCE_LOOKS } from '../looks';
import { useMoveOutText } from '../useMoveOutText';
import { ItemViewer } from './ItemViewer';
import { THUMBNAIL } from './Thumbnails';

/** Something said about an item or the room, with its photos: a move-in note, a dispute, an inspection. */
export function Note({ item, icon, tone = 'neutral', title, comment, photoKeys = [], signature, entry }) {
  const styles = useStyles(makeStyles);
  const { tones } = useTheme();
  const { t, quote } = useMoveOutText();
  const [opened, setOpened] = useState(null);

  return (
    <Stack gap={6} style={[styles.note, { backgroundColor: tones[tone].bg }]}>
      <Row gap={6}>
        <Icon name={icon} tone={tone} size={16} />
        <Text variant="pill" tone={tone}>
          {title}
        </Text>
      </Row>
      {Boolean(comment) && <Text>{quote(comment)}</Text>}
      {photoKeys.length > 0 && (
        <Row gap={6} wrap>
          {photoKeys.map((photo, index) => (
            <Touchable
              key={photoIdentity(photo)}
              aria-label={`${title}: ${t('outbox.photos.numbered', { number: index + 1 })}`}
              onPress={() => setOpened(index)}
            >
              <Photo photo={photo} style={THUMBNAIL} />
            </Touchable>
          ))}
        </Row>
      )}
      {Boolean(signature) && (
        <Text variant="caption" tone={tone}>
          {signature}
        </Text>
      )}
      {entry && <EntryPill entry={entry} />}
      {opened !== null && (
        <ItemViewer
          item={item}
          title={item?.label ?? title}
          photos={photoKeys.map((photo) => ({ photo, caption: title }))}
          index={opened}
          onClose={() => setOpened(null)}
        />
      )}
    </Stack>
  );
}

/** `round` is given for a dispute from another round than the one on show. */
export function Dispute({ words, round }) {
  const { t } = useMoveOutText();
  const title = dotted([t('moveOut.review.disputed'), round]);
  return Boolean(words) && <Note {...STANCE_LOOKS.disagrees} title={title} comment={words} />;
}

/** An answer beside the one on show: someone else's, or with a `label` a late or an earlier one. */
export function AnswerNote({ item, answer, label, look = CONDITION_LOOKS[answer.condition] }) {
  const { t, signature } = useMoveOutText();
  const { condition, comment, dispute, photoKeys, byRole, entry } = answer;
  const role = byRole === 'staff' ? t('moveOut.review.byStaff') : t('moveOut.review.byResident');
  return (
    <>
      <Note
        {...look}
        title={dotted([label ?? role, t(`status.${condition}`)])}
        signature={signature(answer)}
        {...{ item, comment, photoKeys, entry }}
      />
      <Dispute words={dispute} round={label} />
    </>
  );
}

export function MoveInNotes({ item, notes }) {
  const { t, format } = useMoveOutText();
  return notes.map(({ at, writtenAt, isLate, comment, photoKeys, entry }, index) => {
    const date = format.date(at);
    const title = isLate ? t('moveOut.moveIn.notedLate', { date }) : t('moveOut.moveIn.noted', { date });
    return (
      <Note
        key={index}
        icon="home-import-outline"
        tone="blue"
        signature={format.written(writtenAt, at)}
        {...{ item, title, comment, photoKeys, entry }}
      />
    );
  });
}

const makeStyles = ({ radius }) => ({ note: { padding: 10, borderRadius: radius.control } });
