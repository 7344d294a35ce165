import { Button, Card, Screen, Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { dial } from '../../../utils/dial';
import { AskToBeLetIn } from '../../lockOuts';
import { HouseFacts } from '../components/HouseFacts';
import { OwnStay } from '../components/OwnStay';

function CallCard({ phone }) {
  const { t } = useText();
  return (
    <Card>
      <Stack gap={2}>
        <Text variant="section" heading={2}>
          {t('home.help.callTitle')}
        </Text>
        <Text color="secondary">{t('home.help.callDetail')}</Text>
      </Stack>
      <Button size="large" icon="phone" label={t('home.help.call', { phone })} onPress={() => dial(phone)} />
    </Card>
  );
}

export function CantGetInScreen({ route }) {
  const { t } = useText();
  const { dutyPhone } = useSession().settings;
  return (
    <Screen title={t('home.help.title')}>
      {Boolean(dutyPhone) && <CallCard phone={dutyPhone} />}
      <OwnStay id={route.params.stayId}>
        {(stay) => (
          <>
            <AskToBeLetIn stay={stay} />
            <HouseFacts stay={stay} forTheDoor />
          </>
        )}
      </OwnStay>
    </Screen>
  );
}
