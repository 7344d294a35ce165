import { useMemo, useState } from 'react';
import { useRoomsOfProperties } from '../../../services/portfolio';

const ALL_OPEN = { areAllFolded: false, exceptions: [] };

const headingOf = (id, name, isFolded) => ({ isHeading: true, id, name, isFolded });

/**
 * The timeline's `rows`: each property's heading and, unless that is folded, its rooms. With all folded, the headings
 * come from the summary and an opened property is fetched by itself, so that no folded room has to be loaded.
 */
export function useFolding({ rooms, summary, roomQuery, filters: { show, q } }) {
  const [chosen, setChosen] = useState(ALL_OPEN);
  // What a new search finds must not be hidden.
  const { areAllFolded, exceptions } = chosen.q === q ? chosen : ALL_OPEN;
  const opened = useRoomsOfProperties(areAllFolded ? exceptions : [], roomQuery);
  const properties = summary.data?.properties;
  const needsFree = Boolean(roomQuery.freeFrom);

  const rows = useMemo(() => {
    if (areAllFolded) {
      return (properties ?? [])
        .filter((counts) => counts[show ?? 'rooms'] !== 0 && !(needsFree && counts.free === 0))
        .flatMap(({ id, name }) => [
          headingOf(id, name, !exceptions.includes(id)),
          ...(opened[exceptions.indexOf(id)] ?? []),
        ]);
    }
    return rooms.items.flatMap((room, index, all) => {
      const isFolded = exceptions.includes(room.propertyId);
      const isFirst = room.propertyId !== all[index - 1]?.propertyId;
      return [isFirst && headingOf(room.propertyId, room.propertyName, isFolded), !isFolded && room].filter(
        Boolean,
      );
    });
  }, [areAllFolded, exceptions, opened, properties, rooms.items, show, needsFree]);

  const unfoldedRooms = useMemo(() => rows.filter(({ isHeading }) => !isHeading), [rows]);

  return {
    rows,
    unfoldedRooms,
    query: areAllFolded ? summary : rooms,
    areAllFolded,
    toggle: (id) =>
      setChosen({
        q,
        areAllFolded,
        exceptions: exceptions.includes(id)
          ? exceptions.filter((other) => other !== id)
          : [...exceptions, id],
      }),
    // The summary does not know which properties a search finds.
    toggleAll: q ? undefined : () => setChosen({ ...ALL_OPEN, areAllFolded: !areAllFolded }),
  };
}
