import { Button, Dialog, ErrorBanner, Text } from '../../../components';
import { Photo } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { useRetireItem, useSetPhotoWanted } from '../../../services/checklists';
import { PhotoWantedSwitch } from './ItemDialog';

const PICTURE = { width: '100%', aspectRatio: 4 / 3 };

/** An item of a room, with what retiring it means. */
export function ItemSheet({ item, onClose }) {
  const { t } = useText();
  const { run, isPending, error } = useRetireItem();
  const wish = useSetPhotoWanted(item.id);
  // A failure is shown from `error`.
  const retire = () => run(item.id).then(onClose, () => {});
  const footer = (
    <Button
      size="large"
      variant="danger"
      label={t('checklists.room.retire')}
      busy={isPending}
      onPress={retire}
    />
  );
  return (
    <Dialog visible title={item.label} onClose={onClose} footer={footer}>
      {Boolean(item.referencePhotoKey) && (
        <Photo
          photo={item.referencePhotoKey}
          size="full"
          fit="contain"
          label={t('checklists.referencePhoto')}
          style={PICTURE}
        />
      )}
      <PhotoWantedSwitch
        value={item.photoWanted}
        disabled={wish.isPending}
        onChange={(isWanted) => wish.run(isWanted).catch(() => {})}
      />
      <Text color="secondary">{t('checklists.room.retireHint')}</Text>
      <ErrorBanner error={error ?? wish.error} />
    </Dialog>
  );
}
