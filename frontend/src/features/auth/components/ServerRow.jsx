import { useState } from 'react';
import { Button } from '../../../components/controls/Button';
import { Dialog } from '../../../components/dialogs/Dialog';
import { TextField } from '../../../components/forms/TextField';
import { ListRow } from '../../../components/lists/ListRow';
import { useText } from '../../../contexts/LanguageContext';
import { serverAddress } from '../../../platform/device/serverAddress';
import { changeServer } from '../../../services/installation';

/** A phone is told which operator's server it belongs to. */
export function ServerRow() {
  const { t } = useText();
  const [isOpen, setOpen] = useState(!serverAddress.get());
  const [typed, setTyped] = useState(serverAddress.get());
  const [state, setState] = useState('idle');

  async function connect() {
    setState('busy');
    try {
      await changeServer(typed);
      setState('idle');
      setOpen(false);
    } catch {
      setState('failed');
    }
  }

  return (
    <>
      <ListRow
        icon="server-network"
        title={t('auth.server')}
        subtitle={serverAddress.get() || t('auth.serverMissing')}
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={t('auth.server')}
        onClose={() => setOpen(false)}
        footer={<Button size="large" label={t('auth.connect')} busy={state === 'busy'} onPress={connect} />}
      >
        <TextField
          hideLabel
          label={t('auth.server')}
          hint={t('auth.serverHint')}
          error={state === 'failed' && t('auth.serverUnreachable')}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={connect}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Dialog>
    </>
  );
}
