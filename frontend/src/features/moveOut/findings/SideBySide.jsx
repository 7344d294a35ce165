import { dotted } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import { Row, Stack, Text, Touchable, useIsWide } from '../../../components';
import { Photo } from '../../../components/photos';
import { ItemViewer } from '../components/ItemViewer';
import { Blank, Counter } from '../components/PhotoPair';
import { useMoveOutText } from '../useMoveOutText';

const SHAPE = 4 / 3;

function Column({ item, column: { title, date, photos, words, without }, onOpen }) {
  const { t, quote } = useMoveOutText();
  const share = useIsWide() ? { flex: 1 } : { flexBasis: '40%', flexGrow: 1, maxWidth: '49%' };
  return (
    <Stack gap={4} style={share}>
      {photos.length > 0 ? (
        <Touchable aria-label={`${item.label}: ${title}`} onPress={() => onOpen(photos[0])}>
          <Photo photo={photos[0]} size="full" style={{ aspectRatio: SHAPE }}>
            <Counter index={0} total={photos.length} />
          </Photo>
        </Touchable>
      ) : (
        <Blank icon="camera-off-outline" label={without ?? t('moveOut.item.noPhoto')} aspectRatio={SHAPE} />
      )}
      <Stack gap={0}>
        <Text variant="secondary" weight="semibold" color="text">
          {title}
        </Text>
        <Text variant="caption">{date}</Text>
      </Stack>
      {words.filter(Boolean).map((text, index) => (
        <Text key={index}>{quote(text)}</Text>
      ))}
    </Stack>
  );
}

/** An item through the stay: its reference, the move-in note, the answer at move-out, and what staff found. */
export function SideBySide({ row: { item, moveInNotes, answers }, finding, photoDates }) {
  const { t, format, photoDate, referenceDate, authorOf } = useMoveOutText();
  const [opened, setOpened] = useState(null);
  const [answer] = answers;
  const reference = {
    title: t('moveOut.item.referenceShort'),
    date: referenceDate(item),
    photos: [item.referencePhotoKey].filter(Boolean),
    without: t('moveOut.item.noReference'),
    words: [],
  };
  const later = [
    moveInNotes.length > 0 && {
      title: moveInNotes[0].isLate
        ? t('checklists.report.lateMoveInNote')
        : t('checklists.report.moveInNote'),
      date: format.date(moveInNotes[0].at),
      photos: moveInNotes.flatMap((note) => note.photoKeys),
      words: moveInNotes.map((note) => note.comment),
    },
    answer && {
      title: authorOf(answer),
      date: dotted([format.date(answer.at), t(`status.${answer.condition}`)]),
      photos: answer.photoKeys,
      words: [answer.comment],
    },
    {
      title: t('moveOut.findings.foundByStaff'),
      date: format.date(finding.at),
      photos: finding.photoKeys,
      words: [],
    },
  ].filter(Boolean);
  const photos = later.flatMap((column) =>
    column.photos.map((photo) => ({ photo, caption: dotted([column.title, photoDate(photoDates, photo)]) })),
  );

  return (
    <Row wrap align="flex-start">
      {[reference, ...later].map((column) => (
        <Column key={column.title} item={item} column={column} onOpen={setOpened} />
      ))}
      {opened && (
        <ItemViewer
          item={item}
          photos={photos}
          index={Math.max(
            0,
            photos.findIndex(({ photo }) => photo === opened),
          )}
          onClose={() => setOpened(null)}
        />
      )}
    </Row>
  );
}
