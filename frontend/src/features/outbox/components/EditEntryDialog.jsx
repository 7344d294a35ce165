import { Button, Dialog, DraftNotice, ErrorBanner, TextField, useAttempt } from '../../../components';
import { PhotoField } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { KINDS } from '../../../outbox/kinds';
import { editEntry } from '../../../services/outbox/outbox';
import { useDraft } from '../../../services/forms/useDraft';

/** Puts right what the server refused, and sends it again in its old place in the line. */
export function EditEntryDialog({ entry, onClose }) {
  const { t } = useText();
  const attempt = useAttempt();
  const { clientId, kind, lastError } = entry;
  const [payload, setPayload, clearDraft, draft] = useDraft(`outbox.${clientId}`, entry.payload);

  const field = (name) => ({
    value: payload[name],
    onChange: (value) => setPayload((current) => ({ ...current, [name]: value || undefined })),
    problem: payload[name] === entry.payload[name] ? lastError.fields?.[name] : undefined,
  });

  async function send() {
    if (!(await attempt(editEntry(clientId, payload)))) return;
    clearDraft();
    onClose();
  }

  return (
    <Dialog
      visible
      title={t(`outbox.kinds.${kind}`)}
      onClose={onClose}
      footer={<Button size="large" icon="send" label={t('outbox.sendAgain')} onPress={send} />}
    >
      <ErrorBanner error={lastError} />
      <DraftNotice form={draft} />
      {KINDS[kind].texts?.map((name) => (
        <TextField
          key={name}
          multiline={name !== 'location'}
          label={t(`outbox.fields.${name}`)}
          {...field(name)}
        />
      ))}
      {entry.payload.photoKeys && <PhotoField label={t('outbox.photos.title')} {...field('photoKeys')} />}
      {entry.payload.photoKey && (
        <PhotoField single label={t('outbox.photos.title')} {...field('photoKey')} />
      )}
    </Dialog>
  );
}
