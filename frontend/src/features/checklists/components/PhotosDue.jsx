import { useNavigation } from '@react-navigation/native';
import { addDays } from '@tenant-housing/common/rules/dates';
import { Button, ListCard, SectionHeader, Stack } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useChecklistsAhead, useRoomsInNeed } from '../../../services/checklists';
import { useToday } from '../../../services/useToday';
import { CoverageRow } from './CoverageRow';

const DAYS_AHEAD = 7;
const SHOWN = 3;

/** The first rooms that someone moves into within a week while reference photos are lacking, if there are any. */
export function PhotosDue() {
  const { t } = useText();
  const navigation = useNavigation();
  const lastDay = addDays(useToday(), DAYS_AHEAD);
  const rooms = useRoomsInNeed()
    .filter(({ nextArrival }) => nextArrival && nextArrival <= lastDay)
    .slice(0, SHOWN);
  useChecklistsAhead(rooms);
  if (rooms.length === 0) return null;

  return (
    <Stack gap={0}>
      <SectionHeader title={t('checklists.coverage.due')}>
        <Button
          variant="text"
          label={t('checklists.coverage.allRooms')}
          onPress={() => navigation.navigate('ReferenceCoverage')}
        />
      </SectionHeader>
      <ListCard>
        {rooms.map((room) => (
          <CoverageRow key={room.id} room={room} />
        ))}
      </ListCard>
    </Stack>
  );
}
