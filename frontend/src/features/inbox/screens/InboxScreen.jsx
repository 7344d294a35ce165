import { useEffect } from 'react';
import { View } from 'react-native';
import { EmptyState, Screen, useIsWide } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { nextDecision } from '../../../services/inbox';
import { CaseDetail } from '../components/CaseDetail';
import { InboxFilters } from '../components/InboxFilters';
import { InboxList } from '../components/InboxList';
import { useInboxFilters } from '../useInboxFilters';

export function InboxScreen({ route, navigation }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const isWide = useIsWide();
  const [filters, changeFilters, clearFilters] = useInboxFilters();
  const selected = route.params?.selected;

  const select = (id) => navigation.setParams({ selected: id });
  const open = isWide ? select : (id) => navigation.navigate('Case', { id });
  const selectNext = async () => select((await nextDecision(selected, filters))?.id ?? selected);

  // A link that was copied on a laptop opens its item on a phone too.
  useEffect(() => {
    if (isWide || !selected) return;
    navigation.setParams({ selected: undefined });
    navigation.navigate('Case', { id: selected });
  }, [isWide, selected, navigation]);

  return (
    <Screen title={t('navigation.tabs.Inbox')} scroll={false}>
      <View style={styles.panes}>
        <View style={isWide ? styles.listPane : styles.fill}>
          <InboxFilters filters={filters} onChange={changeFilters} />
          <InboxList
            key={JSON.stringify(filters)}
            filters={filters}
            selectedId={selected}
            onOpen={open}
            onClearFilters={clearFilters}
          />
        </View>
        {isWide && (
          <View style={styles.fill}>
            {selected ? (
              <CaseDetail key={selected} id={selected} onOpen={select} onDecided={selectNext} />
            ) : (
              <View style={styles.unchosen}>
                <EmptyState
                  icon="inbox-outline"
                  title={t('inbox.chooseTitle')}
                  message={t('inbox.chooseMessage')}
                />
              </View>
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const makeStyles = ({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: { width: 372, backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.divider },
  unchosen: { flex: 1, justifyContent: 'center' },
});
