import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import {
  Button,
  Chip,
  hasContent,
  PagedList,
  QueryState,
  Row,
  Screen,
  SearchBar,
  SectionHeader,
  Stack,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRecords } from '../../../services/admin';

const SEARCH_FROM = 8;

/**
 * A screen that lists records under a search field, with its search and its switch to the records put away
 * in the address. `add` is the footer button's props, if any, and `header` and `listTitle` stand above the search.
 * `parent` is the query of the record that the list belongs to, without which there is no list to show.
 */
export function RecordList({
  resource,
  parent,
  filters,
  title,
  subtitle,
  header,
  listTitle,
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

  const filterChips = (
    <Row wrap>
      {chips}
      <Chip
        icon="filter-variant"
        label={t(`admin.show.${putAwayFlag}`)}
        selected={Boolean(putAway)}
        onPress={() => navigation.setParams({ putAway: putAway ? undefined : 'true' })}
      />
    </Row>
  );
  // Once offered, the search stays: clearing it must not take the field from under the cursor.
  const [hasSearch, setHasSearch] = useState(Boolean(q));
  if (!hasSearch && query.items.length >= SEARCH_FROM) setHasSearch(true);

  if (parent && !hasContent(parent))
    return (
      <Screen title={title}>
        <QueryState query={parent} />
      </Screen>
    );

  const controls = (
    <Stack gap={8}>
      {header}
      {listTitle && <SectionHeader title={listTitle}>{filterChips}</SectionHeader>}
      {hasSearch && (
        <SearchBar
          label={t('admin.search')}
          value={q}
          onChange={(text) => navigation.setParams({ q: text || undefined })}
        />
      )}
      {!listTitle && filterChips}
    </Stack>
  );

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      scroll={false}
      footer={add && <Button size="large" icon="plus" {...add} />}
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
