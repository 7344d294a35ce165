import { useNavigation } from '@react-navigation/native';
import { Chip } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useArrivals } from '../../../services/portfolio';
import { needsWork } from '../../stays';

/** Leads to the arrivals, and tells how many are not ready. They come before the ready ones, so one page will do. */
export function ArrivalsChip({ scope }) {
  const { t } = useText();
  const navigation = useNavigation();
  const { items, hasNextPage } = useArrivals(scope);
  const notReady = items.filter(needsWork).length;
  const mayBeMore = hasNextPage && (items.at(-1).status !== 'upcoming' || needsWork(items.at(-1)));
  const total = `${notReady}${mayBeMore ? '+' : ''}`;
  return (
    <Chip
      icon={notReady > 0 ? 'alert-circle-outline' : 'login'}
      label={notReady > 0 ? t('portfolio.arrivals.notReady', { total }) : t('portfolio.lists.arrivals')}
      onPress={() => navigation.navigate('Arrivals', scope)}
    />
  );
}
