import { useNavigation } from '@react-navigation/native';
import { dotted } from '@tenant-housing/common/text/names';
import { Card, ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useHouseNotices } from '../../../services/houseNotices';

/** Leads to the house notices, while there are any. */
export function HouseNoticesLink() {
  const { t } = useText();
  const navigation = useNavigation();
  const kinds = [...new Set(useHouseNotices().items.map(({ kind }) => kind))];
  if (kinds.length === 0) return null;
  return (
    <Card flush>
      <ListRow
        icon="bullhorn-outline"
        tone="amber"
        title={t('houseNotices.title')}
        subtitle={dotted(kinds.map((kind) => t(`houseNotices.kinds.${kind}`)))}
        onPress={() => navigation.navigate('HouseNotices')}
      />
    </Card>
  );
}
