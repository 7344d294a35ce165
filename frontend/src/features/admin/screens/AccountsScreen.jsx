import { ROLES } from '@tenant-housing/common/rules/limits';
import { MenuChip } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { AccountRow } from '../components/AccountRow';
import { RecordList } from '../components/RecordList';

export function AccountsScreen({ route, navigation }) {
  const { t } = useText();
  const role = ROLES.find((name) => name === route.params?.role);
  const roles = [
    { value: undefined, label: t('admin.person.allRoles') },
    ...ROLES.map((value) => ({ value, label: t(`auth.roles.${value}`) })),
  ];
  return (
    <RecordList
      resource="users"
      filters={{ role }}
      title={t('admin.menu.AdminAccounts')}
      chips={
        <MenuChip
          label={t('admin.person.role')}
          options={roles}
          value={role}
          onChange={(value) => navigation.setParams({ role: value })}
        />
      }
      renderRow={(person) => <AccountRow person={person} />}
      empty={{ icon: 'account-group-outline', title: t('admin.nothingFound') }}
      add={{ label: t('admin.menu.Invite'), onPress: () => navigation.navigate('Invite', { role }) }}
    />
  );
}
