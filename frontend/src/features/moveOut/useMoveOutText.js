import { dotted } from '@tenant-housing/common/text/names';
import { useText } from '../../contexts/LanguageContext';
import { useSession } from '../../contexts/SessionContext';
import { serverNow } from '../../services/server/serverClock';

/** `useText`, with the phrases that several move-out screens share. */
export function useMoveOutText() {
  const text = useText();
  const { t, format } = text;
  const isResident = useSession().user.role === 'resident';
  return {
    ...text,
    place: (stay) => t('moveOut.place', { property: stay.propertyName, room: stay.roomLabel }),
    quote: (words) => t('moveOut.quote', { words }),
    signature: ({ byName, at, writtenAt }) =>
      dotted([byName, format.dayAndTime(at), format.written(writtenAt, at)]),
    /** The title over an answer's photos. */
    authorOf(answer) {
      if (answer?.byRole === 'staff') return t('moveOut.review.byStaff');
      return isResident ? t('moveOut.item.yourPhotos') : t('moveOut.review.byResident');
    },
    /** A photo that the server does not have yet was taken just now. */
    photoDate: (photoDates, photo) => format.date(photoDates[photo] ?? serverNow()),
    referenceDate(item) {
      if (!item.referencePhotoKey) return '';
      const date = format.date(item.referenceTakenAt);
      return item.takenAfterMoveIn ? t('moveOut.item.takenAfterMoveIn', { date }) : date;
    },
    decider({ decidedByName: name, issuedByName: issuer }) {
      return issuer ? t('moveOut.history.withCodeFrom', { name, issuer }) : name;
    },
    leaving(leavesAt) {
      if (!leavesAt.includes('T')) return t('moveOut.review.leavesOn', { date: format.day(leavesAt) });
      const time = format.dayAndTime(leavesAt);
      return new Date(leavesAt) > serverNow()
        ? t('moveOut.review.leavesOn', { date: time })
        : t('moveOut.review.left', { time });
    },
  };
}
