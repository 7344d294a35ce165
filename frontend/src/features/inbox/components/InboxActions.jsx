import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton, Menu, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { exportInbox } from '../../../services/inbox';
import { useMarkUpdatesRead } from '../../../services/updates';
import { useToday } from '../../../services/useToday';

export function InboxActions({ filters }) {
  const { t } = useText();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const today = useToday();
  const markAllRead = useMarkUpdatesRead();
  const [isOpen, setOpen] = useState(false);

  const options = [
    { value: 'ReportDefect', icon: 'wrench-outline', label: t('reports.defect.title') },
    { value: 'RequestService', icon: 'broom', label: t('reports.request.title') },
    { value: 'export', icon: 'download', label: t('inbox.export') },
  ];
  const choose = (value) =>
    value === 'export'
      ? attempt(exportInbox(filters, `${t('navigation.tabs.Inbox')} ${today}.csv`))
      : navigation.navigate(value);

  return (
    <>
      <IconButton
        icon="check-all"
        label={t('updates.markRead')}
        onPress={() => attempt(markAllRead.run(), t('inbox.allRead'))}
        style={{ marginLeft: 4 }}
      />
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
        onChange={choose}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
