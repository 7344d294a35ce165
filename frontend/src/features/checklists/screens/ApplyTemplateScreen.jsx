import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Checkbox,
  ErrorBanner,
  PagedList,
  ProgressBar,
  Row,
  Screen,
  showToast,
  Stack,
  Text,
  useAttempt,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { fetchCoverageIds, useApplyTemplate, useCoverage } from '../../../services/checklists';
import { RoomFilters } from '../components/RoomFilters';
import { WithTemplate } from '../components/WithTemplate';
import { placeOf } from '../placeOf';

const NEEDS = ['checklist'];
const ROW = { paddingHorizontal: 12, paddingVertical: 4 };

function RoomChoice({ template, need, onDone }) {
  const { t } = useText();
  const attempt = useAttempt();
  const [filters, setFilters] = useState({ need });
  const [chosen, setChosen] = useState([]);
  const query = useCoverage(filters);
  const apply = useApplyTemplate();

  const add = (ids) => setChosen((current) => [...new Set([...current, ...ids])]);
  const drop = (id) => setChosen((current) => current.filter((other) => other !== id));

  function finish(outcome) {
    showToast(outcome);
    onDone();
  }

  const header = (
    <Stack>
      <Text variant="secondary">{t('checklists.apply.hint')}</Text>
      <RoomFilters
        filters={filters}
        needs={NEEDS}
        onChange={(changed) => setFilters({ ...filters, ...changed })}
      />
      <Row wrap>
        <Button
          variant="outline"
          icon="checkbox-multiple-marked-outline"
          label={t('checklists.apply.chooseAll')}
          onPress={() => attempt(fetchCoverageIds(filters).then(add))}
        />
        {chosen.length > 0 && (
          <Button variant="text" label={t('checklists.apply.chooseNone')} onPress={() => setChosen([])} />
        )}
      </Row>
    </Stack>
  );

  const footer = (
    <>
      <ErrorBanner error={apply.error} />
      {apply.isPending && (
        <ProgressBar value={apply.roomsDone} max={chosen.length} label={t('checklists.apply.title')} />
      )}
      <Button
        size="large"
        label={
          chosen.length > 0
            ? t('checklists.apply.to', { count: chosen.length })
            : t('checklists.apply.choose')
        }
        disabled={chosen.length === 0}
        busy={apply.isPending}
        // A failure is shown from `apply.error`.
        onPress={() => apply.run(template.id, chosen).then(finish, () => {})}
      />
    </>
  );

  const renderRoom = ({ item: room }) => (
    <View style={ROW}>
      <Checkbox
        label={placeOf(t, room)}
        hint={
          room.itemCount > 0
            ? t('checklists.itemCount', { count: room.itemCount })
            : t('checklists.needs.checklist')
        }
        value={chosen.includes(room.id)}
        onChange={(isChosen) => (isChosen ? add([room.id]) : drop(room.id))}
      />
    </View>
  );

  return (
    <Screen scroll={false} title={t('checklists.apply.title')} subtitle={template.name} footer={footer}>
      <PagedList
        joined
        query={query}
        header={header}
        renderItem={renderRoom}
        empty={{
          icon: 'magnify',
          title: t('checklists.filters.noMatch'),
          message: t('checklists.filters.noMatchHint'),
        }}
      />
    </Screen>
  );
}

export function ApplyTemplateScreen({ route, navigation }) {
  const { t } = useText();
  return (
    <WithTemplate id={route.params.id} title={t('checklists.apply.title')}>
      {(template) => (
        <RoomChoice
          template={template}
          need={NEEDS.find((name) => name === route.params.need)}
          onDone={() => navigation.popTo('Templates')}
        />
      )}
    </WithTemplate>
  );
}
