import { useText } from '../../contexts/LanguageContext';
import { serverNow } from '../../services/server/serverClock';

/** `useText`, with the phrases that several move-out screens share. */
export function useMoveOutText() {
  const text = useText();
  const { t, format } = text;
  return {
    ...text,
    place: (stay) => t('moveOut.place', { property: stay.propertyName, room: stay.roomLabel }),
    quote: (words) => t('moveOut.quote', { words }),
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
