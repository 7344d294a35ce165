import { MINUTE } from '@tenant-housing/common/rules/dates';
import { useEffect, useState } from 'react';
import { storage } from '../../platform/storage/storage';
import { session } from '../../services/session/session';

const KEY = 'codeStep';
const KEPT_FOR = 30 * MINUTE;

// Without storage the step is only lost at a reload.
const ignore = () => {};
const forget = () => storage.remove(KEY).catch(ignore);

/**
 * Whether sign-in waits for a code, and for which `address`. It is stored, because a phone may reload or end the
 * app while its user reads the mail. A link for another address, `linkedEmail`, starts over.
 */
export function useCodeStep(linkedEmail) {
  const [step, setStep] = useState({ isRestoring: true });

  useEffect(() => {
    async function restore() {
      const stored = await storage.get(KEY).catch(ignore);
      const isCurrent = stored?.until > Date.now() && (!linkedEmail || linkedEmail === stored.address.email);
      setStep(isCurrent ? { isOnCode: true, address: stored.address } : {});
    }
    restore();
    return session.subscribe(({ user }) => user && forget());
  }, [linkedEmail]);

  return {
    ...step,
    async enter(address) {
      await storage.set(KEY, { address, until: Date.now() + KEPT_FOR }).catch(ignore);
      setStep({ isOnCode: true, address });
    },
    leave() {
      forget();
      setStep({ address: step.address });
    },
  };
}
