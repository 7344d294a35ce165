import { useNavigation } from '@react-navigation/native';
import { lacksPhoto } from '@tenant-housing/common/rules/moveOuts';
import { memo } from 'react';
import { Button, IconButton, ListRow, Pill, Row } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { ConditionPill } from './ConditionPill';
import { Thumbnails } from './Thumbnails';

const ROW = { flex: 1, paddingHorizontal: 8 };
const SHORTCUT = { minWidth: 54, marginRight: 8 };

function Line({ stayId, item, condition, photo, photoCount, isPhotoWanted, detail, isFlagged, onOk }) {
  const { t } = useText();
  const navigation = useNavigation();
  const offersOk = onOk && !condition;
  const photos = photoCount > 0 && t('moveOut.checklist.photos', { count: photoCount });
  const wanted = isPhotoWanted && t('moveOut.item.photoWanted');
  const open = () => navigation.navigate('MoveOutItem', { stayId, itemId: item.id });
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
        subtitle={
          detail || wanted || noReference || photos || (offersOk && t('moveOut.checklist.notAnswered'))
        }
        trailing={!offersOk && pill}
        needs={detail ? 120 : 96}
        chevron={false}
        onPress={open}
        style={ROW}
      />
      {offersOk && wanted && (
        <IconButton
          outlined
          color="link"
          icon="camera-plus-outline"
          label={`${item.label}: ${t('outbox.photos.take')}`}
          onPress={open}
          style={SHORTCUT}
        />
      )}
      {offersOk && !wanted && (
        <Button
          variant="outline"
          label={t('status.ok')}
          aria-label={t('moveOut.checklist.markOk', { item: item.label })}
          onPress={() => onOk(item)}
          style={SHORTCUT}
        />
      )}
    </Row>
  );
}

// A row re-renders only when its own answer changes.
const MemoisedLine = memo(Line);

/** A row that opens its item. With `onOk`, an unanswered one can be marked as fine on the spot. */
export function ItemRow({ answer, ...props }) {
  const { condition, photoKeys } = answer;
  return (
    <MemoisedLine
      {...props}
      condition={condition}
      photo={photoKeys[0]}
      photoCount={photoKeys.length}
      isPhotoWanted={lacksPhoto(props.item, answer)}
    />
  );
}
