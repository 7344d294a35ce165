import { enquiryInput } from '@tenant-housing/common/rules/inputs/reports';
import { Button, DraftNotice, ErrorBanner, Screen, showToast, Text, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useForm } from '../../../services/forms/useForm';
import { enqueue } from '../../../services/outbox/outbox';
import { useIsOnline } from '../../../services/server/useConnection';

export function EnquiryScreen({ navigation }) {
  const { t } = useText();
  const isOnline = useIsOnline();
  const form = useForm({ schema: enquiryInput, initial: { text: '' }, draftKey: 'enquiry' });

  async function send() {
    if (!(await form.submit((enquiry) => enqueue('enquiry', enquiry)))) return;
    showToast(isOnline ? t('inbox.enquiry.onItsWay') : t('reports.savedOffline'));
    navigation.goBack();
  }

  const footer = (
    <>
      <ErrorBanner error={form.error} />
      <Button size="large" icon="send" label={t('ui.send')} busy={form.isSubmitting} onPress={send} />
    </>
  );

  return (
    <Screen title={t('inbox.enquiry.title')} footer={footer}>
      <DraftNotice form={form} />
      <Text color="secondary">{t('inbox.enquiry.intro')}</Text>
      <TextField
        multiline
        label={t('inbox.enquiry.text')}
        placeholder={t('inbox.enquiry.example')}
        hint={t('inbox.enquiry.hint')}
        inputStyle={{ minHeight: 140 }}
        {...form.field('text')}
      />
    </Screen>
  );
}
