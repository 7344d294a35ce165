import { useNavigation } from '@react-navigation/native';
import { Avatar, Icon, ListRow, PagedList, PersonButton, Row, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useAwaitedSigners, useSignatures } from '../../../services/documents';
import { SignedCopyButton } from './SignedCopyButton';

/** Every signature on the document, on earlier versions too. */
export function Signatures({ document }) {
  const { t, format } = useText();
  return (
    <PagedList
      joined
      query={useSignatures(document.id)}
      empty={{ icon: 'draw-pen', title: t('documents.nobodySigned') }}
      renderItem={({ item }) => (
        <ListRow
          leading={
            <Avatar
              name={item.userName}
              tone={item.documentVersion === document.version ? 'green' : 'neutral'}
            />
          }
          title={item.userName}
          subtitle={t('documents.signedAt', {
            version: item.documentVersion,
            time: format.dateAndTime(item.signedAt),
          })}
          trailing={
            <Row gap={0}>
              <PersonButton userId={item.userId} name={item.userName} />
              <SignedCopyButton
                signature={item}
                fileName={`${document.title} - ${item.userName}`}
                label={t('documents.copy.short')}
                aria-label={t('documents.copy.of', { name: item.userName })}
              />
            </Row>
          }
        >
          {Boolean(item.issuerName) && (
            <Text variant="caption">{t('documents.issuedBy', { name: item.issuerName })}</Text>
          )}
        </ListRow>
      )}
    />
  );
}

/** Present and coming residents who have not signed the current version. A row opens their thread. */
export function AwaitedSigners({ document }) {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <PagedList
      joined
      query={useAwaitedSigners(document.id)}
      empty={{ icon: 'check-all', title: t('documents.nobodyAwaited') }}
      renderItem={({ item }) => (
        <ListRow
          leading={<Avatar name={item.name} tone="amber" />}
          title={item.name}
          subtitle={t('documents.room', { label: item.roomLabel })}
          trailing={<Icon name="message-text-outline" color="link" />}
          onPress={() => navigation.navigate('Thread', { userId: item.id })}
        />
      )}
    />
  );
}
