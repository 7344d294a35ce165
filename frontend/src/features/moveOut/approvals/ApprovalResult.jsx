import { useNavigation } from '@react-navigation/native';
import { dotted, placeName } from '@tenant-housing/common/text/names';
import { Banner, ListCard, ListRow, SectionHeader } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

/** What became of each move-out, as the server tells it. */
export function ApprovalResult({ outcomes }) {
  const { t } = useText();
  const navigation = useNavigation();
  const leftOut = outcomes.filter(({ outcome }) => outcome !== 'approved');
  const number = outcomes.length - leftOut.length;
  return (
    <>
      {number > 0 && <Banner tone="green" title={t('moveOut.together.approved', { number })} />}
      {leftOut.length > 0 && (
        <>
          <SectionHeader title={t('moveOut.together.leftOut')} detail={leftOut.length} />
          <ListCard>
            {leftOut.map((stay) => (
              <ListRow
                key={stay.stayId}
                icon="alert"
                tone="amber"
                title={dotted([stay.userName, placeName(stay)])}
                subtitle={t(`moveOut.together.outcomes.${stay.outcome}`)}
                onPress={() => navigation.navigate('MoveOut', { stayId: stay.stayId })}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
