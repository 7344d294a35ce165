import { messageInput } from '@tenant-housing/common/rules/inputs/messages';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { DraftNotice, ErrorBanner, IconButton, Row, TextField } from '../../../components';
import { Photo, PickerProblem, usePhotoPicker } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { sendOnEnter } from '../../../platform/inputs/enterKey';
import { useTextScale } from '../../../platform/layout/textScale';
import { useGrowingField } from '../../../platform/inputs/useGrowingField';
import { enqueue } from '../../../services/outbox/outbox';
import { useForm } from '../../../services/forms/useForm';
import { TARGET } from '../../../styles/layout';

const TALLEST_FIELD = 132;
const LINE = 22;

export function Composer({ userId, outboxLabel, onQueued }) {
  const { t } = useText();
  const { colors } = useTheme();
  const draftKey = `message.${userId}`;
  const form = useForm({
    schema: messageInput,
    initial: { threadUserId: userId, text: '', photoKey: null },
    staysOpen: true,
    draftKey,
  });
  const picker = usePhotoPicker({ owner: draftKey, onPicked: ([photo]) => form.set({ photoKey: photo }) });
  const { text, photoKey } = form.values;
  const [firstText] = useState(text);
  const maySend = !picker.isBusy && Boolean(text.trim() || photoKey);
  const least = Math.max(TARGET, TARGET + LINE * (useTextScale() - 1));
  const growing = useGrowingField({ text, least, most: TALLEST_FIELD });

  async function send() {
    if (!maySend) return;
    if (await form.submit((message) => enqueue('message', message, { label: outboxLabel }))) onQueued();
  }

  return (
    <>
      {/* Typing needs the room that the keyboard leaves. */}
      {text === firstText && <DraftNotice form={form} />}
      <PickerProblem picker={picker} />
      <ErrorBanner error={form.error} />
      {picker.isBusy && <ActivityIndicator aria-label={t('outbox.photos.saving')} color={colors.link} />}
      {Boolean(photoKey) && (
        <Row gap={4}>
          <Photo photo={photoKey} label={t('messages.photo')} style={{ width: 64, height: 64 }} />
          <IconButton
            icon="close"
            label={t('messages.removePhoto')}
            onPress={() => form.set({ photoKey: null })}
          />
        </Row>
      )}
      <Row align="flex-end">
        <Row gap={0} style={{ marginLeft: -10, marginRight: -4 }}>
          <IconButton icon="camera-outline" label={t('outbox.photos.take')} onPress={picker.fromCamera} />
          <IconButton icon="image-outline" label={t('outbox.photos.choose')} onPress={picker.fromLibrary} />
        </Row>
        <TextField
          multiline
          hideLabel
          label={t('messages.message')}
          placeholder={t('messages.message')}
          {...form.field('text')}
          {...sendOnEnter(send)}
          {...growing}
          style={{ flex: 1 }}
        />
        <IconButton
          icon="send"
          color="onBrand"
          label={t('ui.send')}
          disabled={!maySend}
          onPress={send}
          style={{ backgroundColor: colors.brand }}
        />
      </Row>
    </>
  );
}
