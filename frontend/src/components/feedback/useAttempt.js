import { useState } from 'react';
import { useText } from '../../contexts/LanguageContext';
import { catchingUp } from '../../services/server/refreshing';
import { showToast } from './showToast';

/**
 * `attempt(promise, done)`, for an action with no form to show its failure in. It says `done`, if given, or why it
 * failed, and tells whether it succeeded, once the screen shows that.
 */
export function useAttempt() {
  const { errorText } = useText();
  return (action, done) =>
    action.then(
      async () => {
        await catchingUp.get();
        if (done) showToast(done);
        return true;
      },
      (error) => {
        showToast(errorText(error), { tone: 'red' });
        return false;
      },
    );
}

/** `[isBusy, attempt]`, for an action that has no pending state of its own, such as a download. */
export function useBusyAttempt() {
  const attempt = useAttempt();
  const [isBusy, setBusy] = useState(false);

  function attemptWhileBusy(action) {
    setBusy(true);
    return attempt(action).finally(() => setBusy(false));
  }
  return [isBusy, attemptWhileBusy];
}
