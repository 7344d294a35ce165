import { dotted } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import { ListCard } from '../../../components/Card';
import { Button } from '../../../components/controls/Button';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useText } from '../../../contexts/LanguageContext';
import { CurrentNotices } from '../../houseNotices/components/CurrentNotices';
import { HouseFacts } from './HouseFacts';

const SHOWN_AT_FIRST = 2;

/** Away periods and later stays, by date. A later stay opens on how to get to its house. */
export function ComingUp({ entries, notices }) {
  const { t, format } = useText();
  const [showsAll, setShowsAll] = useState(false);
  const [openId, setOpenId] = useState(null);
  if (entries.length === 0) return null;

  const nextStay = entries.find(({ id }) => id);
  const shown = entries.filter((entry, index) => showsAll || index < SHOWN_AT_FIRST || entry === nextStay);
  const opened = entries.find(({ id }) => id === openId);
  function row({ id, start, end, roomLabel, propertyName, city }, index) {
    const period = format.period(start, end);
    if (!id) {
      return (
        <ListRow
          key={index}
          icon="bag-suitcase-outline"
          tone="neutral"
          title={period}
          subtitle={t('home.comingUp.away')}
        />
      );
    }
    return (
      <ListRow
        key={id}
        icon="bed-outline"
        tone="blue"
        title={period}
        subtitle={dotted([t('home.room', { label: roomLabel }), `${propertyName}, ${city}`])}
        trailing={<Icon name={id === openId ? 'chevron-up' : 'chevron-down'} />}
        chevron={false}
        aria-expanded={id === openId}
        onPress={() => setOpenId(id === openId ? null : id)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('home.comingUp.title')} />
      <ListCard>{shown.map(row)}</ListCard>
      {opened && <CurrentNotices notices={notices} propertyId={opened.propertyId} />}
      {opened && <HouseFacts stay={opened} />}
      {shown.length < entries.length && (
        <Button variant="text" label={t('ui.loadMore')} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
