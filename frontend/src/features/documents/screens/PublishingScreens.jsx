import { documentInput, translationInput, versionInput } from '@tenant-housing/common/rules/inputs/documents';
import { LANGUAGES } from '@tenant-housing/common/rules/limits';
import { useNavigation, useRoute } from '@react-navigation/native';
import {
  Banner,
  Button,
  Card,
  DraftNotice,
  FormFooter,
  QueryState,
  Screen,
  SectionHeader,
  SelectField,
  useConfirm,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import {
  useAddTranslation,
  useCreateDocument,
  useDocumentOverview,
  usePublishVersion,
} from '../../../services/documents';
import { usePropertyOptions } from '../../../services/options';
import { useForm } from '../../../services/forms/useForm';
import { DocumentText } from '../components/DocumentText';
import { NewerVersion } from '../components/NewerVersion';
import { TextEditor } from '../components/TextEditor';
import { VersionEditor } from '../components/VersionEditor';

function PublishingScreen({ title, subtitle, form, write, isReady = true, children }) {
  const { t } = useText();
  const navigation = useNavigation();
  const id = useRoute().params?.id;
  const confirm = useConfirm();

  function leave() {
    if (id) navigation.popTo('DocumentOverview', { id });
    else navigation.popTo('ManageDocuments', undefined, { merge: true });
  }

  async function discard() {
    const label = t('documents.editor.discard');
    if (
      await confirm({
        title: label,
        message: t('documents.editor.discardEffect'),
        confirmLabel: label,
        danger: true,
      })
    )
      form.reset();
  }

  const footer = isReady && (
    <FormFooter
      form={form}
      error={form.errorOrProblems}
      label={t('documents.editor.publish')}
      send={write.run}
      done={t('documents.editor.published')}
      onClose={leave}
    />
  );
  return (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      <DraftNotice form={form} />
      {children}
      {form.isChanged && !form.isRestored && (
        <Button variant="text" label={t('documents.editor.discard')} onPress={discard} />
      )}
    </Screen>
  );
}

export function NewDocumentScreen({ route }) {
  const { t, language } = useText();
  const form = useForm({
    schema: documentInput,
    initial: {
      propertyId: route.params?.propertyId,
      language,
      title: '',
      bodyMarkdown: '',
      translations: [],
    },
    draftKey: 'document',
  });
  return (
    <PublishingScreen title={t('documents.new')} form={form} write={useCreateDocument()}>
      <SelectField
        label={t('documents.property')}
        hint={t('documents.editor.newEffect')}
        options={usePropertyOptions()}
        {...form.field('propertyId')}
      />
      <VersionEditor form={form} />
    </PublishingScreen>
  );
}

export function NewVersionScreen({ route }) {
  const { t } = useText();
  const { id } = route.params;
  const query = useDocumentOverview(id);
  const [original, ...translations] = query.data?.texts ?? [];
  const form = useForm({
    schema: versionInput,
    pinned: { ...original, translations, replaces: query.data?.version },
    draftKey: `document.${id}.version`,
  });
  return (
    <PublishingScreen
      title={t('documents.newVersion')}
      subtitle={query.data?.title}
      form={form}
      write={usePublishVersion(id)}
      isReady={Boolean(original)}
    >
      <QueryState query={query}>
        {(document) => (
          <>
            <NewerVersion document={document} {...form.field('replaces')} />
            <Banner message={t('documents.editor.versionEffect')} />
            <VersionEditor form={form} />
          </>
        )}
      </QueryState>
    </PublishingScreen>
  );
}

export function NewTranslationScreen({ route }) {
  const { t } = useText();
  const { id } = route.params;
  const query = useDocumentOverview(id);
  const { title, version, texts = [] } = query.data ?? {};
  const taken = texts.map(({ language }) => language);
  const form = useForm({
    schema: translationInput,
    initial: { title: '', bodyMarkdown: '' },
    pinned: { version, language: LANGUAGES.find((language) => !taken.includes(language)) },
    draftKey: `document.${id}.translation`,
  });
  return (
    <PublishingScreen
      title={t('documents.translate')}
      subtitle={title}
      form={form}
      write={useAddTranslation(id)}
      isReady={texts.length > 0}
    >
      <QueryState query={query}>
        {({ texts: [original] }) => (
          <>
            <NewerVersion document={query.data} {...form.field('version')} />
            <Banner message={t('documents.editor.translationEffect')} />
            <TextEditor field={form.field} taken={taken} />
            <SectionHeader title={t('documents.editor.original')} detail={original.title} />
            <Card>
              <DocumentText markdown={original.bodyMarkdown} language={original.language} />
            </Card>
          </>
        )}
      </QueryState>
    </PublishingScreen>
  );
}
