import { useNavigation } from '@react-navigation/native';
import { dotted } from '@tenant-housing/common/text/names';
import { Avatar, ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { InvitePill } from '../../stays';

export const describeAccount = ({ role, companyName, email }, t) =>
  [dotted([t(`auth.roles.${role}`), companyName]), email].filter(Boolean).join('\n');

export function AccountRow({ person, subtitle }) {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={person.name} />}
      title={person.name}
      subtitle={subtitle ?? describeAccount(person, t)}
      trailing={person.inviteState !== 'accepted' && <InvitePill state={person.inviteState} />}
      needs={240}
      onPress={() => navigation.navigate('AdminPerson', { userId: person.id })}
    />
  );
}
