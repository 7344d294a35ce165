import { personChangeInput } from '@tenant-housing/common/rules/inputs/accounts';
import { FormDialog } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { refreshUser } from '../../../services/account';
import { useSaveRecord } from '../../../services/admin';
import { useEditForm } from '../../../services/forms/useEditForm';
import { EmailField, NameField, PhoneField } from '../../invites';

const withName = personChangeInput.required({ name: true });
const withAddress = withName.required({ email: true });

/** The server lets a change leave these out, but in a form a blank one is a mistake. */
export const editInputFor = (person) => (person.email ? withAddress : withName);

export function ContactFields({ person, form }) {
  const { t } = useText();
  const isStaff = useSession().user.role === 'staff';
  const isWaiting = Boolean(person.inviteId);
  const waitingHint = person.email ? t('stays.address.hint') : t('stays.address.addHint');
  return (
    <>
      <NameField {...form.field('name')} />
      <PhoneField optional {...form.field('phone')} />
      {(isStaff || (isWaiting && person.role === 'resident')) && (
        <EmailField
          optional={!person.email}
          hint={isWaiting ? waitingHint : t('stays.address.changeHint')}
          {...form.field('email')}
        />
      )}
    </>
  );
}

export function ContactDetailsDialog({ person, onClose }) {
  const { t } = useText();
  const { id, name, phone, email } = person;
  const isOwn = useSession().user.id === id;
  const { run } = useSaveRecord('users', id);
  const form = useEditForm({
    schema: editInputFor(person),
    stored: { name, phone, email },
    draftKey: `person:${id}`,
  });

  async function send(changes) {
    await run(changes);
    if (isOwn) await refreshUser();
  }

  return (
    <FormDialog {...{ form, send, onClose }} title={t('stays.person.edit')} done={t('admin.saved')}>
      <ContactFields person={person} form={form} />
    </FormDialog>
  );
}
