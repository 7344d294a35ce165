import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Button, ListRow, Pill, Row } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { ConditionPill } from './ConditionPill';
import { Thumbnails } from './Thumbnails';

const ROW = { flex: 1, paddingHorizontal: 8 };

function Line({ stayId, item, condition, photo, photoCount, detail, isFlagged, onOk }) {
  const { t } = useText();
  const navigation = useNavigation();
  const offersOk = onOk && !condition;
  const photos = photoCount > 0 && t('moveOut.checklist.photos', { count: photoCount });
  const noReference = !item.referencePhotoKey && t('moveOut.item.noReference');
  const pill = isFlagged ? (
    <Pill icon="flag" tone="red" label={t('moveOut.review.flagged')} />
  ) : (
    <ConditionPill condition={condition} />
  );

  return (
    <Row gap={0}>
      <ListRow
        leading={<Thumbnails isEditable reference={item.referencePhotoKey} photo={photo} />}
        title={item.label}
        subtitle={detail || noReference || photos || (offersOk && t('moveOut.checklist.notAnswered'))}
        trailing={!offersOk && pill}
        needs={detail ? 120 : 96}
        chevron={false}
        onPress={() => navigation.navigate('MoveOutItem', { stayId, itemId: item.id })}
        style={ROW}
      />
      {offersOk && (
        <Button
          variant="outline"
          label={t('status.ok')}
          aria-label={t('moveOut.checklist.markOk', { item: item.label })}
          onPress={() => onOk(item)}
          style={{ minWidth: 54, marginRight: 8 }}
        />
      )}
    </Row>
  );
}

// A row draws again only when its own answer changes.
const SteadyLine = memo(Line);

/** A row that opens its item. With `onOk`, an unanswered one can be marked as fine on the spot. */
export function ItemRow({ answer: { condition, photoKeys }, ...props }) {
  return <SteadyLine {...props} condition={condition} photo={photoKeys[0]} photoCount={photoKeys.length} />;
}
