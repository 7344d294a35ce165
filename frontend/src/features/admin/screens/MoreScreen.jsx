import { Fragment } from 'react';
import { Banner, ListCard, ListRow, Screen, SectionHeader } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRecords } from '../../../services/admin';

const SECTIONS = {
  housing: {
    tone: 'green',
    icons: {
      Portfolio: 'office-building-outline',
      People: 'account-group-outline',
      Invite: 'account-plus-outline',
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
      ManageDocuments: 'file-sign',
      Templates: 'clipboard-check-outline',
      FailedMail: 'email-alert-outline',
    },
  },
  you: { tone: 'neutral', icons: { Settings: 'cog-outline' } },
};

export function MoreScreen({ navigation }) {
  const { t } = useText();
  const properties = useRecords('properties', { limit: 1 });

  return (
    <Screen title={t('navigation.tabs.More')}>
      {properties.isSuccess && properties.items.length === 0 && (
        <Banner
          tone="blue"
          icon="flag-outline"
          message={t('admin.firstStep')}
          action={{ label: t('admin.begin'), onPress: () => navigation.navigate('AdminProperties') }}
        />
      )}
      {Object.entries(SECTIONS).map(([section, { tone, icons }]) => (
        <Fragment key={section}>
          <SectionHeader title={t(`admin.sections.${section}`)} />
          <ListCard>
            {Object.entries(icons).map(([route, icon]) => (
              <ListRow
                key={route}
                icon={icon}
                tone={tone}
                title={t(`admin.menu.${route}`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
