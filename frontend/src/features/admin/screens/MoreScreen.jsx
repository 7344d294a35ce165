import { ListCard, ListRow, Pill, Row, Screen, SectionHeader, Stack } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useHasFailedMail } from '../../../services/admin';

const SECTIONS = {
  housing: {
    tone: 'green',
    icons: {
      Portfolio: 'office-building-outline',
      People: 'account-group-outline',
      Nights: 'chart-box-outline',
      Invite: 'account-plus-outline',
      ReportDefect: 'wrench-outline',
      HouseNotices: 'bullhorn-outline',
      Turnarounds: 'autorenew',
      ReferenceCoverage: 'camera-outline',
      TimeEntries: 'timer-outline',
    },
  },
  administration: {
    tone: 'blue',
    icons: {
      AdminProperties: 'home-city-outline',
      AdminCompanies: 'domain',
      AdminAccounts: 'account-key-outline',
      LongDeparted: 'account-clock-outline',
      ManageDocuments: 'file-sign',
      Templates: 'clipboard-check-outline',
      FailedMail: 'email-alert-outline',
    },
  },
  you: { tone: 'neutral', icons: { Settings: 'cog-outline' } },
};

export function MoreScreen({ navigation }) {
  const { t } = useText();
  const marks = {
    FailedMail: useHasFailedMail() && <Pill tone="amber" icon="alert" label={t('admin.mail.stuck')} />,
  };

  return (
    <Screen fullWidth title={t('navigation.tabs.More')}>
      <Row wrap gap={12} align="flex-start">
        {Object.entries(SECTIONS).map(([section, { tone, icons }]) => (
          <Stack key={section} needs={320}>
            <SectionHeader title={t(`admin.sections.${section}`)} />
            <ListCard>
              {Object.entries(icons).map(([route, icon]) => (
                <ListRow
                  key={route}
                  icon={icon}
                  tone={tone}
                  title={t(`admin.menu.${route}`)}
                  subtitle={t(`admin.menuHints.${route}`)}
                  trailing={marks[route]}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </ListCard>
          </Stack>
        ))}
      </Row>
    </Screen>
  );
}
