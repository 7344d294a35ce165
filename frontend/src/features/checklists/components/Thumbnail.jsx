import { Touchable } from '../../../components';
import { Photo } from '../../../components/photos';
import { useStyles } from '../../../contexts/ThemeContext';

export const THUMBNAIL_SIZE = 52;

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
