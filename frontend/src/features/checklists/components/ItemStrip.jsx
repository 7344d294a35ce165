import { needsPhoto } from '@tenant-housing/common/rules/checklists';
import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import { useStyles } from '../../../contexts/ThemeContext';
import { Thumbnail, ThumbnailRow } from '../../../components/photoViewer/Thumbnail';

/** The room's items in a row that follows the current one, so that the photo just taken is a tap away. */
export function ItemStrip({ items, current, hint, onChoose }) {
  const styles = useStyles(makeStyles);

  return (
    <>
      <Text variant="secondary" align="center" numberOfLines={1} style={styles.hint}>
        {hint}
      </Text>
      <ThumbnailRow index={items.indexOf(current)} style={styles.strip} contentStyle={styles.items}>
        {items.map((item) => (
          <Thumbnail
            key={item.id}
            photo={item.referencePhotoKey}
            label={item.label}
            isChosen={item === current}
            onPress={() => onChoose(item)}
          >
            {!needsPhoto(item) && (
              <View style={styles.tick}>
                <Icon name="check" size={12} color="onBrand" />
              </View>
            )}
          </Thumbnail>
        ))}
      </ThumbnailRow>
    </>
  );
}

const makeStyles = ({ colors, radius }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  hint: { paddingTop: 8, paddingHorizontal: 16 },
  items: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 10 },
  tick: {
    position: 'absolute',
    right: 2,
    bottom: 2,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
});
