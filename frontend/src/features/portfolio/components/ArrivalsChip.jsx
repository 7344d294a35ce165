import { useNavigation } from '@react-navigation/native';
import { Chip } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useArrivals } from '../../../services/portfolio';
import { isReady } from '../../stays';

/** Leads to the arrivals, and tells how many are not ready. They come first, so one page is enough to know. */
export function ArrivalsChip({ scope }) {
  const { t } = useText();
  const navigation = useNavigation();
  const { items, hasNextPage } = useArrivals(scope);
  const notReady = items.filter(({ readiness }) => readiness && !isReady(readiness)).length;
  const total = `${notReady}${hasNextPage && notReady === items.length ? '+' : ''}`;
  return (
    <Chip
      icon={notReady > 0 ? 'alert-circle-outline' : 'login'}
      label={notReady > 0 ? t('portfolio.arrivals.notReady', { total }) : t('portfolio.lists.arrivals')}
      onPress={() => navigation.navigate('Arrivals', scope)}
    />
  );
}
