import { useNavigation } from '@react-navigation/native';
import { Chip } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

/** The way to Nights where there is no sidebar. */
export function NightsChip({ scope: { companyId, propertyId } }) {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <Chip
      icon="chart-box-outline"
      label={t('navigation.tabs.Nights')}
      onPress={() => navigation.navigate('Nights', { companyId, propertyId })}
    />
  );
}
