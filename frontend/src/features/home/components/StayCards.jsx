import { useDeferredValue } from 'react';
import { Row } from '../../../components/screen/Layout';
import { CurrentNotices } from '../../houseNotices/components/CurrentNotices';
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
  return (
    <>
      <PhaseCard stay={stay} />
      {!stay.closedAt && <ExtensionNews stay={stay} />}
      <Row wrap>
        <CantGetInButton grow stay={stay} />
        {!stay.closedAt && <AskToExtendButton grow variant="outline" stay={stay} />}
      </Row>
    </>
  );
}

/** The door code comes first, unless a move-out has come back. */
function WithTheCode({ stay, children }) {
  const isReturned = stay.phase === 'returned';
  const isCodeRendered = useDeferredValue(true, false);
  return (
    <>
      {isReturned && <PhaseCard stay={stay} />}
      <DoorCodeCard stay={stay} />
      {isCodeRendered && (
        <>
          <CurrentNotices notices={stay.notices} propertyId={stay.propertyId} />
          {stay.arrivedAt === null && <ArrivalQuestion stay={stay} />}
          {children}
          {!isReturned && <PhaseCard stay={stay} />}
          <DaysCard stay={stay} />
        </>
      )}
    </>
  );
}

/** `children` go right under the door code. */
export function StayCards({ stay, children }) {
  const whenNoCode = stay.phase === 'upcoming' ? BeforeTheCode : AfterTheCode;
  const Cards = stay.hasCode ? WithTheCode : whenNoCode;
  return (
    <>
      <Hero stay={stay} />
      <Cards stay={stay}>{children}</Cards>
    </>
  );
}
