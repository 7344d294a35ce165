import { INBOX_TYPES } from '@tenant-housing/common/rules/cases';
import { commentInput } from '@tenant-housing/common/rules/inputs/reports';
import { useState } from 'react';
import { Button, Chip, DraftNotice, ErrorBanner, Row, Stack, TextField } from '../../../components';
import { PhotoField } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { queueCaseEvent } from '../../../services/cases';
import { useDraft } from '../../../services/forms/useDraft';
import { useForm } from '../../../services/forms/useForm';

const INITIAL = { comment: '', photoKeys: [] };

function readersText(t, { role }, isInternal) {
  if (isInternal) return t('inbox.note.hint');
  return role === 'resident' ? t('inbox.ownCommentHint') : t('inbox.commentHint');
}

/** Staff choose between a reply and an internal note. `label` names the field of a reply. */
export function CommentForm({ record, label }) {
  const { t } = useText();
  const { user } = useSession();
  const { tones } = useTheme();
  const form = useForm({
    schema: commentInput,
    initial: INITIAL,
    draftKey: `case:${record.id}:comment`,
    staysOpen: true,
  });
  // The choice outlasts a restart and a send, so that no second note goes out as a reply.
  const [isInternal, setInternal] = useDraft(`case:${record.id}:internal`, false);
  const [wantsPhotos, setWantsPhotos] = useState(false);
  const showsPhotos = wantsPhotos || form.values.photoKeys.length > 0;
  const hasOtherReaders = INBOX_TYPES.includes(record.type);

  async function send() {
    const queue = (event) => queueCaseEvent(record, { ...event, ...(isInternal && { internal: true }) });
    if (await form.submit(queue)) setWantsPhotos(false);
  }

  return (
    <Stack gap={8}>
      <DraftNotice form={form} />
      {user.role === 'staff' && hasOtherReaders && (
        <Row wrap>
          <Chip
            icon="reply"
            label={t('inbox.reply')}
            selected={!isInternal}
            onPress={() => setInternal(false)}
          />
          <Chip
            icon="lock-outline"
            label={t('inbox.events.note')}
            selected={isInternal}
            onPress={() => setInternal(true)}
          />
        </Row>
      )}
      <TextField
        multiline
        label={isInternal ? t('inbox.note.add') : (label ?? t('inbox.addComment'))}
        hint={hasOtherReaders ? readersText(t, user, isInternal) : undefined}
        inputStyle={[{ minHeight: 68 }, isInternal && { backgroundColor: tones.amber.bg }]}
        {...form.field('comment')}
      />
      {showsPhotos && <PhotoField {...form.photoField('photoKeys')} />}
      <ErrorBanner error={form.error} />
      <Row wrap justify="flex-end">
        {!showsPhotos && (
          <Button
            variant="text"
            icon="camera-outline"
            label={t('inbox.addPhotos')}
            onPress={() => setWantsPhotos(true)}
          />
        )}
        <Button
          variant="tonal"
          icon={isInternal ? 'lock-outline' : 'send'}
          label={isInternal ? t('inbox.note.save') : t('ui.send')}
          busy={form.isSubmitting}
          onPress={send}
        />
      </Row>
    </Stack>
  );
}
