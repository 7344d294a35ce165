import { Button, PagedList, Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useHouseNotices } from '../../../services/houseNotices';
import { HouseNoticeRow, placesOf } from '../components/HouseNoticeRow';

export function HouseNoticesScreen({ navigation }) {
  const { t } = useText();
  const isStaff = useSession().user.role === 'staff';
  const query = useHouseNotices();
  const post = (
    <Button
      size="large"
      icon="plus"
      label={t('houseNotices.new')}
      onPress={() => navigation.navigate('NewHouseNotice')}
    />
  );
  return (
    <Screen title={t('houseNotices.title')} scroll={false} footer={isStaff && post}>
      <PagedList
        joined
        query={query}
        empty={{
          icon: 'bullhorn-outline',
          title: t('houseNotices.emptyTitle'),
          message: t('houseNotices.emptyMessage'),
        }}
        renderItem={({ item }) => (
          <HouseNoticeRow
            notice={item}
            overline={placesOf(item)}
            onPress={isStaff ? () => navigation.navigate('HouseNotice', { noticeId: item.id }) : undefined}
          />
        )}
      />
    </Screen>
  );
}
