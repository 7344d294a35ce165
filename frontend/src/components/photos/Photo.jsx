import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext';
import { photoIdentity } from '../../services/photos/photos';
import { Icon } from '../Icon';
import { usePhotoUri } from './usePhotoUri';

/**
 * A server's key or a local photo, in a frame whose size comes from `style`. `size` is `thumb` or `full`.
 * Without a `label` it is decoration.
 */
export function Photo({ photo, size = 'thumb', fit = 'cover', label, style, onLoad, children }) {
  const styles = useStyles(makeStyles);
  const uri = usePhotoUri(photo, size);
  const source = useMemo(() => ({ uri }), [uri]);
  return (
    <View style={[styles.frame, style]}>
      <View
        {...(label ? { role: 'img', accessible: true, 'aria-label': label } : { 'aria-hidden': true })}
        aria-busy={uri === undefined}
        style={styles.picture}
      >
        {uri === null && <Icon name="image-off-outline" />}
        {Boolean(uri) && (
          <Image
            source={source}
            // Under one key, the old picture stays until the new one has loaded.
            recyclingKey={photoIdentity(photo)}
            loading="eager"
            contentFit={fit}
            onLoad={onLoad}
            cachePolicy="memory"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const makeStyles = ({ tones, radius }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.photo, backgroundColor: tones.neutral.bg },
  picture: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
