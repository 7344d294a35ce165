import { nameOfRoom, placeName } from '@tenant-housing/common/text/names';
import { useSession } from '../../contexts/SessionContext';
import { useHome } from '../../services/home';
import { usePortfolioRoom } from '../../services/portfolio';

/** A room as a report form holds it. */
export const placeOf = (room) => ({ roomId: room.id, placeName: nameOfRoom(room) });

const placeOfStay = (stay) => ({
  roomId: stay.roomId,
  stayId: stay.id,
  placeName: placeName(stay),
});

/**
 * Where a report can be about. A resident has their `own` rooms, which Home keeps on the device; contacts and
 * staff search for one. `query` is what the form must wait for, if anything.
 */
export function usePlaces(roomId) {
  const isResident = useSession().user.role === 'resident';
  const home = useHome({ enabled: isResident });
  const room = usePortfolioRoom(isResident ? undefined : roomId);
  if (!isResident) return { suggested: room.data ? placeOf(room.data) : { roomId } };

  const stays = home.data?.stays.filter((stay) => stay.status !== 'closed') ?? [];
  const stay =
    stays.find((one) => one.roomId === roomId) ?? stays.find((one) => one.status !== 'upcoming') ?? stays[0];
  const hasLeft = stays.length === 0 && home.data?.stays.length > 0;
  return { query: home, hasLeft, own: stays.map(placeOfStay), suggested: stay && placeOfStay(stay) };
}
