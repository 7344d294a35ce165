import { enquiryInput } from '@tenant-housing/common/rules/inputs/reports';
import { DraftNotice, FormFooter, Screen, Text, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useForm } from '../../../services/forms/useForm';
import { enqueue } from '../../../services/outbox/outbox';
import { useIsOnline } from '../../../services/server/useConnection';

export function EnquiryScreen({ navigation }) {
  const { t } = useText();
  const isOnline = useIsOnline();
  const form = useForm({ schema: enquiryInput, initial: { text: '' }, draftKey: 'enquiry' });

  const footer = (
    <FormFooter
      form={form}
      icon="send"
      label={t('ui.send')}
      send={(enquiry) => enqueue('enquiry', enquiry)}
      done={isOnline ? t('inbox.enquiry.onItsWay') : t('reports.savedOffline')}
      onClose={navigation.goBack}
    />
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
