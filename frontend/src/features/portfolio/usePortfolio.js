import { addDays } from '@tenant-housing/common/rules/dates';
import { SOON_DAYS } from '@tenant-housing/common/rules/stays';
import { useIsWide } from '../../components';
import { STEADY, usePortfolioRooms, usePortfolioSummary } from '../../services/portfolio';
import { useToday } from '../../services/server/useToday';
import { canSelect } from '../stays';
import { filtersOf, freePeriodOf, isOfProject } from './filters';
import { firstDayShown, lastDayShown } from './timeline/scale';
import { useFolding } from './timeline/useFolding';

const ROOMS_AT_A_TIME = 100;

/** Under a tile's filter, "Select all" means the stays that the tile is about, not their neighbours in time. */
function isMeant(stay, show, today) {
  const isSoon = (date) => today <= date && date <= addDays(today, SOON_DAYS);
  if (show === 'arriving') return isSoon(stay.start);
  if (show === 'leaving') return isSoon(stay.end);
  return stay.end >= today && (show !== 'occupied' || stay.start <= today);
}

function viewOf({ view, propertyId }, { isWide, needsRooms }) {
  if (isWide && (view ?? 'timeline') === 'timeline') return 'timeline';
  return needsRooms || propertyId || view === 'rooms' ? 'rooms' : 'properties';
}

/** What the address asks for, and its data. While a crew is being placed, a free period marks rooms but hides none. */
export function usePortfolio(route, { isSelecting, isPlacingCrew, proposals }) {
  const today = useToday();
  const isWide = useIsWide();
  const filters = filtersOf(route);
  const { show, q, companyId, propertyId, project, freeFrom, freeTo, week, zoom = 'weeks' } = filters;
  const period = freePeriodOf(filters);
  const isFiltered = Boolean(show || q || period || project);
  const view = viewOf(filters, { isWide, needsRooms: isFiltered || isSelecting });
  const firstDay = firstDayShown({ week, period: period ?? proposals[0], today, zoom });

  const scope = { companyId, propertyId, project };
  const free = period && { freeFrom, freeTo };
  const roomParams = { ...scope, q, ...(show && { [show]: true }), ...(!isPlacingCrew && free) };
  const summary = usePortfolioSummary({ ...scope, ...free });
  const roomQuery = { ...roomParams, from: view === 'timeline' ? firstDay : undefined };
  const rooms = usePortfolioRooms(
    { ...roomQuery, limit: ROOMS_AT_A_TIME },
    { ...STEADY, enabled: view !== 'properties' },
  );
  const folding = useFolding({ rooms, summary, roomQuery, filters });
  const shownRooms = view === 'timeline' ? folding.unfoldedRooms : rooms.items;
  const selectable = (isSelecting ? shownRooms : [])
    .flatMap(({ stays }) => stays)
    .filter((stay) => canSelect(stay) && isOfProject(stay, project) && isMeant(stay, show, today));
  const isUsualTimeline = view === 'timeline' && !isFiltered && !week;
  const isUnbooked =
    isUsualTimeline &&
    summary.data?.occupied === 0 &&
    shownRooms.length > 0 &&
    shownRooms.every(({ stays }) => stays.length === 0);

  return {
    today,
    filters,
    scope,
    period,
    isFiltered,
    isUnbooked,
    view,
    firstDay,
    zoom,
    folding,
    exportParams: { ...roomQuery, to: roomQuery.from && lastDayShown(firstDay, zoom) },
    summary,
    rooms,
    selectable,
  };
}
