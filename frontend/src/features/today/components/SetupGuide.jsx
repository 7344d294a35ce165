import { useNavigation } from '@react-navigation/native';
import { Button, ListCard, ListRow, ProgressBar, Row, SectionHeader, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSetup } from '../../../services/today';

// In the order that saves work: rooms copy the template, and an invite asks for the documents.
const STEPS = {
  template: { icon: 'clipboard-check-outline', route: () => ['Templates'] },
  rooms: { icon: 'home-city-outline', route: () => ['AdminProperties'] },
  facts: {
    icon: 'door-open',
    route: ({ propertyId }) => (propertyId ? ['PropertyFacts', { propertyId }] : ['AdminProperties']),
  },
  document: { icon: 'file-sign', route: () => ['ManageDocuments'] },
  contact: { icon: 'domain', route: () => ['AdminCompanies'] },
  resident: {
    icon: 'account-plus-outline',
    route: ({ hasResidents }) => [hasResidents ? 'People' : 'Invite'],
  },
};

const SETTING_ICONS = {
  mailServer: 'email-outline',
  operatorName: 'card-account-details-outline',
  dutyPhone: 'phone-outline',
};
const STEP_COUNT = Object.keys({ ...SETTING_ICONS, ...STEPS }).length;

/** What is left of the way from an empty installation to its first resident. Taken steps give their room to the jobs. */
export function SetupGuide() {
  const { t } = useText();
  const navigation = useNavigation();
  const { setup, unset, hide } = useSetup();
  if (!setup) return null;

  const steps = Object.entries(STEPS).filter(([step]) => !setup.taken[step]);
  const part = STEP_COUNT - steps.length - unset.length;

  return (
    <>
      <SectionHeader title={t('today.setup.title')}>
        <Button variant="text" label={t('today.setup.hide')} onPress={hide} />
      </SectionHeader>
      <ListCard>
        <Row gap={12} style={{ padding: 12 }}>
          <ProgressBar value={part} max={STEP_COUNT} style={{ flex: 1 }} />
          <Text variant="secondary">{t('checklists.partOf', { part, total: STEP_COUNT })}</Text>
        </Row>
        {unset.map((name) => (
          <ListRow
            key={name}
            icon={SETTING_ICONS[name]}
            tone="amber"
            title={t(`today.setup.steps.${name}`)}
            subtitle={t(`today.setup.hints.${name}`)}
          />
        ))}
        {steps.map(([step, { icon, route }]) => {
          // An import enters those who live there already, and holds their invites back.
          const hint = step === 'resident' && setup.hasResidents ? 'heldBack' : step;
          return (
            <ListRow
              key={step}
              icon={icon}
              tone="blue"
              title={t(`today.setup.steps.${step}`)}
              subtitle={t(`today.setup.hints.${hint}`)}
              onPress={() => navigation.navigate(...route(setup))}
            />
          );
        })}
      </ListCard>
    </>
  );
}
