import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components/controls/IconButton';
import { useText } from '../../../contexts/LanguageContext';
import { useUnreadUpdates } from '../../../services/updates';

export function Bell() {
  const { t } = useText();
  const navigation = useNavigation();
  const count = useUnreadUpdates();
  return (
    <IconButton
      icon="bell-outline"
      color="onBrand"
      label={count > 0 ? t('updates.bellUnread', { count }) : t('updates.title')}
      badge={count}
      onPress={() => navigation.navigate('Updates')}
    />
  );
}
