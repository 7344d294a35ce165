import { Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useHome } from '../../../services/home';
import { useHouseNotices } from '../../../services/houseNotices';
import { useReportPlaces } from '../../../services/reportPlaces';
import { CurrentNotices } from './CurrentNotices';

/** The notices for the room or property that a report is about, so that a known fault is not reported again. */
export function KnownFaults({ roomId, propertyId }) {
  const { t } = useText();
  const isResident = useSession().user.role === 'resident';
  // A resident's come with Home, which is on the device.
  const home = useHome({ enabled: isResident }).data;
  const listed = useHouseNotices({ enabled: !isResident }).items;
  const properties = useReportPlaces({ enabled: !isResident }).data?.items;
  const propertyOfRoom = isResident
    ? home?.stays.find((stay) => stay.roomId === roomId)?.propertyId
    : properties?.find(({ rooms }) => roomId in rooms)?.id;

  return (
    <CurrentNotices
      notices={isResident ? home?.notices : listed}
      propertyId={propertyId ?? propertyOfRoom}
      heading={
        <Stack gap={0} style={{ marginBottom: -8 }}>
          <Text weight="semibold">{t('houseNotices.known')}</Text>
          <Text variant="secondary">{t('houseNotices.knownHint')}</Text>
        </Stack>
      }
    />
  );
}
