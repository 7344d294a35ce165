import { useEffect, useState } from 'react';
import { useSession } from '../../../contexts/SessionContext';
import { useOpenCasesOffline, useOwnReports } from '../../../services/cases';
import { useDocuments } from '../../../services/documents';
import { useHome } from '../../../services/home';
import { useThread } from '../../../services/messages';
import { usePhotosAhead } from '../../../services/photos/usePhotosAhead';
import { FetchingAhead } from '../../../services/server/inSight';
import { useUpdates } from '../../../services/updates';
import { usePrefetchMoveOut } from '../../moveOut';

const LEFT_ALONE_FOR = 1000;
const THUMBNAILS = 12;

function MoveOut({ stay }) {
  usePrefetchMoveOut(stay);
  return null;
}

function OtherScreens({ stays }) {
  const { user } = useSession();
  const reports = useOwnReports().items;
  useOpenCasesOffline(reports);
  usePhotosAhead(
    reports.slice(0, THUMBNAILS).map(({ photoKeys }) => photoKeys[0]),
    'thumb',
  );
  useDocuments();
  useThread(user.id, user);
  useUpdates();
  return stays.map((stay) => <MoveOut key={stay.id} stay={stay} />);
}

/**
 * Prefetches the data of the resident's other screens, for a door with no signal. It begins a moment after Home has
 * its answer, so that a weak connection carries the door code first.
 */
export function FetchAhead() {
  const { data, isSuccess, isFetching } = useHome();
  const [hasBegun, setBegun] = useState(false);
  const isIdle = isSuccess && !isFetching;

  useEffect(() => {
    if (!isIdle) return undefined;
    const timer = setTimeout(setBegun, LEFT_ALONE_FOR, true);
    return () => clearTimeout(timer);
  }, [isIdle]);

  return (
    hasBegun &&
    data && (
      <FetchingAhead value>
        <OtherScreens stays={data.stays} />
      </FetchingAhead>
    )
  );
}
