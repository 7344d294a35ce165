import { useNavigation } from '@react-navigation/native';
import { useText } from '../../contexts/LanguageContext';
import { IconButton } from './IconButton';

/** Opens a person's page, from beside a name that cannot itself be pressed. `inLine` keeps a line of text low. */
export function PersonButton({ userId, name, color = 'link', inLine }) {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <IconButton
      color={color}
      style={inLine && { marginVertical: -10 }}
      icon="account-outline"
      label={`${t('stays.person.title')}: ${name}`}
      onPress={() => navigation.navigate('Person', { userId })}
    />
  );
}
