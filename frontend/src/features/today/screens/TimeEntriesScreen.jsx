import { asDate } from '@tenant-housing/common/rules/inputs/fields';
import { useState } from 'react';
import { Button, Screen, useBusyAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { exportTimeEntries, useTimeEntries } from '../../../services/timeEntries';
import { CorrectionDialog } from '../components/CorrectionDialog';
import { EntryFilters } from '../components/EntryFilters';
import { EntryRow } from '../components/EntryRow';
import { GroupedList } from '../components/GroupedList';
import { TotalTime } from '../components/TotalTime';

export function TimeEntriesScreen({ route, navigation }) {
  const { t, format, language } = useText();
  const { user } = useSession();
  const { staffId, propertyId, from, to } = route.params ?? {};
  const filters = { staffId, propertyId, from: asDate(from), to: asDate(to) };
  const query = useTimeEntries(filters);
  const [corrected, setCorrected] = useState(null);
  const [isExporting, attempt] = useBusyAttempt();

  const exportEntries = () => attempt(exportTimeEntries(t('today.entries.title'), { ...filters, language }));

  return (
    <Screen
      title={t('today.entries.title')}
      scroll={false}
      top={<EntryFilters filters={filters} onChange={navigation.setParams} />}
      footer={
        query.items.length > 0 && (
          <>
            <TotalTime filters={filters} />
            <Button
              variant="outline"
              icon="tray-arrow-down"
              label={t('today.entries.export')}
              busy={isExporting}
              onPress={exportEntries}
            />
          </>
        )
      }
    >
      <GroupedList
        query={query}
        headingOf={(entry) => format.fullDate(entry.startedAt)}
        renderRow={(entry) => (
          <EntryRow
            entry={entry}
            showsPerson
            onPress={entry.staffId === user.id ? () => setCorrected(entry) : undefined}
          />
        )}
        empty={{
          icon: 'timer-outline',
          title: t('today.entries.emptyTitle'),
          message: t('today.entries.emptyMessage'),
        }}
      />
      {corrected && <CorrectionDialog entry={corrected} onClose={() => setCorrected(null)} />}
    </Screen>
  );
}
