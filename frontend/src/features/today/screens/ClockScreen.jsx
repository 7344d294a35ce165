import { dateIn } from '@tenant-housing/common/rules/dates';
import { minutesOf } from '@tenant-housing/common/rules/timeClock';
import { useState } from 'react';
import {
  Button,
  ListCard,
  QueryState,
  Row,
  Screen,
  SectionHeader,
  Stack,
  useIsWide,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useClock } from '../../../services/timeEntries';
import { useToday } from '../../../services/server/useToday';
import { ClockFace } from '../components/ClockFace';
import { EntryRow } from '../components/EntryRow';
import { PropertyStarts } from '../components/PropertyStarts';
import { CorrectionDialog } from '../components/ShiftDialogs';
import { durationText } from '../durations';
import { useNow } from '../../../services/server/useNow';

function TodaysEntries({ entries }) {
  const { t } = useText();
  const now = useNow();
  const [correctedId, setCorrectedId] = useState(null);
  const corrected = entries.find(({ id }) => id === correctedId);
  const total = entries.reduce((sum, entry) => sum + minutesOf(entry, now), 0);
  return (
    <>
      <SectionHeader title={t('today.title')} detail={durationText(t, total)} />
      <ListCard>
        {entries.map((entry) => (
          // One whose tap still waits in the outbox is not on the server to be corrected.
          <EntryRow
            key={entry.id}
            entry={entry}
            onPress={entry.tap ? undefined : () => setCorrectedId(entry.id)}
          />
        ))}
      </ListCard>
      {corrected && <CorrectionDialog entry={corrected} onClose={() => setCorrectedId(null)} />}
    </>
  );
}

export function ClockScreen({ navigation }) {
  const { t } = useText();
  const { user, settings } = useSession();
  const clock = useClock();
  const isWide = useIsWide();
  const today = useToday();
  const todays = clock.entries.filter(({ startedAt }) => dateIn(settings.timeZone, startedAt) === today);

  const starts = (
    <>
      <SectionHeader title={t('today.clock.properties')} />
      <QueryState query={clock.properties}>
        {() => <PropertyStarts key={clock.query.isPending} {...clock} properties={clock.properties.items} />}
      </QueryState>
    </>
  );

  return (
    <Screen fullWidth={isWide} title={t('today.clock.title')} onRefresh={clock.query.refetch}>
      <Row gap={24} align="flex-start">
        <Stack grow>
          <ClockFace clock={clock} />
          {!isWide && starts}
          {todays.length > 0 && <TodaysEntries entries={todays} />}
          <Button
            variant="outline"
            icon="format-list-bulleted"
            label={t('today.entries.title')}
            onPress={() => navigation.navigate('TimeEntries', { staffId: user.id })}
          />
        </Stack>
        {isWide && <Stack grow>{starts}</Stack>}
      </Row>
    </Screen>
  );
}
