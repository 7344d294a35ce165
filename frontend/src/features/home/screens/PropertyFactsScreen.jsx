import { isSameValue } from '@tenant-housing/common/rules/edits';
import { factsInput } from '@tenant-housing/common/rules/inputs/home';
import {
  Card,
  DraftNotice,
  FormFooter,
  QueryState,
  Screen,
  SectionHeader,
  TextField,
  useDiscardOnLeave,
} from '../../../components';
import { PhotoField } from '../../../components/photos';
import { LANGUAGE_OPTIONS } from '../../../config/languages';
import { useText } from '../../../contexts/LanguageContext';
import { useFacts, useSaveFacts } from '../../../services/access';
import { useEditForm } from '../../../services/forms/useEditForm';
import { CODE_INPUT } from '../codeInput';

function Translations({ form }) {
  const { value: texts, problem, onChange } = form.field('wayInTranslations');
  const change = (language, text) => onChange({ ...texts, [language]: text });

  // They are saved as one field, but compared language by language.
  function conflictIn(language) {
    if (problem?.code !== 'changed_meanwhile') return undefined;
    const current = problem.current[language] ?? '';
    if (isSameValue(current, texts[language])) return undefined;
    return { ...problem, current, take: () => change(language, current) };
  }

  return LANGUAGE_OPTIONS.map(({ value: language, label }) => (
    <TextField
      key={language}
      label={label}
      optional
      multiline
      inputStyle={{ minHeight: 66 }}
      value={texts[language]}
      problem={form.problems[`wayInTranslations.${language}`] ?? conflictIn(language)}
      onChange={(text) => change(language, text)}
    />
  ));
}

function Fields({ form }) {
  const { t } = useText();
  return (
    <>
      <DraftNotice form={form} />
      <SectionHeader title={t('home.facts.before')} />
      <Card>
        <TextField label={t('home.house.address')} {...form.field('address')} />
        <TextField
          label={t('home.house.wayIn')}
          hint={t('home.facts.wayInHint')}
          multiline
          {...form.field('wayIn')}
        />
        <PhotoField label={t('home.facts.housePhoto')} single {...form.photoField('photoKey')} />
        <PhotoField label={t('home.facts.entrancePhoto')} single {...form.photoField('entrancePhotoKey')} />
      </Card>
      <SectionHeader title={t('home.facts.during')} />
      <Card>
        <TextField
          label={t('home.code.entrance')}
          hint={t('home.facts.entranceHint')}
          {...CODE_INPUT}
          {...form.field('entranceCode')}
        />
        <TextField label={t('home.facts.wifiName')} {...CODE_INPUT} {...form.field('wifiName')} />
        <TextField label={t('home.house.wifiPassword')} {...CODE_INPUT} {...form.field('wifiPassword')} />
      </Card>
      <SectionHeader title={t('home.facts.translations')} />
      <Card>
        <Translations form={form} />
      </Card>
    </>
  );
}

export function PropertyFactsScreen({ route, navigation }) {
  const { propertyId } = route.params;
  const { t } = useText();
  const query = useFacts(propertyId);
  const form = useEditForm({ schema: factsInput, stored: query.data, draftKey: `facts.${propertyId}` });
  useDiscardOnLeave(form);
  const saveFacts = useSaveFacts(propertyId);

  const footer = query.data && (
    <FormFooter
      form={form}
      error={form.errorOrProblems}
      label={t('ui.save')}
      send={saveFacts.run}
      done={t('home.facts.saved')}
      onClose={navigation.goBack}
    />
  );
  return (
    <Screen title={t('home.facts.title')} subtitle={query.data?.name} footer={footer}>
      <QueryState query={query}>{() => <Fields form={form} />}</QueryState>
    </Screen>
  );
}
