import { View } from 'react-native';
import { Icon, Row } from '../../../components';
import { Photo } from '../../../components/photos';
import { useStyles } from '../../../contexts/ThemeContext';

export const THUMBNAIL = { width: 56, height: 50 };

/** The reference beside the first of the resident's photos, as a row's leading part. */
export function Thumbnails({ reference, photo, isEditable }) {
  const styles = useStyles(makeStyles);
  return (
    <Row gap={4}>
      <Photo photo={reference} style={THUMBNAIL} />
      {photo ? (
        <Photo photo={photo} style={THUMBNAIL} />
      ) : (
        <View style={[THUMBNAIL, styles.empty]}>
          <Icon name={isEditable ? 'camera-plus-outline' : 'minus'} color={isEditable ? 'link' : 'outline'} />
        </View>
      )}
    </Row>
  );
}

const makeStyles = ({ colors, radius }) => ({
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
});
