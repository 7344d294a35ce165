import { LANGUAGES } from '@tenant-housing/common/rules/limits';
import { useState } from 'react';
import {
  Banner,
  Button,
  Card,
  Chip,
  ChipRow,
  MenuChip,
  QueryState,
  Row,
  Screen,
  useAttempt,
  useConfirm,
} from '../../../components';
import { LANGUAGE_PACKS } from '../../../config/languages';
import { useText } from '../../../contexts/LanguageContext';
import { useArchiveDocument, useDocumentOverview } from '../../../services/documents';
import { DocumentText } from '../components/DocumentText';
import { AwaitedSigners, Signatures } from '../components/Signers';

const LISTS = { signed: Signatures, unsigned: AwaitedSigners };

function ArchiveButton({ document }) {
  const { t } = useText();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const { run, isPending } = useArchiveDocument(document.id);
  const label = t('documents.archive.action');

  async function archive() {
    const question = { title: t('documents.archive.question'), message: t('documents.archive.effect') };
    if (!(await confirm({ ...question, confirmLabel: label, danger: true }))) return;
    await attempt(run());
  }

  return <Button variant="text" icon="archive-outline" label={label} busy={isPending} onPress={archive} />;
}

function Texts({ document }) {
  const { t } = useText();
  const [language, setLanguage] = useState();
  const text = document.texts.find((other) => other.language === language) ?? document.texts[0];
  return (
    <>
      {Boolean(document.archivedAt) && (
        <Banner
          tone="amber"
          icon="archive-outline"
          title={t('documents.archive.done')}
          message={t('documents.archive.effect')}
        />
      )}
      <Row wrap justify="space-between">
        <MenuChip
          icon="translate"
          label={t('documents.language')}
          options={document.texts.map(({ language: value }) => ({
            value,
            label: LANGUAGE_PACKS[value].name,
          }))}
          value={text.language}
          onChange={setLanguage}
        />
        {!document.archivedAt && <ArchiveButton document={document} />}
      </Row>
      <Card>
        <DocumentText markdown={text.bodyMarkdown} language={text.language} />
      </Card>
    </>
  );
}

export function DocumentOverviewScreen({ route, navigation }) {
  const { t } = useText();
  const { id } = route.params;
  const query = useDocumentOverview(id);
  const [view, setView] = useState('text');
  const document = query.data;
  const List = document && LISTS[view];
  const chip = (name, label) => <Chip label={label} selected={view === name} onPress={() => setView(name)} />;

  const top = document && (
    <ChipRow>
      {chip('text', t('documents.text'))}
      {chip('signed', `${t('documents.signed')} ${document.signedCount}`)}
      {chip('unsigned', `${t('documents.notSigned')} ${document.unsignedCount}`)}
    </ChipRow>
  );
  const footer = document && (
    <Row wrap>
      {document.texts.length < LANGUAGES.length && (
        <Button
          grow
          size="large"
          variant="outline"
          label={t('documents.translate')}
          onPress={() => navigation.navigate('NewTranslation', { id })}
        />
      )}
      <Button
        grow
        size="large"
        label={t('documents.newVersion')}
        onPress={() => navigation.navigate('NewVersion', { id })}
      />
    </Row>
  );

  return (
    <Screen
      title={document?.title ?? t('documents.title')}
      subtitle={
        document &&
        t('documents.placeAndVersion', { property: document.propertyName, version: document.version })
      }
      scroll={!List}
      top={top}
      footer={footer}
    >
      {List ? (
        <List document={document} />
      ) : (
        <QueryState query={query}>{() => <Texts document={document} />}</QueryState>
      )}
    </Screen>
  );
}
