import { useIsFocused } from '@react-navigation/native';
import { CASE_KINDS } from '@tenant-housing/common/rules/caseKinds';
import { INBOX_TYPES, MOST_COUNTED } from '@tenant-housing/common/rules/cases';
import { useState } from 'react';
import {
  Chip,
  ChipRow,
  IconButton,
  Menu,
  MenuChip,
  Row,
  SearchBar,
  Stack,
  useIsWide,
} from '../../../components';
import { usePageInsets } from '../../../components/screen/scrolling';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { useInboxCounts } from '../../../services/inbox';
import { InboxActions } from './InboxActions';

const counted = (label, count) => (count === undefined ? label : `${label} ${count}`);
const capped = (count) => (count >= MOST_COUNTED ? `${MOST_COUNTED - 1}+` : count);

export function InboxFilters({ filters, onChange }) {
  const counts = useInboxCounts(filters, useIsFocused());
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const isStaff = useSession().user.role === 'staff';
  const isWide = useIsWide();
  const [isChoosingState, setChoosingState] = useState(false);
  const { column } = usePageInsets();

  const menu = (name, options) => ({
    options,
    value: filters[name],
    onChange: (value) => onChange({ [name]: value }),
  });
  const toggle = (name, value) => ({
    selected: filters[name] === value,
    onPress: () => onChange({ [name]: filters[name] === value ? undefined : value }),
  });

  const openIn = (count) => count !== undefined && t('inbox.openCount', { count });
  const types = INBOX_TYPES.map((type) => ({
    value: type,
    icon: CASE_KINDS[type].icon,
    label: t(`inbox.types.${type}`),
    detail: openIn(counts?.types[type]),
  }));
  const properties = (counts?.properties ?? []).map(({ id, name, count }) => ({
    value: id,
    label: name,
    detail: openIn(count),
  }));
  const states = ['open', 'closed'].map((state) => ({
    value: state,
    label: counted(t(`inbox.states.${state}`), capped(counts?.[state])),
  }));

  return (
    <Stack style={isWide ? styles.wide : [column, styles.narrow]}>
      <Row gap={0}>
        <SearchBar
          label={t('inbox.search')}
          value={filters.q}
          onChange={(q) => onChange({ q })}
          style={styles.search}
        />
        <IconButton
          icon="filter-variant"
          label={t('inbox.columns.status')}
          aria-haspopup="dialog"
          onPress={() => setChoosingState(true)}
          style={styles.afterSearch}
        />
        <Menu
          visible={isChoosingState}
          title={t('inbox.columns.status')}
          {...menu('state', [{ label: t('inbox.allStates') }, ...states])}
          onClose={() => setChoosingState(false)}
        />
        <InboxActions filters={filters} />
      </Row>
      <ChipRow>
        {filters.state && (
          <Chip
            label={states.find(({ value }) => value === filters.state).label}
            {...toggle('state', filters.state)}
          />
        )}
        <MenuChip
          label={t('inbox.columns.type')}
          {...menu('type', [{ label: t('inbox.allTypes'), icon: 'inbox-outline' }, ...types])}
        />
        <MenuChip
          label={t('inbox.columns.property')}
          {...menu('propertyId', [{ label: t('inbox.allProperties') }, ...properties])}
        />
        <Chip label={counted(t('ui.unread'), capped(counts?.unread))} {...toggle('unread', 'true')} />
        {Boolean(counts?.damageFound || filters.damageFound) && (
          <Chip
            label={counted(t('moveOut.findings.title'), capped(counts?.damageFound))}
            selected={Boolean(filters.damageFound)}
            // Most damage is found on move-outs that are closed.
            onPress={() =>
              onChange({ damageFound: filters.damageFound ? undefined : 'true', state: undefined })
            }
          />
        )}
        {isStaff && (
          <Chip label={counted(t('inbox.mine'), capped(counts?.mine))} {...toggle('assignee', 'me')} />
        )}
        {isStaff && (
          <Chip
            label={counted(t('inbox.unassigned'), capped(counts?.unassigned))}
            {...toggle('assignee', 'none')}
          />
        )}
      </ChipRow>
    </Stack>
  );
}

const makeStyles = ({ colors }) => ({
  wide: { padding: 12, borderBottomWidth: 1, borderColor: colors.divider },
  narrow: { paddingTop: 12, paddingBottom: 4 },
  search: { flex: 1 },
  afterSearch: { marginLeft: 4 },
});
