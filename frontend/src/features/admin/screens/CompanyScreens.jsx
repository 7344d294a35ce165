import { useState } from 'react';
import { ListCard, ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRecord } from '../../../services/admin';
import { ArchivedNotice, ArchiveRow } from '../components/ActionRow';
import { EditRow } from '../components/EditRow';
import { AccountRow } from '../components/AccountRow';
import { CompanyDialog } from '../components/RecordDialogs';
import { RecordList } from '../components/RecordList';

export function CompaniesScreen({ navigation }) {
  const { t } = useText();
  const [isAdding, setAdding] = useState(false);
  const open = (companyId) => navigation.navigate('AdminCompany', { companyId });
  return (
    <RecordList
      resource="companies"
      title={t('admin.menu.AdminCompanies')}
      renderRow={({ id, name }) => (
        <ListRow icon="domain" tone="blue" title={name} onPress={() => open(id)} />
      )}
      empty={{ icon: 'domain', title: t('admin.company.none'), message: t('admin.company.noneHint') }}
      add={{ label: t('admin.company.add'), onPress: () => setAdding(true) }}
    >
      {isAdding && <CompanyDialog onAdded={({ id }) => open(id)} onClose={() => setAdding(false)} />}
    </RecordList>
  );
}

export function CompanyScreen({ route, navigation }) {
  const { t } = useText();
  const { companyId } = route.params;
  const query = useRecord('companies', companyId);

  const company = query.data;
  const header = company && (
    <>
      <ArchivedNotice record={company} />
      <ListCard>
        <EditRow dialog={CompanyDialog} company={company} />
        <ListRow
          icon="bed-outline"
          title={t('admin.company.rooms')}
          onPress={() => navigation.navigate('Portfolio', { companyId })}
        />
        <ArchiveRow resource="companies" record={company} />
      </ListCard>
    </>
  );

  return (
    <RecordList
      resource="users"
      filters={{ companyId, role: 'company' }}
      title={company?.name ?? t('admin.menu.AdminCompanies')}
      parent={query}
      header={header}
      listTitle={t('admin.company.contacts')}
      renderRow={(person) => <AccountRow person={person} subtitle={person.email} />}
      empty={{
        icon: 'account-tie-outline',
        title: t('admin.company.noContact'),
        message: t('admin.company.noContactHint'),
      }}
      add={
        !company?.archivedAt && {
          label: t('admin.company.inviteContact'),
          onPress: () => navigation.navigate('Invite', { role: 'company', companyId }),
        }
      }
    />
  );
}
