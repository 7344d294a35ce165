import { placeName } from '@tenant-housing/common/text/names';
import { useText } from '../../contexts/LanguageContext';
import { useSession } from '../../contexts/SessionContext';
import { useHome } from '../../services/home';
import { useReportPlaces } from '../../services/reportPlaces';

// A place is what a report form holds of it: a room, or with no room a property's shared areas.
const roomPlace = ({ roomId, ...names }) => ({ roomId, propertyId: null, placeName: placeName(names) });

const sharedPlace = ({ propertyId, propertyName }, t) => ({
  roomId: null,
  propertyId,
  placeName: t('reports.sharedAreasOf', { property: propertyName }),
});

/** The places of one of `useReportPlaces`' properties. */
export const placesIn = ({ id, name, rooms }, t) => [
  sharedPlace({ propertyId: id, propertyName: name }, t),
  ...Object.entries(rooms).map(([roomId, roomLabel]) => roomPlace({ roomId, roomLabel, propertyName: name })),
];

const placeOfStay = (stay) => ({ ...roomPlace(stay), stayId: stay.id });

function placesOfStays(stays, t) {
  const onePerProperty = stays.filter(
    (stay) => stay === stays.find(({ propertyId }) => propertyId === stay.propertyId),
  );
  return [
    ...stays.map(placeOfStay),
    ...onePerProperty.map((stay) => ({ ...sharedPlace(stay, t), stayId: stay.id })),
  ];
}

/**
 * Where a report can be about. A resident has their `own` rooms, which Home keeps on the device; contacts and
 * staff search for one. `query` is what the form must wait for, if anything.
 */
export function usePlaces(roomId) {
  const { t } = useText();
  const isResident = useSession().user.role === 'resident';
  const home = useHome({ enabled: isResident });
  const properties = useReportPlaces({ enabled: !isResident && Boolean(roomId) }).data?.items;
  if (!isResident) {
    const property = properties?.find(({ rooms }) => roomId in rooms);
    return {
      suggested: property ? placesIn(property, t).find((place) => place.roomId === roomId) : { roomId },
    };
  }

  const stays = home.data?.stays.filter((stay) => stay.status !== 'closed') ?? [];
  const stay =
    stays.find((one) => one.roomId === roomId) ?? stays.find((one) => one.status !== 'upcoming') ?? stays[0];
  const hasLeft = stays.length === 0 && home.data?.stays.length > 0;
  return { query: home, hasLeft, own: placesOfStays(stays, t), suggested: stay && placeOfStay(stay) };
}
