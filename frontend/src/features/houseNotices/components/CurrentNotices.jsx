import { MINUTE } from '@tenant-housing/common/rules/dates';
import { ListCard } from '../../../components/Card';
import { useText } from '../../../contexts/LanguageContext';
import { useNow } from '../../../services/server/useNow';
import { HouseNoticeRow } from './HouseNoticeRow';

/** Those of `notices` that are for a property, under a `heading`. Each goes at its end, offline too. */
export function CurrentNotices({ notices = [], propertyId, heading }) {
  const { t } = useText();
  const now = useNow(MINUTE);
  const current = notices.filter(
    ({ properties, endsAt }) => Date.parse(endsAt) > now && properties.some(({ id }) => id === propertyId),
  );
  if (current.length === 0) return null;
  return (
    <>
      {heading}
      <ListCard role="group" aria-label={t('houseNotices.title')}>
        {current.map((notice) => (
          <HouseNoticeRow key={notice.id} notice={notice} />
        ))}
      </ListCard>
    </>
  );
}
