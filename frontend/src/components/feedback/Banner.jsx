import { View } from 'react-native';
import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { useRoomForText } from '../../styles/layout';
import { Button } from '../controls/Button';
import { Icon } from '../Icon';
import { Stack } from '../screen/Layout';
import { Text } from '../Text';
import { useAnnouncement } from './useAnnouncement';

const ICONS = { red: 'alert-circle', amber: 'alert', green: 'check-circle' };

/** A notice in the page. A red one is read out at once; a `strip` runs from edge to edge under the header. */
export function Banner({ tone = 'blue', icon, title, message, action, strip, children, style }) {
  const styles = useStyles(makeStyles);
  const { tones } = useTheme();
  useAnnouncement(tone === 'red' && [title, message].filter(Boolean).join('. '));
  const room = useRoomForText(180);
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.banner, strip && styles.strip, { backgroundColor: tones[tone].bg }, style]}
    >
      <View style={[styles.notice, !strip && room]}>
        <Icon name={icon ?? ICONS[tone] ?? 'information'} size={strip ? 16 : 20} tone={tone} />
        <Stack gap={2} style={styles.texts}>
          {Boolean(title) && (
            <Text variant={strip ? 'secondary' : 'body'} weight="semibold" tone={tone}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="secondary" weight={title ? 'regular' : 'semibold'} tone={tone}>
              {message}
            </Text>
          )}
          {children}
        </Stack>
      </View>
      {action && <Button variant="outline" {...action} />}
    </View>
  );
}

const makeStyles = ({ radius }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 12,
    borderRadius: radius.control,
  },
  strip: { justifyContent: 'center', paddingVertical: 6, borderRadius: 0 },
  notice: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flexShrink: 1 },
});
