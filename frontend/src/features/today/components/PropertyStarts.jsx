import { fold } from '@tenant-housing/common/text/fold';
import { useState } from 'react';
import { Button, EmptyState, ListCard, ListRow, SearchBar, Text, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { startClock } from '../../../services/timeEntries';
import { RunningPill } from './RunningPill';

const SHOWN = 6;

/** A Start button for each property, those last worked on first. The search runs on the device, so also offline. */
export function PropertyStarts({ properties, entries, running }) {
  const { t } = useText();
  const attempt = useAttempt();
  const [search, setSearch] = useState('');
  // As the screen opened: rows that moved after a start would turn a double tap into a second start.
  const [recentIds] = useState(() => entries.map(({ propertyId }) => propertyId).reverse());
  const matches = properties
    .filter(({ name, city }) => fold(`${name} ${city}`).includes(fold(search)))
    .sort((one, other) => recentIds.lastIndexOf(other.id) - recentIds.lastIndexOf(one.id));

  function row(property) {
    const isRunning = property.id === running?.propertyId;
    const action = isRunning ? (
      <RunningPill />
    ) : (
      <Button
        variant="tonal"
        icon="play"
        label={t('today.clock.start')}
        aria-label={t('today.clock.startAt', { name: property.name })}
        onPress={() => attempt(startClock(property))}
      />
    );
    return (
      <ListRow
        key={property.id}
        icon="office-building-outline"
        tone={isRunning ? 'green' : 'neutral'}
        title={property.name}
        subtitle={property.city}
        trailing={action}
        needs={96}
        style={{ minHeight: 60 }}
      />
    );
  }

  return (
    <>
      {properties.length > SHOWN && (
        <SearchBar label={t('today.clock.search')} value={search} onChange={setSearch} />
      )}
      {matches.length > 0 ? (
        <ListCard>{matches.slice(0, SHOWN).map(row)}</ListCard>
      ) : (
        <EmptyState icon="office-building-outline" title={t('today.clock.noProperty')} />
      )}
      {matches.length > SHOWN && (
        <Text variant="secondary" align="center">
          {t('today.clock.searchForMore')}
        </Text>
      )}
    </>
  );
}
