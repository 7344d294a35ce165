import { ErrorBoundary } from '../components/feedback/ErrorBoundary';
import { Failure } from '../components/feedback/Failure';
import { Screen } from '../components/screen/Screen';
import { ScreenChrome } from '../components/screen/ScreenChrome';
import { Text } from '../components/Text';
import { useText } from '../contexts/LanguageContext';
import { OfflineBanner, OutboxBadge } from '../features/outbox';
import { Bell } from '../features/updates';
import { useToday } from '../services/server/useToday';
import { useIsWide } from '../styles/layout';

function TabStatus() {
  const { format } = useText();
  const today = useToday();
  return (
    <>
      {useIsWide() && (
        <Text variant="secondary" color="onBrand" style={{ marginHorizontal: 12 }}>
          {format.fullDate(today)}
        </Text>
      )}
      <OutboxBadge />
    </>
  );
}

const banner = <OfflineBanner />;
const TAB = { isTab: true, status: <TabStatus />, actions: <Bell />, banner };
const PUSHED = { canGoBack: true, status: <OutboxBadge />, banner };

function ScreenFrame({ chrome, children }) {
  const { t } = useText();
  return (
    <ScreenChrome value={chrome}>
      <ErrorBoundary
        fallback={
          <Screen title={t('navigation.appName')}>
            <Failure />
          </Screen>
        }
      >
        {children}
      </ErrorBoundary>
    </ScreenChrome>
  );
}

/** An entry of the sidebar that has no tab: beside the sidebar it looks like the others, and on a phone it has Back. */
const SectionFrame = (props) => <ScreenFrame chrome={useIsWide() ? TAB : PUSHED} {...props} />;

export const sectionScreenLayout = ({ children }) => <SectionFrame>{children}</SectionFrame>;
export const tabScreenLayout = ({ children }) => <ScreenFrame chrome={TAB}>{children}</ScreenFrame>;
export const pushedScreenLayout = ({ children }) => <ScreenFrame chrome={PUSHED}>{children}</ScreenFrame>;
