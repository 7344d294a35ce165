import { Comparison } from '../../../components/gestures';
import { useMoveOutText } from '../useMoveOutText';

/** Full screen: `photos` against the item's reference, or whichever of the two there is. */
export function ItemViewer({ item, title = item.label, photos, index = 0, onClose }) {
  const { t, referenceDate } = useMoveOutText();
  const reference = item?.referencePhotoKey && {
    photo: item.referencePhotoKey,
    caption: `${t('moveOut.item.referenceShort')} · ${referenceDate(item)}`,
  };
  return <Comparison visible initialIndex={index} {...{ title, reference, photos, onClose }} />;
}
