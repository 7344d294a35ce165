import { useNavigation } from '@react-navigation/native';
import { Button, ListCard, ListRow, Pill, SectionHeader } from '../../../components';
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

const SETTING_ICONS = { operatorName: 'card-account-details-outline', dutyPhone: 'phone-outline' };

/** The way from an empty installation to its first resident, until every step is taken or it is hidden. */
export function SetupGuide() {
  const { t } = useText();
  const navigation = useNavigation();
  const { setup, unset, hide } = useSetup();
  if (!setup && unset.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('today.setup.title')}>
        <Button variant="text" label={t('today.setup.hide')} onPress={hide} />
      </SectionHeader>
      <ListCard>
        {unset.map((name) => (
          <ListRow
            key={name}
            icon={SETTING_ICONS[name]}
            tone="amber"
            title={t(`today.setup.steps.${name}`)}
            subtitle={t(`today.setup.hints.${name}`)}
          />
        ))}
        {setup &&
          Object.entries(STEPS).map(([step, { icon, route }]) => {
            const isTaken = setup.taken[step];
            // An import enters those who live there already, and holds their invites back.
            const hint = step === 'resident' && setup.hasResidents ? 'heldBack' : step;
            return (
              <ListRow
                key={step}
                icon={icon}
                tone={isTaken ? 'neutral' : 'blue'}
                title={t(`today.setup.steps.${step}`)}
                subtitle={!isTaken && t(`today.setup.hints.${hint}`)}
                trailing={isTaken && <Pill tone="green" icon="check" label={t('today.setup.taken')} />}
                onPress={() => navigation.navigate(...route(setup))}
              />
            );
          })}
      </ListCard>
    </>
  );
}
