import { useNavigation } from '@react-navigation/native';
import { CASE_KINDS } from '@tenant-housing/common/rules/caseKinds';
import { placeName } from '@tenant-housing/common/text/names';
import { ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { FetchingAhead } from '../../../services/server/inSight';
import { useJobs } from '../../../services/today';
import { CaseRow } from '../../cases';
import { ArrivalPill } from '../../checklists';

function FoldedJobs({ job, trailing }) {
  const { t } = useText();
  const navigation = useNavigation();
  const { type, group, alike } = job;
  // Fetched here, so that they open without signal as unfolded jobs do.
  useJobs({ group, type });
  return (
    <ListRow
      icon={CASE_KINDS[type].icon}
      tone="amber"
      title={`${t(`updates.types.${type}`)} × ${alike}`}
      subtitle={t('today.firstAt', { place: placeName(job) })}
      trailing={trailing}
      onPress={() => navigation.navigate('Jobs', { group, type })}
    />
  );
}

/** One job or, when it stands for several `alike`, the way to all of them. */
export function JobRow({ job }) {
  const navigation = useNavigation();
  const arrival = CASE_KINDS[job.type].isRoomJob && <ArrivalPill date={job.nextArrival} />;
  if (job.alike)
    return (
      <FetchingAhead value>
        <FoldedJobs job={job} trailing={arrival} />
      </FetchingAhead>
    );
  return (
    <CaseRow placeFirst item={job} onPress={() => navigation.navigate('Case', { id: job.id })}>
      {arrival}
    </CaseRow>
  );
}
