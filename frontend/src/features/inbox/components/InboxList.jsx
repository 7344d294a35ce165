import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { View } from 'react-native';
import {
  Button,
  CardSlice,
  Divider,
  LoadMore,
  PagedList,
  SkeletonList,
  useIsWide,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { outlineCase } from '../../../services/cases';
import { useInboxCounts } from '../../../services/inbox';
import { CaseRow } from '../../cases';
import { HouseNoticesLink } from '../../houseNotices';
import { SECTIONS } from '../arrangeRows';
import { useHold } from '../useHold';
import { useInboxRows } from '../useInboxRows';
import { NewCaseButtons } from './NewCaseButtons';
import { SectionBand } from './SectionBand';

const STEPS = { ArrowDown: 1, ArrowUp: -1 };

const kindOf = (line) => line.kind;

/** The list's lines: for each section a heading, its rows and, above the last section, a way to its next page. */
function linesOf(rows, queries, totals, approvable) {
  return SECTIONS.flatMap((section) => {
    const own = rows.filter((row) => row.section === section);
    const items = own.map(({ item }) => item);
    if (items.length === 0) return [];
    const isOnTop = section !== 'updates';
    const hasMore = isOnTop && queries[section].hasNextPage;
    const count = hasMore ? totals?.[section] : isOnTop && own.filter((row) => !row.isLeftOver).length;
    return [
      { id: section, kind: 'heading', section, count },
      ...(section === 'decisions' && approvable > 1
        ? [{ id: 'together', kind: 'together', count: approvable }]
        : []),
      ...items.map((item, index) => ({
        id: item.id,
        kind: 'row',
        item,
        first: index === 0,
        last: index === items.length - 1,
      })),
      ...(hasMore ? [{ id: `more ${section}`, kind: 'more', section }] : []),
    ];
  });
}

export function InboxList({ filters, selectedId, selectedRef, onOpen, onClearFilters }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const isContact = useSession().user.role === 'company';
  const list = useRef();
  const idToFocus = useRef();
  const hold = useHold();
  const { rows, waiting, queries, query } = useInboxRows(filters, { isHeld: hold.isHeld, selectedId });
  // The filter bar keeps them fresh. Following the focus here would re-render every row as a case opens.
  const counts = useInboxCounts(filters, false);
  // The counts know nothing of these filters.
  const isCounted = counts && !(filters.unread || filters.assignee || filters.damageFound);
  const totals = isCounted
    ? { decisions: counts.needsDecision - counts.stillThere, notLeft: counts.stillThere }
    : undefined;

  function moveSelection(event) {
    if (!isWide || !STEPS[event.key]) return;
    event.preventDefault();
    const next = rows[rows.findIndex(({ item }) => item.id === selectedId) + STEPS[event.key]]?.item;
    if (!next) return;
    idToFocus.current = next.id;
    outlineCase(next);
    onOpen(next.id);
  }

  // Focus also scrolls the row into sight.
  const attachSelected = (row) => {
    selectedRef.current = row;
    if (!row || idToFocus.current !== selectedId) return;
    idToFocus.current = undefined;
    row.focus();
  };

  function showNews() {
    list.current.scrollToOffset({ offset: 0, animated: false });
    hold.release();
  }

  function renderLine({ item: { kind, section, count, item, first, last }, index }) {
    if (kind === 'heading')
      return <SectionBand title={t(`inbox.sections.${section}`)} count={count} isFirst={index === 0} />;
    if (kind === 'together')
      return (
        <Button
          variant="tonal"
          icon="check-all"
          label={t('moveOut.together.offer', { number: count })}
          onPress={() => navigation.navigate('ApproveTogether', { propertyId: filters.propertyId })}
          style={isWide ? styles.amongRows : styles.aboveRows}
        />
      );
    if (kind === 'more') return <LoadMore query={queries[section]} />;
    const row = (
      <CaseRow
        ref={item.id === selectedId ? attachSelected : undefined}
        item={item}
        selected={item.id === selectedId}
        onPress={() => onOpen(item.id)}
      />
    );
    if (!isWide)
      return (
        <CardSlice first={first} last={last}>
          {row}
        </CardSlice>
      );
    return (
      <>
        {row}
        <Divider />
      </>
    );
  }

  const empty =
    Object.keys(filters).length > 0
      ? {
          icon: 'filter-outline',
          title: t('inbox.noMatchTitle'),
          message: t('inbox.noMatchMessage'),
          action: { label: t('inbox.clearFilters'), variant: 'outline', onPress: onClearFilters },
        }
      : { icon: 'inbox-outline', title: t('inbox.emptyTitle'), message: t('inbox.emptyMessage') };

  return (
    <View style={styles.fill} onKeyDown={moveSelection} {...hold.handlers}>
      <PagedList
        ref={list}
        query={query}
        items={linesOf(rows, queries, totals, filters.q ? 0 : counts?.approvable)}
        getItemType={kindOf}
        renderItem={renderLine}
        onScroll={hold.onScroll}
        gap={0}
        flush={isWide}
        skeleton={
          <View style={isWide && styles.belowTheLine}>
            <SkeletonList />
          </View>
        }
        header={
          !isWide && (
            <>
              <NewCaseButtons />
              {isContact && <HouseNoticesLink />}
            </>
          )
        }
        empty={empty}
      />
      <View role="status" style={styles.news}>
        {waiting > 0 && (
          <Button
            icon="arrow-up"
            label={t('inbox.news', { count: waiting })}
            onPress={showNews}
            style={styles.newsButton}
          />
        )}
      </View>
    </View>
  );
}

const makeStyles = ({ radius, shadow }) => ({
  fill: { flex: 1 },
  amongRows: { marginHorizontal: 12, marginVertical: 8 },
  aboveRows: { marginBottom: 12 },
  belowTheLine: { paddingTop: 12 },
  news: { position: 'absolute', top: 8, alignSelf: 'center' },
  newsButton: { paddingHorizontal: 16, borderRadius: radius.round, ...shadow },
});
