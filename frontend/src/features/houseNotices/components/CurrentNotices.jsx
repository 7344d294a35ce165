import { MINUTE } from '@tenant-housing/common/rules/dates';
import { useState } from 'react';
import { ListCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useText } from '../../../contexts/LanguageContext';
import { useNow } from '../../../services/server/useNow';
import { HouseNoticeRow } from './HouseNoticeRow';

const FOLDED = { characters: 120, lines: 2 };

/** A long text is folded, so that what is below the notices stays in sight. */
function Notice({ notice }) {
  const [isOpen, setOpen] = useState(false);
  const text = notice.text ?? '';
  if (text.length <= FOLDED.characters && text.split('\n').length <= FOLDED.lines)
    return <HouseNoticeRow notice={notice} />;
  return (
    <HouseNoticeRow
      notice={notice}
      textLines={isOpen ? undefined : FOLDED.lines}
      trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
      chevron={false}
      aria-expanded={isOpen}
      onPress={() => setOpen(!isOpen)}
    />
  );
}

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
          <Notice key={notice.id} notice={notice} />
        ))}
      </ListCard>
    </>
  );
}
