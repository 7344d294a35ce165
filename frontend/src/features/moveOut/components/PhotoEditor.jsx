import { LIMITS } from '@tenant-housing/common/rules/limits';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button, Card, Icon, IconButton, Row, Touchable } from '../../../components';
import { Photo, PickerProblem, usePhotoPicker } from '../../../components/photos';
import { useSession } from '../../../contexts/SessionContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { TARGET } from '../../../styles/layout';
import { photoIdentity } from '../../../services/photos/photos';
import { SameAngleCamera } from '../../checklists';
import { useMoveOutText } from '../useMoveOutText';
import { ItemViewer } from './ItemViewer';
import { PhotoPair } from './PhotoPair';

/** The reference beside the user's own photos of an item, with the camera, the library and the comparison. */
export function PhotoEditor({ item, photos, photoDates, owner, onChange, onBusyChange, children }) {
  const styles = useStyles(makeStyles);
  const { t, photoDate } = useMoveOutText();
  const [chosen, setChosen] = useState(0);
  const [overlay, setOverlay] = useState(null);
  const index = Math.max(0, Math.min(chosen, photos.length - 1));
  const room = LIMITS.photos - photos.length;
  const title =
    useSession().user.role === 'resident' ? t('moveOut.item.yourPhotos') : t('outbox.photos.title');

  function add(added) {
    setOverlay(null);
    setChosen(photos.length);
    onChange([...photos, ...added].slice(0, LIMITS.photos));
  }
  const picker = usePhotoPicker({ owner: `${owner}.library`, limit: room, onPicked: add });
  useEffect(() => onBusyChange(picker.isBusy), [picker.isBusy, onBusyChange]);
  const openCamera = () => setOverlay('camera');
  const openViewer = () => setOverlay('viewer');
  const close = () => setOverlay(null);

  return (
    <Card dense>
      <PhotoPair
        {...{ item, photos, index, title }}
        date={photoDate(photoDates, photos[index])}
        onOpen={openViewer}
        onTake={openCamera}
      >
        {photos.length > 0 && (
          <Touchable
            aria-label={t('outbox.photos.remove', { number: index + 1 })}
            onPress={() => onChange(photos.filter((photo) => photo !== photos[index]))}
            style={styles.remove}
          >
            <View style={styles.removeMark}>
              <Icon name="close" size={16} color="onBrand" />
            </View>
          </Touchable>
        )}
      </PhotoPair>

      <Row wrap gap={6} justify="flex-end">
        {photos.length > 0 && item.referencePhotoKey && (
          <Button
            grow
            variant="tonal"
            icon="compare"
            label={t('moveOut.item.compare')}
            onPress={openViewer}
          />
        )}
        {photos.length > 1 &&
          photos.map((photo, position) => (
            <Touchable
              key={photoIdentity(photo)}
              aria-label={t('outbox.photos.numbered', { number: position + 1 })}
              aria-current={position === index}
              onPress={() => setChosen(position)}
              style={[styles.choice, position === index && styles.chosen]}
            >
              <Photo photo={photo} style={styles.fill} />
            </Touchable>
          ))}
        {picker.isBusy && <ActivityIndicator aria-label={t('outbox.photos.saving')} style={styles.choice} />}
        {photos.length === 0 && !picker.isBusy && (
          <Button
            variant="text"
            icon="image-multiple-outline"
            label={t('outbox.photos.choose')}
            onPress={picker.fromLibrary}
          />
        )}
        {photos.length > 0 && room > 0 && !picker.isBusy && (
          <>
            <IconButton
              outlined
              color="link"
              icon="camera-plus-outline"
              label={t('outbox.photos.take')}
              onPress={openCamera}
            />
            <IconButton
              outlined
              color="link"
              icon="image-multiple-outline"
              label={t('outbox.photos.choose')}
              onPress={picker.fromLibrary}
            />
          </>
        )}
      </Row>
      <PickerProblem picker={picker} />
      {children}

      <SameAngleCamera
        visible={overlay === 'camera'}
        reference={item.referencePhotoKey}
        title={item.label}
        owner={owner}
        onPhoto={(photo) => add([photo])}
        onClose={close}
      />
      {overlay === 'viewer' && (
        <ItemViewer
          item={item}
          photos={photos.map((photo) => ({ photo, caption: `${title} · ${photoDate(photoDates, photo)}` }))}
          index={index}
          onClose={close}
        />
      )}
    </Card>
  );
}

const makeStyles = ({ colors, radius }) => ({
  choice: { width: TARGET, height: TARGET, borderRadius: radius.control },
  chosen: { padding: 1, borderWidth: 2, borderColor: colors.link },
  fill: { flex: 1 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TARGET,
    height: TARGET,
    alignItems: 'flex-end',
    padding: 5,
  },
  removeMark: { padding: 4, borderRadius: radius.round, backgroundColor: colors.hero },
});
