import { useState } from 'react';
import { Row, Touchable } from '../../../components';
import { Photo } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { PhotoViewer } from '../../../components/gestures';
import { photoIdentity } from '../../../services/photos/photos';

/** Photos that open full screen, with zoom. */
export function CasePhotos({ photoKeys, title, large }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const [opened, setOpened] = useState(null);
  if (photoKeys.length === 0) return null;
  const size = !large ? styles.small : photoKeys.length > 2 ? styles.third : styles.half;

  return (
    <Row wrap>
      {photoKeys.map((photo, index) => (
        <Touchable
          key={photoIdentity(photo)}
          aria-label={t('outbox.photos.numbered', { number: index + 1 })}
          onPress={() => setOpened(index)}
          style={[styles.tile, size]}
        >
          <Photo photo={photo} size={large ? 'full' : 'thumb'} style={styles.photo} />
        </Touchable>
      ))}
      {opened !== null && (
        <PhotoViewer
          visible
          title={title}
          photos={photoKeys.map((photo) => ({ photo }))}
          initialIndex={opened}
          onClose={() => setOpened(null)}
        />
      )}
    </Row>
  );
}

const makeStyles = ({ radius }) => ({
  tile: { borderRadius: radius.photo },
  photo: { flex: 1 },
  small: { width: 72, height: 72 },
  half: { flexBasis: '40%', flexGrow: 1, maxWidth: 400, aspectRatio: 4 / 3 },
  third: { width: '31%', aspectRatio: 1 },
});
