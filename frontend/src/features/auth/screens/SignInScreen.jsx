import { useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/screen/Layout';
import { ListRow } from '../../../components/lists/ListRow';
import { Logo } from '../../../components/Logo';
import { Text } from '../../../components/Text';
import { LanguageField } from '../../../components/forms/LanguageField';
import { usePageTitle } from '../../../components/screen/usePageTitle';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { serverAddress } from '../../../platform/device/serverAddress';
import { useFieldInView } from '../../../platform/inputs/useFieldInView';
import { dial } from '../../../utils/dial';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { MailedLinkStep, OpenedLinkStep } from '../components/LinkSteps';
import { SampleAccounts } from '../components/SampleAccounts';
import { ServerRow } from '../components/ServerRow';
import { useCodeStep } from '../useCodeStep';

const OVERLAP = 40;

export function SignInScreen({ route, navigation }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const { settings, expiredEmail } = useSession();
  const safeArea = useSafeAreaInsets();
  const { isRestoring, isOnCode, address, enter, leave } = useCodeStep(route.params?.email);
  const initialEmail = address?.email ?? route.params?.email ?? expiredEmail ?? '';
  const scroller = useRef(null);

  useFieldInView(scroller);
  usePageTitle(t('auth.title'));

  function dropLink() {
    leave();
    navigation.setParams({ key: undefined });
  }

  function step() {
    const { email, key } = route.params ?? {};
    if (email && key) return <OpenedLinkStep key={key} email={email} linkKey={key} onBack={dropLink} />;
    if (isRestoring) return null;
    if (!isOnCode) return <EmailStep key={initialEmail} initialEmail={initialEmail} onDone={enter} />;
    if (address.mailed?.hasCode === false) return <MailedLinkStep email={address.email} onBack={leave} />;
    return <CodeStep {...address} onMailed={enter} onBack={leave} />;
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: safeArea.top }]}>
      <ScrollView ref={scroller} role="main" keyboardShouldPersistTaps="handled" style={styles.page}>
        <View style={styles.hero}>
          <Logo size={64} />
          <Text variant="display" color="onBrand" align="center" heading={1}>
            {settings.operatorName ?? t('navigation.appName')}
          </Text>
          <Text color="onBrand" align="center" style={styles.tagline}>
            {t('auth.tagline')}
          </Text>
        </View>
        <Stack style={[styles.column, { paddingBottom: safeArea.bottom + 24 }]}>
          <Card style={styles.form}>
            {Boolean(expiredEmail) && <Banner tone="amber" message={t('auth.expired')} />}
            {step()}
          </Card>
          {settings.demo && !isOnCode && <SampleAccounts accounts={settings.sampleAccounts} />}
          {Boolean(settings.dutyPhone) && (
            <Card flush>
              <ListRow
                icon="phone-outline"
                overline={t('auth.dutyHint')}
                title={settings.dutyPhone}
                onPress={() => dial(settings.dutyPhone)}
              />
            </Card>
          )}
          {serverAddress.isChangeable && (
            <Card flush>
              <ServerRow />
            </Card>
          )}
          <LanguageField />
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const makeStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  page: { backgroundColor: colors.page },
  hero: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 24,
    paddingTop: 32,
    paddingBottom: OVERLAP + 24,
    backgroundColor: colors.brand,
  },
  tagline: { maxWidth: 260 },
  column: { width: '100%', maxWidth: 460, alignSelf: 'center', marginTop: -OVERLAP, paddingHorizontal: 16 },
  form: { padding: 20, paddingBottom: 12 },
});
