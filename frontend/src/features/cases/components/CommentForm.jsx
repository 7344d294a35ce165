import { INBOX_TYPES } from '@tenant-housing/common/rules/cases';
import { commentInput } from '@tenant-housing/common/rules/inputs/reports';
import { useState } from 'react';
import { Button, ErrorBanner, Row, Stack, TextField } from '../../../components';
import { PhotoField } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { queueCaseEvent } from '../../../services/cases';
import { useForm } from '../../../services/forms/useForm';

const INITIAL = { comment: '', photoKeys: [] };

export function CommentForm({ record }) {
  const { t } = useText();
  const form = useForm({ schema: commentInput, initial: INITIAL, draftKey: `case:${record.id}:comment` });
  const [wantsPhotos, setWantsPhotos] = useState(false);
  const showsPhotos = wantsPhotos || form.values.photoKeys.length > 0;

  const isResident = useSession().user.role === 'resident';
  const hint = isResident ? t('inbox.ownCommentHint') : t('inbox.commentHint');

  async function send() {
    if (await form.submit((event) => queueCaseEvent(record, event))) setWantsPhotos(false);
  }

  return (
    <Stack gap={8}>
      <TextField
        multiline
        label={t('inbox.addComment')}
        hint={INBOX_TYPES.includes(record.type) ? hint : undefined}
        inputStyle={{ minHeight: 68 }}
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
        <Button variant="tonal" icon="send" label={t('ui.send')} busy={form.isSubmitting} onPress={send} />
      </Row>
    </Stack>
  );
}
