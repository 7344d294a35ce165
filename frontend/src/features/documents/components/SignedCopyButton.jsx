import { Button, useBusyAttempt } from '../../../components';
import { downloadSignedCopy } from '../../../services/documents';

export function SignedCopyButton({ signature, fileName, ...button }) {
  const [isBusy, attempt] = useBusyAttempt();

  const download = () => attempt(downloadSignedCopy(signature.id, fileName));

  return <Button variant="outline" icon="tray-arrow-down" busy={isBusy} onPress={download} {...button} />;
}
