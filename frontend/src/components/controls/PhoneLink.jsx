import { useText } from '../../contexts/LanguageContext';
import { dial } from '../../utils/dial';
import { useAttempt } from '../feedback/useAttempt';
import { Button } from './Button';

/** The props of a control that calls a person. */
export function useCall({ phone, name }) {
  const { t } = useText();
  const attempt = useAttempt();
  return {
    'aria-label': phone && t('stays.person.call', { name, phone }),
    onPress: () => attempt(dial(phone)),
  };
}

/** A person's number, which a tap calls. Without a number it is nothing. */
export function PhoneLink({ phone, name, style }) {
  const call = useCall({ phone, name });
  if (!phone) return null;
  return (
    <Button
      variant="text"
      icon="phone-outline"
      label={phone}
      {...call}
      style={[{ alignSelf: 'flex-start', marginHorizontal: -8 }, style]}
    />
  );
}
