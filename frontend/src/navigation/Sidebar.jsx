import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../components/Badge';
import { Button } from '../components/controls/Button';
import { Icon } from '../components/Icon';
import { Row, Stack } from '../components/screen/Layout';
import { Logo } from '../components/Logo';
import { Avatar } from '../components/RoundIcon';
import { Text } from '../components/Text';
import { Touchable } from '../components/controls/Touchable';
import { useText } from '../contexts/LanguageContext';
import { useSession } from '../contexts/SessionContext';
import { useStyles } from '../contexts/ThemeContext';
import { HEADER_HEIGHT, SIDEBAR_WIDTH, TARGET } from '../styles/layout';
import { useTab } from './useTab';

function Entry({ tab, isCurrent, onPress }) {
  const styles = useStyles(makeStyles);
  const { label, count, icon, accessibility } = useTab(tab, isCurrent);
  const tone = isCurrent ? 'green' : 'neutral';
  return (
    <Touchable {...accessibility} onPress={onPress} style={[styles.entry, isCurrent && styles.current]}>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="rowTitle" tone={tone} weight={isCurrent ? 'bold' : 'medium'} style={styles.label}>
        {label}
      </Text>
      <Badge count={count} ring="badge" />
    </Touchable>
  );
}

export function Sidebar({ sidebar, action, current, onOpen }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const { user } = useSession();
  const { top, bottom, left } = useSafeAreaInsets();
  const safeArea = { width: SIDEBAR_WIDTH + left, paddingTop: top, paddingBottom: bottom, paddingLeft: left };
  return (
    <View role="navigation" style={[styles.sidebar, safeArea]}>
      <Row style={styles.brand}>
        <Logo />
        <Text variant="section">{t('navigation.appName')}</Text>
      </Row>
      <ScrollView contentContainerStyle={styles.entries}>
        <Button
          icon={action.icon}
          label={t(`navigation.actions.${action.name}`)}
          onPress={() => onOpen(action.name)}
          style={styles.action}
        />
        {sidebar.map((tab) => (
          <Entry key={tab.name} tab={tab} isCurrent={tab.name === current} onPress={() => onOpen(tab.name)} />
        ))}
      </ScrollView>
      <Row gap={12} style={styles.person}>
        <Avatar name={user.name} tone="green" />
        <Stack gap={0} grow>
          <Text variant="rowTitle" numberOfLines={2}>
            {user.name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {user.companyName ?? user.email}
          </Text>
        </Stack>
      </Row>
    </View>
  );
}

const makeStyles = ({ colors, tones, radius }) => ({
  sidebar: {
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  brand: {
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: 20,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  entries: { gap: 4, paddingHorizontal: 12, paddingVertical: 16 },
  action: { marginBottom: 12 },
  entry: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: radius.control,
  },
  current: { backgroundColor: tones.green.bg },
  label: { flex: 1 },
  person: { padding: 16, borderTopWidth: 1, borderColor: colors.divider },
});
