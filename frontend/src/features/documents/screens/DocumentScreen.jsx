import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  QueryState,
  Row,
  Screen,
  SkeletonList,
  Text,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { isSigned, useOwnDocuments } from '../../../services/documents';
import { DocumentPill } from '../components/DocumentPill';
import { DocumentText } from '../components/DocumentText';
import { EarlierVersions } from '../components/EarlierVersions';
import { SignatureCard } from '../components/SignatureCard';
import { SignatureForm } from '../components/SignatureForm';

function Reader({ document }) {
  const { t } = useText();
  const { propertyName: property, version, language } = document;
  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="secondary">{t('documents.placeAndVersion', { property, version })}</Text>
        <DocumentPill document={document} />
      </Row>
      <Card>
        <DocumentText markdown={document.bodyMarkdown} language={language} />
      </Card>
      {isSigned(document) ? (
        <SignatureCard document={document} />
      ) : (
        // Strokes drawn under one text must not be sent for another.
        <SignatureForm key={`${document.id} ${version} ${language}`} document={document} />
      )}
      <EarlierVersions document={document} />
    </>
  );
}

export function DocumentScreen({ route, navigation }) {
  const { t } = useText();
  const query = useOwnDocuments();
  const document = query.items.find(({ id }) => id === route.params.id);
  const next = document && isSigned(document) && query.items.find((other) => !isSigned(other));
  const onward = next && (
    <Button
      size="large"
      label={t('home.pending.sign', { title: next.title })}
      onPress={() => navigation.replace('Document', { id: next.id })}
    />
  );

  function content() {
    if (document) return <Reader document={document} />;
    if (query.isFetching) return <SkeletonList />;
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <EmptyState
        icon="archive-outline"
        title={t('documents.goneTitle')}
        message={t('documents.goneMessage')}
        action={{ label: t('documents.title'), onPress: () => navigation.replace('Documents') }}
      />
    );
  }

  return (
    <Screen title={document?.title ?? t('documents.title')} footer={onward}>
      <QueryState query={query}>{content}</QueryState>
    </Screen>
  );
}
