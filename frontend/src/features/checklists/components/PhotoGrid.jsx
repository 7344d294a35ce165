import { byArea, needsPhoto } from '@tenant-housing/common/rules/checklists';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Card, Icon, Pill, SectionHeader, Stack, Text } from '../../../components';
import { Photo } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { useIsTextLarge, useIsWide } from '../../../styles/layout';
import { EntryPill } from '../../outbox';

const GAP = 12;

function Tile({ item, onPress }) {
  const styles = useStyles(makeStyles);
  const { t, format } = useText();
  const { label, referencePhotoKey, referenceTakenAt, entry, needsRetake } = item;
  return (
    <Card dense onPress={onPress} style={styles.tile}>
      {referencePhotoKey ? (
        <Photo photo={referencePhotoKey} style={styles.picture} />
      ) : (
        <View style={[styles.picture, styles.blank]}>
          <Icon name="camera-plus-outline" size={28} color="link" />
        </View>
      )}
      <Stack gap={1} style={styles.texts}>
        <Text variant="rowTitle">{label}</Text>
        <Text variant="secondary">
          {referencePhotoKey ? format.date(referenceTakenAt) : t('checklists.noReferencePhoto')}
        </Text>
      </Stack>
      <View style={styles.state}>
        {entry && <EntryPill entry={entry} />}
        {needsRetake && <Pill tone="amber" icon="camera-retake" label={t('checklists.needsRetake')} />}
      </View>
    </Card>
  );
}

/** A room's reference photos by area, large enough to judge, with an empty frame for each that is lacking. */
export function PhotoGrid({ items: all, onPress }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const columns = (useIsWide() ? 4 : 2) / (useIsTextLarge() ? 2 : 1);
  return byArea(all).map(({ area, items }) => (
    <Fragment key={area}>
      <SectionHeader
        title={area}
        detail={t('checklists.partOf', {
          part: items.filter((item) => !needsPhoto(item)).length,
          total: items.length,
        })}
      />
      <View style={styles.grid}>
        {items.map((item) => (
          <View key={item.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
            <Tile item={item} onPress={() => onPress(item)} />
          </View>
        ))}
      </View>
    </Fragment>
  ));
}

const makeStyles = ({ colors, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
  tile: { flexGrow: 1, padding: 6, paddingBottom: 8 },
  picture: { width: '100%', aspectRatio: 4 / 3 },
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.photo,
  },
  texts: { paddingHorizontal: 4 },
  state: { position: 'absolute', top: 12, left: 12, right: 12 },
});
