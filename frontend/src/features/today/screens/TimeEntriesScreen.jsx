import { asDate } from '@tenant-housing/common/rules/inputs/fields';
import { useState } from 'react';
import { Button, Row, Screen, useBusyAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useFormerStaffOptions } from '../../../services/options';
import { exportTimeEntries, useTimeEntries } from '../../../services/timeEntries';
import { EntryFilters } from '../components/EntryFilters';
import { EntryRow } from '../components/EntryRow';
import { GroupedList } from '../components/GroupedList';
import { CorrectionDialog, MissedShiftDialog } from '../components/ShiftDialogs';
import { TotalTime } from '../components/TotalTime';

export function TimeEntriesScreen({ route, navigation }) {
  const { t, format, language } = useText();
  const { user } = useSession();
  const { staffId, propertyId, from, to } = route.params ?? {};
  const filters = { staffId, propertyId, from: asDate(from), to: asDate(to) };
  const query = useTimeEntries(filters);
  const [correctedId, setCorrectedId] = useState(null);
  const corrected = query.items.find(({ id }) => id === correctedId);
  const [isAdding, setAdding] = useState(false);
  const colleague = useFormerStaffOptions().find(({ value }) => value === staffId);
  const [isExporting, attempt] = useBusyAttempt();

  const exportEntries = () => attempt(exportTimeEntries(t('today.entries.title'), { ...filters, language }));

  return (
    <Screen
      title={t('today.entries.title')}
      scroll={false}
      top={<EntryFilters filters={filters} onChange={navigation.setParams} />}
      footer={
        <>
          {query.items.length > 0 && <TotalTime filters={filters} />}
          <Row wrap>
            <Button
              grow
              variant="outline"
              icon="plus"
              label={t('today.missed.title')}
              onPress={() => setAdding(true)}
            />
            {query.items.length > 0 && (
              <Button
                grow
                variant="outline"
                icon="tray-arrow-down"
                label={t('today.entries.export')}
                busy={isExporting}
                onPress={exportEntries}
              />
            )}
          </Row>
        </>
      }
    >
      <GroupedList
        query={query}
        headingOf={(entry) => format.fullDate(entry.startedAt)}
        renderRow={(entry) => (
          <EntryRow
            entry={entry}
            showsPerson
            onPress={
              entry.staffId === user.id || entry.staffDeactivatedAt
                ? () => setCorrectedId(entry.id)
                : undefined
            }
          />
        )}
        empty={{
          icon: 'timer-outline',
          title: t('today.entries.emptyTitle'),
          message: t('today.entries.emptyMessage'),
        }}
      />
      {corrected && <CorrectionDialog entry={corrected} onClose={() => setCorrectedId(null)} />}
      {isAdding && <MissedShiftDialog {...{ colleague, propertyId }} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
