import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Panes, Screen, useIsWide, usePaneChoice } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { nextDecision } from '../../../services/inbox';
import { CaseDetail } from '../../cases';
import { InboxFilters } from '../components/InboxFilters';
import { InboxList } from '../components/InboxList';
import { NewCaseButtons } from '../components/NewCaseButtons';
import { NothingChosen } from '../components/NothingChosen';
import { useInboxFilters } from '../useInboxFilters';
import { usePaneKeys } from '../usePaneKeys';

export function InboxScreen() {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const isWide = useIsWide();
  const [filters, changeFilters, clearFilters] = useInboxFilters();
  const { chosenRow, pane, onKeyDown } = usePaneKeys();
  const { selected, select, open } = usePaneChoice('Case', 'id');

  const latestSelected = useRef();
  useEffect(() => {
    latestSelected.current = selected;
  }, [selected]);

  /** A reader who has gone on to another item meanwhile stays there. */
  async function selectNext() {
    const next = await nextDecision(selected, filters);
    if (!next || latestSelected.current !== selected) return;
    select(next.id);
    pane.current?.focus();
  }

  const list = (
    <>
      <InboxFilters filters={filters} onChange={changeFilters} />
      <InboxList
        key={JSON.stringify(filters)}
        filters={filters}
        selectedId={selected}
        selectedRef={chosenRow}
        onOpen={open}
        onClearFilters={clearFilters}
      />
      {isWide && <NewCaseButtons style={styles.belowList} />}
    </>
  );

  return (
    <Screen title={t('navigation.tabs.Inbox')} scroll={false}>
      <Panes list={list} onKeyDown={onKeyDown}>
        <View ref={pane} tabIndex={selected ? 0 : undefined} style={styles.fill}>
          {selected ? (
            <CaseDetail key={selected} id={selected} onOpen={select} onDecided={selectNext} />
          ) : (
            <NothingChosen filters={filters} onOpen={select} />
          )}
        </View>
      </Panes>
    </Screen>
  );
}

const makeStyles = ({ colors }) => ({
  fill: { flex: 1 },
  belowList: { padding: 12, borderTopWidth: 1, borderColor: colors.divider },
});
