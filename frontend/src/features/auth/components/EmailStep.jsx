import { EMAIL_SHAPE, plainAddress } from '@tenant-housing/common/rules/emails';
import { Button } from '../../../components/controls/Button';
import { TextField } from '../../../components/forms/TextField';
import { Text } from '../../../components/Text';
import { useText } from '../../../contexts/LanguageContext';
import { requestCode } from '../../../services/account';
import { useForm } from '../../../services/forms/useForm';

/** With a schema, every start of the web app would have to load its library. */
function check(values) {
  const email = plainAddress(values.email ?? '');
  if (EMAIL_SHAPE.test(email)) return { value: { email } };
  return { fields: { email: { code: email ? 'bad_email' : 'required' } } };
}

export function EmailStep({ initialEmail, onDone }) {
  const { t, language, errorText } = useText();
  const form = useForm({ check, initial: { email: initialEmail } });

  const sendCode = () =>
    form.submit(async ({ email }) => {
      onDone({ email, mailed: await requestCode(email, language) });
    });

  // A code from staff must work when mail does not, and when the address is locked out.
  const skipMail = () => form.submit(({ email }) => onDone({ email }));

  return (
    <>
      <Text variant="title" heading={2}>
        {t('auth.title')}
      </Text>
      <Text color="secondary">{t('auth.intro')}</Text>
      <TextField
        {...form.field('email')}
        label={t('auth.email')}
        error={form.error && !form.problems.email ? errorText(form.error) : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      <Button size="large" label={t('auth.sendCode')} busy={form.isSubmitting} onPress={sendCode} />
      <Button variant="text" label={t('auth.haveCode')} onPress={skipMail} />
    </>
  );
}
