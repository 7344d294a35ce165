import { needsPhoto } from '@tenant-housing/common/rules/checklists';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../../components';
import { useStyles } from '../../../contexts/ThemeContext';
import { Thumbnail, THUMBNAIL_SIZE } from './Thumbnail';

const GAP = 8;

/** The room's items in a row that follows the current one, so that the photo just taken is a tap away. */
export function ItemStrip({ items, current, onChoose }) {
  const styles = useStyles(makeStyles);
  const strip = useRef(null);
  const index = items.indexOf(current);
  useEffect(() => {
    strip.current.scrollTo({ x: Math.max(0, index - 2) * (THUMBNAIL_SIZE + GAP) });
  }, [index]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.items}
    >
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
    </ScrollView>
  );
}

const makeStyles = ({ colors, radius }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  items: { gap: GAP, paddingHorizontal: 16, paddingVertical: 10 },
  tick: {
    position: 'absolute',
    right: 2,
    bottom: 2,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
});
