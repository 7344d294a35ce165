import { byArea, inLanguage } from '@tenant-housing/common/rules/checklists';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ListRow,
  Pill,
  QueryState,
  Row,
  Screen,
  useAttempt,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import {
  useAddFurnishedRoom,
  useCoverageFilters,
  useSaveTemplate,
  useTemplates,
} from '../../../services/checklists';

function TemplateCard({ template, onEdit, onApply }) {
  const { t, language } = useText();
  const attempt = useAttempt();
  const save = useSaveTemplate();
  const areas = byArea(template.items.map((item) => inLanguage(item, language))).map(({ area }) => area);

  return (
    <Card flush>
      <ListRow
        icon="format-list-checks"
        tone="green"
        title={template.name}
        subtitle={`${t('checklists.itemCount', { count: template.items.length })} · ${areas.join(', ')}`}
        trailing={
          template.isDefault && <Pill tone="green" icon="star" label={t('checklists.templates.default')} />
        }
        onPress={onEdit}
        style={{ paddingVertical: 12 }}
      />
      <Row wrap style={{ padding: 12, paddingTop: 4 }}>
        <Button
          grow
          variant="tonal"
          icon="playlist-plus"
          label={t('checklists.apply.title')}
          onPress={onApply}
        />
        {!template.isDefault && (
          <Button
            grow
            variant="outline"
            icon="star-outline"
            label={t('checklists.templates.makeDefault')}
            busy={save.isPending}
            onPress={() => attempt(save.run({ id: template.id, isDefault: true }))}
          />
        )}
      </Row>
    </Card>
  );
}

function FurnishedRoomOffer() {
  const { t } = useText();
  const attempt = useAttempt();
  const add = useAddFurnishedRoom();
  return (
    <EmptyState
      icon="bed-outline"
      title={t('checklists.templates.empty')}
      message={t('checklists.templates.offer')}
      action={{
        label: t('checklists.templates.takeOffer'),
        busy: add.isPending,
        onPress: () => attempt(add.run()),
      }}
    />
  );
}

/** A template reaches only new rooms by itself, so this points out the older ones that have no checklist. */
function BareRooms({ templates, navigation }) {
  const { t } = useText();
  const count = useCoverageFilters({}).data?.counts.checklist;
  if (!count) return null;
  const { id } = templates.find(({ isDefault }) => isDefault) ?? templates[0];
  const action = {
    label: t('checklists.apply.choose'),
    onPress: () => navigation.navigate('ApplyTemplate', { id, need: 'checklist' }),
  };
  return <Banner tone="amber" message={t('checklists.templates.bareRooms', { count })} action={action} />;
}

export function TemplatesScreen({ navigation }) {
  const { t } = useText();
  const query = useTemplates();
  const footer = (
    <Button
      size="large"
      variant="outline"
      icon="plus"
      label={t('checklists.templates.new')}
      onPress={() => navigation.navigate('NewTemplate')}
    />
  );

  return (
    <Screen title={t('checklists.templates.title')} footer={footer} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <FurnishedRoomOffer />
          ) : (
            <>
              <BareRooms templates={items} navigation={navigation} />
              {items.map((template) => (
                <TemplateCard
                  key={template.id}
                  template={template}
                  onEdit={() => navigation.navigate('Template', { id: template.id })}
                  onApply={() => navigation.navigate('ApplyTemplate', { id: template.id })}
                />
              ))}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
