import { templateInput } from '@tenant-housing/common/rules/inputs/checklists';
import {
  Button,
  Card,
  DraftNotice,
  FormFooter,
  Screen,
  Switch,
  Text,
  TextField,
  useAttempt,
  useConfirm,
  useDiscardOnLeave,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRemoveTemplate, useSaveTemplate } from '../../../services/checklists';
import { useEditForm } from '../../../services/forms/useEditForm';
import { useForm } from '../../../services/forms/useForm';
import { TemplateItems } from '../components/TemplateItems';
import { WithTemplate } from '../components/WithTemplate';

const BLANK = { name: '', items: [], isDefault: false };

const draftKeyOf = (id = 'new') => `template.${id}`;

function TemplateForm({ title, id, form, onDone, children }) {
  const { t } = useText();
  const saving = useSaveTemplate();
  const send = (value) => saving.run({ ...value, id });
  const footer = (
    <FormFooter
      {...{ form, send }}
      label={t('ui.save')}
      done={t('checklists.templates.saved')}
      onClose={onDone}
    />
  );

  return (
    <Screen title={title} footer={footer}>
      <DraftNotice form={form} />
      <Card>
        <TextField label={t('checklists.templates.name')} {...form.field('name')} />
        <Switch
          label={t('checklists.templates.default')}
          hint={t('checklists.templates.defaultHint')}
          {...form.field('isDefault')}
        />
      </Card>
      <TemplateItems {...form.field('items')} draftKey={draftKeyOf(id)} />
      {children}
    </Screen>
  );
}

function NewTemplate(props) {
  const form = useForm({ schema: templateInput, initial: BLANK, draftKey: draftKeyOf() });
  return <TemplateForm {...props} form={form} />;
}

function StoredTemplate({ title, template, onDone }) {
  const { t } = useText();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const removal = useRemoveTemplate();
  const { id, name } = template;
  const form = useEditForm({ schema: templateInput, stored: template, draftKey: draftKeyOf(id) });
  useDiscardOnLeave({ ...form, isSubmitting: form.isSubmitting || removal.isPending });

  async function remove() {
    const isSure = await confirm({
      title: t('checklists.templates.removeQuestion', { name }),
      message: t('checklists.templates.roomsKeep'),
      confirmLabel: t('checklists.remove'),
      danger: true,
    });
    if (!isSure || !(await attempt(removal.run(id)))) return;
    await form.reset();
    onDone();
  }

  return (
    <TemplateForm {...{ title, id, form, onDone }}>
      <Text variant="secondary">{t('checklists.templates.roomsKeep')}</Text>
      <Button
        variant="danger"
        label={t('checklists.templates.remove')}
        busy={removal.isPending}
        onPress={remove}
      />
    </TemplateForm>
  );
}

export function TemplateScreen({ route, navigation }) {
  const { t } = useText();
  const id = route.params?.id;
  const onDone = () => navigation.popTo('Templates');
  if (!id) return <NewTemplate title={t('checklists.templates.new')} onDone={onDone} />;
  const title = t('checklists.templates.edit');
  return (
    <WithTemplate id={id} title={title}>
      {(template) => <StoredTemplate {...{ title, template, onDone }} />}
    </WithTemplate>
  );
}
