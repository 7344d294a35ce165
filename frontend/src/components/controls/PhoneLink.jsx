import { Linking } from 'react-native';
import { useText } from '../../contexts/LanguageContext';
import { telephoneLink } from '../../utils/telephoneLink';
import { useAttempt } from '../feedback/useAttempt';
import { Button } from './Button';

/** A person's number, which a tap calls. Without a number it is nothing. */
export function PhoneLink({ phone, name, style }) {
  const { t } = useText();
  const attempt = useAttempt();
  if (!phone) return null;
  return (
    <Button
      variant="text"
      icon="phone-outline"
      label={phone}
      aria-label={t('stays.person.call', { name, phone })}
      onPress={() => attempt(Linking.openURL(telephoneLink(phone)))}
      style={[{ alignSelf: 'flex-start', marginHorizontal: -8 }, style]}
    />
  );
}
