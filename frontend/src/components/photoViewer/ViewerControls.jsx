import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Row } from '../screen/Layout';
import { Text } from '../Text';
import { useText } from '../../contexts/LanguageContext';
import { useStyles } from '../../contexts/ThemeContext';
import { useTextScale } from '../../platform/layout/textScale';
import { Thumbnail, ThumbnailRow } from './Thumbnail';

const ROOM_FOR_HINT = 600;

/** Under the picture: a hint, the photos to choose from, the zoom, and `children`. */
export function ViewerControls({ hint, photos, index, onChoose, zoom, children }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const { height } = useWindowDimensions();
  const textScale = useTextScale();
  return (
    <View style={styles.controls}>
      {height / textScale >= ROOM_FOR_HINT && (
        <Text variant="secondary" align="center">
          {hint}
        </Text>
      )}
      <Row wrap gap={12}>
        <Row style={styles.choices}>
          <ThumbnailRow index={index}>
            {photos.length > 1 &&
              photos.map(({ photo }, place) => (
                <Thumbnail
                  key={`${place} ${photo}`}
                  photo={photo}
                  label={t('checklists.viewer.photoOf', { number: place + 1, total: photos.length })}
                  isChosen={place === index}
                  onPress={() => onChoose(place)}
                />
              ))}
          </ThumbnailRow>
          <Row gap={0} style={styles.zoom}>
            <IconButton
              repeatable
              icon="minus"
              color="text"
              label={t('checklists.viewer.zoomOut')}
              onPress={zoom.zoomOut}
            />
            <Text role="status" variant="button" align="center" style={styles.scale}>
              {`${Math.round(zoom.restingScale * 100)}%`}
            </Text>
            <IconButton
              repeatable
              icon="plus"
              color="text"
              label={t('checklists.viewer.zoomIn')}
              onPress={zoom.zoomIn}
            />
          </Row>
        </Row>
        {children && <Row style={styles.choices}>{children}</Row>}
      </Row>
    </View>
  );
}

const makeStyles = ({ colors, radius }) => ({
  controls: { width: '100%', maxWidth: 860, alignSelf: 'center', gap: 14, padding: 16 },
  choices: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  zoom: {
    padding: 3,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  scale: { minWidth: 48, fontVariant: ['tabular-nums'] },
});
