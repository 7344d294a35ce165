import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton, Menu, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { exportInbox } from '../../../services/inbox';
import { useMarkUpdatesRead } from '../../../services/updates';
import { useToday } from '../../../services/server/useToday';

export function InboxActions({ filters }) {
  const { t } = useText();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const isContact = useSession().user.role === 'company';
  const today = useToday();
  const markAllRead = useMarkUpdatesRead();
  const [isOpen, setOpen] = useState(false);

  const actions = {
    read: () => attempt(markAllRead.run({ only: 'cases' }), t('inbox.allRead')),
    request: () => navigation.navigate('RequestService'),
    export: () => attempt(exportInbox(filters, `${t('navigation.tabs.Inbox')} ${today}.xlsx`)),
  };
  const options = [
    { value: 'read', icon: 'check-all', label: t('updates.markRead') },
    // Staff have a button for this above the list.
    ...(isContact ? [{ value: 'request', icon: 'broom', label: t('reports.request.title') }] : []),
    { value: 'export', icon: 'tray-arrow-down', label: t('inbox.export') },
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('inbox.actions')}
        aria-haspopup="dialog"
        onPress={() => setOpen(true)}
      />
      <Menu
        visible={isOpen}
        title={t('inbox.actions')}
        options={options}
        onChange={(chosen) => actions[chosen]()}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
