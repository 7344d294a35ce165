import { useDeferredValue } from 'react';
import { Row } from '../../../components/screen/Layout';
import { CurrentNotices } from '../../houseNotices/components/CurrentNotices';
import { LockOutRow } from '../../lockOuts/components/LockOutRow';
import { ArrivalCard } from './ArrivalCard';
import { ArrivalQuestion } from './ArrivalQuestion';
import { AskToExtendButton, DaysCard, ExtensionNews } from './DaysCard';
import { CantGetInButton, DoorCodeCard } from './DoorCodeCard';
import { Hero } from './Hero';
import { PhaseCard } from './PhaseCard';

function BeforeTheCode({ stay }) {
  return (
    <>
      <ArrivalCard stay={stay} />
      <CurrentNotices notices={stay.notices} propertyId={stay.propertyId} />
    </>
  );
}

function AfterTheCode({ stay }) {
  // After a room change, it is the new room that can be kept longer.
  const mayGoOn = !stay.closedAt && !stay.movesOn;
  return (
    <>
      <LockOutRow stay={stay} />
      <PhaseCard stay={stay} />
      {mayGoOn && <ExtensionNews stay={stay} />}
      <Row wrap>
        <CantGetInButton grow stay={stay} />
        {mayGoOn && <AskToExtendButton grow variant="outline" stay={stay} />}
      </Row>
    </>
  );
}

/** The door code comes first, unless a move-out has come back. */
function WithTheCode({ stay, isWelcomed, children }) {
  const isReturned = stay.phase === 'returned';
  const hasCard = stay.phase === 'firstDay' ? isWelcomed : !isReturned;
  const hasNextRoom = stay.next?.start <= stay.today;
  const isCodeRendered = useDeferredValue(true, false);
  return (
    <>
      {isReturned && <PhaseCard stay={stay} />}
      <DoorCodeCard stay={stay} />
      {isCodeRendered && (
        <>
          <LockOutRow stay={stay} />
          <CurrentNotices notices={stay.notices} propertyId={stay.propertyId} />
          {stay.arrivedAt === null && <ArrivalQuestion stay={stay} />}
          {hasCard && <PhaseCard stay={stay} />}
          {children}
          {!hasNextRoom && <DaysCard stay={stay} />}
        </>
      )}
    </>
  );
}

/** `children` go between the door code and the days that are left. */
export function StayCards({ stay, ...props }) {
  const whenNoCode = stay.phase === 'upcoming' ? BeforeTheCode : AfterTheCode;
  const Cards = stay.hasCode ? WithTheCode : whenNoCode;
  return (
    <>
      <Hero stay={stay} />
      <Cards stay={stay} {...props} />
    </>
  );
}
