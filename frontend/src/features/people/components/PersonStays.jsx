import { useNavigation } from '@react-navigation/native';
import { lastDayOf } from '@tenant-housing/common/rules/stays';
import { dotted, placeName } from '@tenant-housing/common/text/names';
import { ListRow, ShortList } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useToday } from '../../../services/server/useToday';
import { StayPill } from '../../stays';

export function PersonStays({ query }) {
  const { t, format } = useText();
  const navigation = useNavigation();
  const { timeZone } = useSession().settings;
  const today = useToday();
  return (
    <ShortList
      title={t('portfolio.room.stays')}
      query={query}
      none={t('portfolio.people.without.resident')}
      renderItem={(stay) => (
        <ListRow
          key={stay.id}
          title={placeName(stay)}
          subtitle={dotted([format.fullPeriod(stay.start, lastDayOf(stay, timeZone)), stay.project])}
          trailing={<StayPill stay={stay} today={today} />}
          onPress={() => navigation.navigate('Stay', { stayId: stay.id })}
        />
      )}
    />
  );
}
