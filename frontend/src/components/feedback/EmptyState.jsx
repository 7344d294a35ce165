import { View } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext';
import { Button } from '../controls/Button';
import { RoundIcon } from '../RoundIcon';
import { Text } from '../Text';

/** `action` holds the props of a `Button`. */
export function EmptyState({ icon, tone = 'green', title, message, action, children, ...props }) {
  const styles = useStyles(makeStyles);
  return (
    <View {...props} style={styles.state}>
      <RoundIcon icon={icon} tone={tone} size={64} style={styles.icon} />
      <Text variant="section" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="secondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const makeStyles = () => ({
  state: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 40,
  },
  icon: { marginBottom: 8 },
  action: { marginTop: 12 },
});
