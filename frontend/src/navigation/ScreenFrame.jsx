import { ErrorBoundary, Screen, ScreenChrome } from '../components';
import { useText } from '../contexts/LanguageContext';
import { OfflineBanner, OutboxBadge } from '../features/settings';
import { Bell } from '../features/updates';

const everywhere = { status: <OutboxBadge />, banner: <OfflineBanner /> };
const TAB = { ...everywhere, isTab: true, actions: <Bell /> };
const PUSHED = { ...everywhere, canGoBack: true };

function ScreenFrame({ chrome, children }) {
  const { t } = useText();
  return (
    <ScreenChrome value={chrome}>
      <ErrorBoundary frame={(failure) => <Screen title={t('navigation.appName')}>{failure}</Screen>}>
        {children}
      </ErrorBoundary>
    </ScreenChrome>
  );
}

export const tabScreenLayout = ({ children }) => <ScreenFrame chrome={TAB}>{children}</ScreenFrame>;
export const pushedScreenLayout = ({ children }) => <ScreenFrame chrome={PUSHED}>{children}</ScreenFrame>;
