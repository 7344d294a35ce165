import { useNavigation } from '@react-navigation/native';
import { Button, ListCard, SectionHeader, Stack } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { CoverageRow } from './CoverageRow';

/** Rooms that lack reference photos shortly before an arrival, with the way to all the others. */
export function PhotosDue({ rooms }) {
  const { t } = useText();
  const navigation = useNavigation();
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
