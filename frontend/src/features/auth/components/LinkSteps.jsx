import { useState } from 'react';
import { Button } from '../../../components/controls/Button';
import { ErrorBanner } from '../../../components/feedback/ErrorBanner';
import { TextField } from '../../../components/forms/TextField';
import { Text } from '../../../components/Text';
import { useText } from '../../../contexts/LanguageContext';
import { useBackButton } from '../../../platform/navigation/useBackButton';
import { keyIn, useSignIn } from '../useSignIn';

/** What a sign-in link opens. Only the press spends it, since mail scanners open links too. */
export function OpenedLinkStep({ email, linkKey, onBack }) {
  const { t } = useText();
  const signIn = useSignIn();
  const isSpent = signIn.error?.code === 'wrong_link';
  return (
    <>
      <Text variant="title" heading={2}>
        {t('auth.title')}
      </Text>
      <Text color="secondary">{t('auth.link.opened', { email })}</Text>
      <ErrorBanner error={signIn.error} />
      {!isSpent && (
        <Button
          size="large"
          label={t('auth.title')}
          busy={signIn.isBusy}
          onPress={() => signIn.run({ email, key: linkKey })}
        />
      )}
      <Button variant={isSpent ? 'primary' : 'text'} label={t('auth.link.startOver')} onPress={onBack} />
    </>
  );
}

/** A link opens in the browser, so an installed app takes it by pasting. */
export function MailedLinkStep({ email, onBack }) {
  const { t, errorText } = useText();
  const signIn = useSignIn();
  const [pasted, setPasted] = useState('');
  const key = keyIn(pasted);
  const check = () => key && signIn.run({ email, key });
  useBackButton(onBack);
  return (
    <>
      <Text variant="title" heading={2}>
        {t('auth.link.title')}
      </Text>
      <Text color="secondary">{t('auth.link.sent', { email })}</Text>
      <TextField
        label={t('auth.link.paste')}
        error={signIn.error && errorText(signIn.error)}
        value={pasted}
        onChange={setPasted}
        onSubmitEditing={check}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button size="large" label={t('auth.title')} disabled={!key} busy={signIn.isBusy} onPress={check} />
      <Button variant="text" label={t('auth.link.startOver')} onPress={onBack} />
    </>
  );
}
