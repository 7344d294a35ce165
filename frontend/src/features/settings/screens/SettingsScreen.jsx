import { dotted } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import {
  Avatar,
  Button,
  Card,
  IconButton,
  ListCard,
  ListRow,
  Pill,
  Row,
  Screen,
  SectionHeader,
  Stack,
  Text,
  useConfirm,
} from '../../../components';
import { LanguageField } from '../../../components/forms/LanguageField';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { isUnsent } from '../../../outbox/order';
import { signOut } from '../../../services/account';
import { outboxEntries } from '../../../services/outbox/outbox';
import { useUnsent } from '../../../services/outbox/useOutbox';
import { dial } from '../../../utils/dial';
import { STATE_LOOKS, summarise } from '../../outbox';
import { ContactDetailsDialog } from '../../people';
import { NotificationSettings } from '../components/NotificationSettings';

function Profile({ user }) {
  const [isEditing, setEditing] = useState(false);
  const { t } = useText();
  return (
    <Card>
      <Row gap={12} wrap>
        <Avatar name={user.name} size={56} />
        <Stack gap={2} needs={130}>
          <Text variant="section">{user.name}</Text>
          <Text variant="secondary">{user.email}</Text>
          {Boolean(user.phone) && <Text variant="secondary">{user.phone}</Text>}
          <Pill
            tone="green"
            label={dotted([t(`auth.roles.${user.role}`), user.companyName])}
            style={{ marginTop: 4 }}
          />
        </Stack>
        <IconButton icon="pencil-outline" label={t('stays.person.edit')} onPress={() => setEditing(true)} />
      </Row>
      {isEditing && <ContactDetailsDialog person={user} onClose={() => setEditing(false)} />}
    </Card>
  );
}

function OutboxRow({ onPress }) {
  const { t } = useText();
  const { state, count } = summarise(useUnsent());
  return (
    <ListRow
      icon="tray-arrow-up"
      tone={count > 0 ? STATE_LOOKS[state].tone : 'green'}
      title={t('outbox.title')}
      subtitle={count > 0 ? t(`outbox.summary.${state}`, { count }) : t('outbox.emptyTitle')}
      onPress={onPress}
    />
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useText();
  const { user, settings } = useSession();
  const confirm = useConfirm();

  async function leave() {
    const notes = [
      t('settings.signOutMessage'),
      outboxEntries.get().some(isUnsent) && t('settings.signOutKeeps'),
    ];
    const isSure = await confirm({
      title: t('settings.signOutTitle'),
      message: notes.filter(Boolean).join(' '),
      confirmLabel: t('settings.signOut'),
    });
    if (isSure) await signOut();
  }

  return (
    <Screen title={t('settings.title')}>
      <Profile user={user} />
      <ListCard>
        <OutboxRow onPress={() => navigation.navigate('Outbox')} />
        {Boolean(settings.dutyPhone) && (
          <ListRow
            icon="phone-outline"
            tone="blue"
            title={t('auth.dutyPhone')}
            subtitle={settings.dutyPhone}
            onPress={() => dial(settings.dutyPhone)}
          />
        )}
      </ListCard>
      <Card>
        <LanguageField />
      </Card>
      <SectionHeader title={t('settings.notifications')} />
      <NotificationSettings />
      <Button variant="outline" icon="logout" label={t('settings.signOut')} onPress={leave} />
    </Screen>
  );
}
