import { addressInput } from '@tenant-housing/common/rules/inputs/stays';
import { FormDialog, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useCorrectAddress } from '../../../services/stays';
import { useForm } from '../../../services/forms/useForm';

export function AddressDialog({ inviteId, email, onClose }) {
  const { t, errorText } = useText();
  const form = useForm({ schema: addressInput, initial: { email }, draftKey: `address:${inviteId}` });
  return (
    <FormDialog
      {...{ form, onClose }}
      title={t('stays.address.title')}
      send={useCorrectAddress(inviteId).run}
      done={t('stays.address.done')}
      explainsError
    >
      <TextField
        label={t('portfolio.columns.email')}
        hint={t('stays.address.hint')}
        error={form.error && !form.problems.email && errorText(form.error)}
        {...form.field('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
