import { Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { CrewFooter, CrewList, useCrewList } from '../components/CrewList';

export function InviteCrewScreen({ navigation }) {
  const { t } = useText();
  const list = useCrewList();
  return (
    <Screen
      title={t('crew.crew.title')}
      subtitle={t('crew.crew.promise')}
      scroll={false}
      footer={<CrewFooter list={list} onFinished={() => navigation.goBack()} />}
    >
      <CrewList list={list} />
    </Screen>
  );
}
