import { replacementInput } from '@tenant-housing/common/rules/inputs/stays';
import { FormDialog, Text, useAskFirst } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useForm } from '../../../services/forms/useForm';
import { useReplacePerson } from '../../../services/stays';
import { announceInvite, PersonFields, PhoneField } from '../../invites';
import { StayLine } from '../components/StayLine';

export function ReplaceDialog({ title, stay, onReplaced, onClose }) {
  const { t, language } = useText();
  const [replace, question] = useAskFirst(useReplacePerson(stay.id).run);
  const form = useForm({
    schema: replacementInput,
    initial: { name: '', email: '', language: stay.person?.language ?? language },
    draftKey: `replace:${stay.id}`,
  });

  async function send(person) {
    const { id, userName, delivery } = await replace(person);
    announceInvite(t, { name: userName, delivery, stayId: id });
    onReplaced(id);
  }

  return (
    <FormDialog
      {...{ title, form, send, onClose }}
      submitLabel={form.values.email ? t('stays.replace.submit') : t('crew.invite.save')}
    >
      <StayLine stay={stay} />
      <Text color="secondary">
        {t('stays.replace.hint')} {!stay.noShow && t('stays.isTold', { name: stay.userName })}
      </Text>
      <PersonFields field={form.field} isAddressOptional>
        <PhoneField optional {...form.field('phone')} />
      </PersonFields>
      {question}
    </FormDialog>
  );
}
