import { addressInput } from '@tenant-housing/common/rules/inputs/stays';
import { FormDialog } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useCorrectAddress } from '../../../services/stays';
import { useEditForm } from '../../../services/forms/useEditForm';
import { announceInvite, EmailField } from '../../invites';

export function AddressDialog({ title, inviteId, email, onClose }) {
  const { t, errorText } = useText();
  const form = useEditForm({ schema: addressInput, stored: { email }, draftKey: `address:${inviteId}` });
  const { run } = useCorrectAddress(inviteId);
  const send = async (address) => announceInvite(t, await run(address));
  return (
    <FormDialog {...{ title, form, send, onClose }} explainsError>
      <EmailField
        hint={email ? t('stays.address.hint') : t('stays.address.addHint')}
        error={form.error && !form.problems.email && errorText(form.error)}
        {...form.field('email')}
      />
    </FormDialog>
  );
}
