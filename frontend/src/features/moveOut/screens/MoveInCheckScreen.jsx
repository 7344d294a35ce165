import { byArea } from '@tenant-housing/common/rules/checklists';
import { isMoveInCheckOpen } from '@tenant-housing/common/rules/moveOuts';
import { Fragment, useState } from 'react';
import {
  Button,
  Card,
  EmptyState,
  Row,
  Screen,
  SectionHeader,
  Stack,
  Text,
  Touchable,
  useAttempt,
  useIsWide,
} from '../../../components';
import { Photo } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { enqueue } from '../../../services/outbox/outbox';
import { serverNow } from '../../../services/server/serverClock';
import { useToday } from '../../../services/server/useToday';
import { ItemViewer } from '../components/ItemViewer';
import { MoveInNotes } from '../components/Note';
import { WithMoveOut } from '../components/WithMoveOut';
import { useMoveOutText } from '../useMoveOutText';

const PICTURE = { width: 120, height: 104 };
const WIDE_PICTURE = { width: 240, height: 180 };

function ItemCard({ item, notes, onNote }) {
  const { t, referenceDate } = useMoveOutText();
  const [isViewing, setViewing] = useState(false);
  const picture = <Photo photo={item.referencePhotoKey} style={useIsWide() ? WIDE_PICTURE : PICTURE} />;
  return (
    <Card dense role="group" aria-label={item.label}>
      <Row gap={12} wrap>
        {item.referencePhotoKey ? (
          <Touchable
            aria-label={`${item.label}: ${t('moveOut.item.reference')}`}
            onPress={() => setViewing(true)}
          >
            {picture}
          </Touchable>
        ) : (
          picture
        )}
        <Stack gap={2} needs={130} align="flex-start">
          <Text variant="rowTitle" heading={3}>
            {item.label}
          </Text>
          <Text variant="secondary">
            {item.referencePhotoKey
              ? t('moveOut.moveIn.photoFrom', { date: referenceDate(item) })
              : t('moveOut.item.noReference')}
          </Text>
          {onNote && (
            <Button
              variant="tonal"
              icon="camera-plus-outline"
              label={t('moveOut.moveIn.note')}
              onPress={onNote}
              style={{ marginTop: 6 }}
            />
          )}
        </Stack>
      </Row>
      <MoveInNotes item={item} notes={notes} />
      {isViewing && <ItemViewer item={item} photos={[]} onClose={() => setViewing(false)} />}
    </Card>
  );
}

function MoveInCheck({ moveOut: { stayId, stay, items, moveInNotes }, navigation }) {
  const { t, place } = useMoveOutText();
  const hasBegun = stay.start <= useToday();
  const isOpen =
    hasBegun &&
    isMoveInCheckOpen(
      { ...stay, firstOpenedAt: stay.firstOpenedAt ?? serverNow().toISOString() },
      serverNow(),
    );
  const attempt = useAttempt();

  async function finish() {
    if (isOpen && !(await attempt(enqueue('moveInCheck', { stayId }, { label: place(stay) })))) return;
    navigation.goBack();
  }

  return (
    <Screen
      title={t('moveOut.moveIn.title')}
      subtitle={place(stay)}
      footer={<Button size="large" label={t('moveOut.moveIn.done')} onPress={finish} />}
    >
      {items.length === 0 ? (
        <EmptyState icon="clipboard-text-off-outline" title={t('moveOut.checklist.empty')} />
      ) : (
        <Text color="secondary">{isOpen ? t('moveOut.moveIn.intro') : t('moveOut.moveIn.shut')}</Text>
      )}
      {byArea(items).map((group) => (
        <Fragment key={group.area}>
          <SectionHeader title={group.area} />
          {group.items.map((item) => (
            <ItemCard
              key={item.id}
              item={item}
              notes={moveInNotes.filter((note) => note.itemId === item.id)}
              onNote={isOpen && (() => navigation.navigate('MoveInNote', { stayId, itemId: item.id }))}
            />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}

export function MoveInCheckScreen(props) {
  const { t } = useText();
  return <WithMoveOut {...props} title={t('moveOut.moveIn.title')} screen={MoveInCheck} />;
}
