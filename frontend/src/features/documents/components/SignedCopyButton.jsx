import { useState } from 'react';
import { Button, showToast } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { downloadSignedCopy } from '../../../services/documents';

export function SignedCopyButton({ signature, fileName, ...button }) {
  const { errorText } = useText();
  const [isBusy, setBusy] = useState(false);

  async function download() {
    setBusy(true);
    await downloadSignedCopy(signature.id, fileName).catch((error) =>
      showToast(errorText(error), { tone: 'red' }),
    );
    setBusy(false);
  }

  return <Button variant="outline" icon="tray-arrow-down" busy={isBusy} onPress={download} {...button} />;
}
