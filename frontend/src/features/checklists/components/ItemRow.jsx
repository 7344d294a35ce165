import { ListRow, Pill } from '../../../components';
import { Photo } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { EntryPill } from '../../outbox';

const THUMBNAIL = { width: 60, height: 52 };

/** An item of a room's checklist, with its reference photo and how that stands. */
export function ItemRow({ item, ...props }) {
  const { t, format } = useText();
  const { referencePhotoKey, referenceTakenAt, entry, needsRetake } = item;
  return (
    <ListRow
      leading={<Photo photo={referencePhotoKey} style={THUMBNAIL} />}
      title={item.label}
      subtitle={referencePhotoKey ? format.date(referenceTakenAt) : t('checklists.noReferencePhoto')}
      trailing={
        entry ? (
          <EntryPill entry={entry} />
        ) : (
          needsRetake && <Pill tone="amber" icon="camera-retake" label={t('checklists.needsRetake')} />
        )
      }
      {...props}
    />
  );
}
