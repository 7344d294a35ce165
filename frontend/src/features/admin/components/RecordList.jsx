import { useNavigation, useRoute } from '@react-navigation/native';
import { Button, Chip, PagedList, Row, Screen, SearchBar, Stack } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRecords } from '../../../services/admin';

/**
 * A screen that lists records under a search field, with its search and its switch to the records put away
 * in the address. `add` is the footer button's props, and `header` stands above the search.
 */
export function RecordList({
  resource,
  filters,
  title,
  subtitle,
  header,
  chips,
  renderRow,
  empty,
  add,
  children,
}) {
  const { t } = useText();
  const navigation = useNavigation();
  const { q, putAway } = useRoute().params ?? {};
  const putAwayFlag = resource === 'users' ? 'deactivated' : 'archived';
  const query = useRecords(resource, { ...filters, q, [putAwayFlag]: putAway ? true : undefined });

  const controls = (
    <Stack>
      {header}
      <SearchBar
        label={t('admin.search')}
        value={q}
        onChange={(text) => navigation.setParams({ q: text || undefined })}
      />
      <Row wrap>
        {chips}
        <Chip
          icon="filter-variant"
          label={t(`admin.show.${putAwayFlag}`)}
          selected={Boolean(putAway)}
          onPress={() => navigation.setParams({ putAway: putAway ? undefined : 'true' })}
        />
      </Row>
    </Stack>
  );

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      scroll={false}
      footer={<Button size="large" icon="plus" {...add} />}
    >
      <PagedList
        joined
        query={query}
        header={controls}
        renderItem={({ item }) => renderRow(item)}
        empty={q || putAway ? { icon: 'magnify', title: t('admin.nothingFound') } : empty}
      />
      {children}
    </Screen>
  );
}
