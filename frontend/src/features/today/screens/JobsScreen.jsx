import { CASE_TYPES } from '@tenant-housing/common/rules/cases';
import { Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useJobs } from '../../../services/today';
import { GroupedList } from '../components/GroupedList';
import { JobRow } from '../components/JobRow';

/** The jobs that Today folds into one row. */
export function JobsScreen({ route, navigation }) {
  const { t } = useText();
  const type = CASE_TYPES.find((known) => known === route.params?.type);
  const jobs = useJobs({ group: route.params?.group, type });
  return (
    <Screen title={type ? t(`updates.types.${type}`) : t('today.title')} scroll={false}>
      <GroupedList
        query={jobs}
        headingOf={({ group }) => t(`today.groups.${group}`)}
        renderRow={(job) => <JobRow job={job} />}
        empty={{
          icon: 'check-all',
          title: t('today.emptyTitle'),
          action: { label: t('ui.back'), variant: 'outline', onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
