import { templateInput } from '@tenant-housing/common/rules/inputs/checklists';
import {
  Button,
  Card,
  ErrorBanner,
  Row,
  Screen,
  showToast,
  Switch,
  Text,
  TextField,
  useAttempt,
  useConfirm,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRemoveTemplate, useSaveTemplate } from '../../../services/checklists';
import { useForm } from '../../../services/forms/useForm';
import { TemplateItems } from '../components/TemplateItems';
import { WithTemplate } from '../components/WithTemplate';

const BLANK = { name: '', items: [], isDefault: false };

function TemplateForm({ title, template, onDone }) {
  const { t } = useText();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const draftKey = `template.${template.id ?? 'new'}`;
  const form = useForm({ schema: templateInput, initial: template, draftKey });
  const saving = useSaveTemplate();
  const removal = useRemoveTemplate();

  async function save() {
    if (!(await form.submit((value) => saving.run({ ...value, id: template.id })))) return;
    showToast(t('checklists.templates.saved'));
    onDone();
  }

  async function remove() {
    const isSure = await confirm({
      title: t('checklists.templates.removeQuestion', { name: template.name }),
      message: t('checklists.templates.roomsKeep'),
      confirmLabel: t('checklists.remove'),
      danger: true,
    });
    if (!isSure || !(await attempt(removal.run(template.id)))) return;
    await form.reset();
    onDone();
  }

  const footer = (
    <>
      <ErrorBanner error={form.error} />
      <Row>
        {form.isChanged && (
          <Button
            size="large"
            variant="outline"
            label={t('checklists.templates.revert')}
            onPress={form.reset}
          />
        )}
        <Button grow size="large" label={t('ui.save')} busy={form.isSubmitting} onPress={save} />
      </Row>
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <Card>
        <TextField label={t('checklists.templates.name')} {...form.field('name')} />
        <Switch
          label={t('checklists.templates.default')}
          hint={t('checklists.templates.defaultHint')}
          {...form.field('isDefault')}
        />
      </Card>
      <TemplateItems {...form.field('items')} draftKey={draftKey} />
      {Boolean(template.id) && (
        <>
          <Text variant="secondary">{t('checklists.templates.roomsKeep')}</Text>
          <Button
            variant="danger"
            label={t('checklists.templates.remove')}
            busy={removal.isPending}
            onPress={remove}
          />
        </>
      )}
    </Screen>
  );
}

export function TemplateScreen({ route, navigation }) {
  const { t } = useText();
  const id = route.params?.id;
  const title = id ? t('checklists.templates.edit') : t('checklists.templates.new');
  const formOf = (template) => (
    <TemplateForm title={title} template={template} onDone={() => navigation.popTo('Templates')} />
  );
  if (!id) return formOf(BLANK);
  return (
    <WithTemplate id={id} title={title}>
      {formOf}
    </WithTemplate>
  );
}
