import { useNavigation } from '@react-navigation/native';
import { dotted } from '@tenant-housing/common/text/names';
import { Card, ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { FetchingAhead } from '../../../services/server/inSight';
import { useTurnaroundCounts, useTurnarounds } from '../../../services/turnarounds';

/** So that the list opens in a building without signal. */
function ListAhead() {
  useTurnarounds();
  return null;
}

function Summary({ properties }) {
  const { t } = useText();
  const navigation = useNavigation();
  const sumOf = (count) => properties.reduce((sum, property) => sum + property[count], 0);
  return (
    <Card flush>
      <ListRow
        icon="autorenew"
        tone="blue"
        title={t('admin.menu.Turnarounds')}
        subtitle={dotted([
          t('today.turnaround.unfinished', { total: sumOf('unfinished') }),
          sumOf('mine') > 0 && t('today.turnaround.yours', { total: sumOf('mine') }),
        ])}
        onPress={() => navigation.navigate('Turnarounds')}
      />
      <FetchingAhead value>
        <ListAhead />
      </FetchingAhead>
    </Card>
  );
}

export function TurnaroundSummary() {
  const properties = useTurnaroundCounts();
  return properties.length > 0 && <Summary properties={properties} />;
}
