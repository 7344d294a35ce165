import { replacementInput } from '@tenant-housing/common/rules/inputs/stays';
import { FormDialog, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useReplacePerson } from '../../../services/stays';
import { useForm } from '../../../services/forms/useForm';
import { PersonFields } from '../../invites';

export function ReplaceDialog({ title, stay, onReplaced, onClose }) {
  const { t, language } = useText();
  const replace = useReplacePerson(stay.id);
  const form = useForm({
    schema: replacementInput,
    initial: { name: '', email: '', language: stay.person?.language ?? language },
    draftKey: `replace:${stay.id}`,
  });
  return (
    <FormDialog
      {...{ title, form, onClose }}
      submitLabel={t('stays.replace.submit')}
      send={async (person) => onReplaced((await replace.run(person)).id)}
      done={t('stays.inviteSent', { email: form.values.email })}
    >
      <Text color="secondary">{t('stays.replace.hint', { name: stay.userName })}</Text>
      <PersonFields field={form.field} />
    </FormDialog>
  );
}
