import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Photo } from '../photos/Photo';
import { useStyles } from '../../contexts/ThemeContext';

const THUMBNAIL_SIZE = 52;
const GAP = 8;

/** Thumbnails that scroll sideways, and keep the one at `index` in view with the two before it. */
export function ThumbnailRow({ index, contentStyle, ...props }) {
  const row = useRef(null);
  useEffect(() => {
    row.current.scrollTo({ x: Math.max(0, index - 2) * (THUMBNAIL_SIZE + GAP) });
  }, [index]);
  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[{ gap: GAP }, contentStyle]}
      {...props}
    />
  );
}

/** One of a row of pictures to choose from. */
export function Thumbnail({ photo, label, isChosen, onPress, children }) {
  const styles = useStyles(makeStyles);
  return (
    <Touchable
      aria-label={label}
      aria-current={isChosen || undefined}
      accessibilityState={{ selected: isChosen }}
      onPress={onPress}
      style={[styles.frame, isChosen && styles.chosen]}
    >
      <Photo photo={photo} style={styles.photo} />
      {children}
    </Touchable>
  );
}

const makeStyles = ({ colors, radius }) => ({
  frame: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.tile },
  chosen: { padding: 2, borderWidth: 2, borderColor: colors.link },
  photo: { flex: 1 },
});
