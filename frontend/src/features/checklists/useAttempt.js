import { showToast } from '../../components';
import { useText } from '../../contexts/LanguageContext';

/** `attempt(promise)`, for a write with no form to show its failure in. Tells whether it succeeded. */
export function useAttempt() {
  const { errorText } = useText();
  return (write) =>
    write.then(
      () => true,
      (error) => {
        showToast(errorText(error), { tone: 'red' });
        return false;
      },
    );
}
