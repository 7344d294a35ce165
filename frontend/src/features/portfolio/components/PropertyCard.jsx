import { View } from 'react-native';
import { Card, Icon, Pill, ProgressBar, Row, Stack, Text } from '../../../components';
import { Photo } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { useIsTextLarge } from '../../../styles/layout';
import { STAY_LOOKS } from '../../stays';

export function PropertyCard({ property, onPress }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const { name, city, photoKey, rooms, occupied, vacant } = property;
  return (
    <Card onPress={onPress} style={[styles.card, useIsTextLarge() && styles.stacked]}>
      {photoKey ? (
        <Photo photo={photoKey} style={styles.picture} />
      ) : (
        <View style={[styles.picture, styles.placeholder]}>
          <Icon name="office-building" size={36} tone="green" />
        </View>
      )}
      <Stack gap={8} style={styles.facts}>
        <Row>
          <Row grow wrap gap={6} align="baseline" style={styles.names}>
            <Text variant="section">{name}</Text>
            <Text variant="secondary">{city}</Text>
          </Row>
          <Icon name="chevron-right" />
        </Row>
        <Row wrap gap={6}>
          {vacant === 0 && <Pill {...STAY_LOOKS.occupied} label={t('portfolio.full')} />}
          {['vacant', 'arriving', 'leaving']
            .filter((state) => property[state] > 0)
            .map((state) => (
              <Pill
                key={state}
                {...STAY_LOOKS[state]}
                label={t(`portfolio.pills.${state}`, { count: property[state] })}
              />
            ))}
        </Row>
        <Row wrap style={styles.names}>
          <ProgressBar value={occupied} max={rooms} style={styles.bar} />
          <Text variant="pill">{t('portfolio.occupancy', { occupied, rooms })}</Text>
        </Row>
      </Stack>
    </Card>
  );
}

const makeStyles = ({ radius, tones }) => ({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', borderRadius: radius.feature },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  picture: { width: 80, height: 80, borderRadius: radius.control },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: tones.green.bg },
  facts: { flexGrow: 1, flexShrink: 1 },
  names: { rowGap: 2 },
  bar: { flexGrow: 1, minWidth: 48 },
});
