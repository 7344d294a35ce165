import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, Chip, ChipRow, Row, Screen, Stack, useIsWide } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { CrewPanel } from '../../invites';
import { SelectChip, useSelectionBar, useStaySelection } from '../../stays';
import { ArrivalsChip } from '../components/ArrivalsChip';
import { CardList } from '../components/CardList';
import { CompanyChip, ExportButton, noMatches, Search } from '../components/Controls';
import { FreePeriod } from '../components/FreePeriod';
import { StateChips, StateTiles } from '../components/StateFilters';
import { NO_FILTERS } from '../filters';
import { RoomTimeline } from '../timeline/RoomTimeline';
import { firstDayShown } from '../timeline/scale';
import { WeekButtons } from '../timeline/WeekButtons';
import { usePortfolio } from '../usePortfolio';

const PANEL_WIDTH = 342;
const PANEL_FITS_FROM = 1240;

function PhoneControls({ portfolio, selection, onChange }) {
  const { t } = useText();
  const { filters, scope, period, summary } = portfolio;
  const states = { counts: summary.data, show: filters.show, onChange };
  return (
    <>
      {scope.propertyId ? (
        <ChipRow>
          <StateChips {...states} />
        </ChipRow>
      ) : (
        <>
          <StateTiles {...states} />
          <Search label={t('portfolio.search')} {...{ filters, onChange }} />
        </>
      )}
      <ChipRow>
        {!scope.propertyId && <CompanyChip {...{ filters, onChange }} />}
        <FreePeriod {...{ period, onChange }} />
        <ArrivalsChip scope={scope} />
        <SelectChip selection={selection} />
      </ChipRow>
    </>
  );
}

function WideControls({ portfolio, selection, onChange, crewButton, isPlacingCrew, children }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const { filters, scope, period, summary, view, firstDay, today } = portfolio;
  const viewChip = (name, icon, alsoChanges) => (
    <Chip
      icon={icon}
      label={t(`portfolio.lists.${name}`)}
      selected={view === name}
      onPress={() => onChange({ view: name, ...alsoChanges })}
    />
  );
  return (
    <Stack style={styles.controls}>
      <StateTiles counts={summary.data} show={filters.show} onChange={onChange} />
      <Row wrap>
        <Search label={t('portfolio.search')} {...{ filters, onChange }} style={styles.search} />
        <FreePeriod {...{ period, onChange }} />
        {view === 'timeline' && (
          <WeekButtons
            {...{ firstDay, onChange }}
            todaysWeek={period || isPlacingCrew ? firstDayShown({ today }) : undefined}
          />
        )}
        <Button icon="account-group" label={t('crew.crew.title')} {...crewButton} />
      </Row>
      <ChipRow>
        {viewChip('timeline', 'chart-gantt')}
        {viewChip('rooms', 'format-list-bulleted')}
        {!scope.propertyId && viewChip('properties', 'office-building-outline', NO_FILTERS)}
        <View style={styles.fill} />
        {!scope.propertyId && <CompanyChip {...{ filters, onChange }} />}
        <ArrivalsChip scope={scope} />
        <SelectChip selection={selection} />
      </ChipRow>
      {children}
    </Stack>
  );
}

export function PortfolioScreen({ route, navigation }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const { user } = useSession();
  const isWide = useIsWide();
  const panelFits = useWindowDimensions().width >= PANEL_FITS_FROM;
  const selection = useStaySelection();
  const [wantsPanel, setWantsPanel] = useState(false);
  const [proposals, setProposals] = useState([]);
  const panelOpener = useRef(null);
  const isPlacingCrew = wantsPanel && panelFits;
  const portfolio = usePortfolio(route, { isSelecting: selection.isOn, isPlacingCrew, proposals });
  const { view, scope, summary, rooms, today, period, firstDay } = portfolio;

  const selectionBar = useSelectionBar(selection, portfolio.selectable);
  const onChange = (changed) => navigation.setParams(changed);
  const crewButton = {
    ref: panelOpener,
    variant: isPlacingCrew ? 'tonal' : 'primary',
    'aria-expanded': isPlacingCrew,
    onPress: () => (panelFits ? setWantsPanel(!wantsPanel) : navigation.navigate('InviteCrew')),
  };
  function closePanel() {
    setWantsPanel(false);
    panelOpener.current?.focus();
  }
  const controls = { portfolio, selection, onChange };
  const property = scope.propertyId && summary.data?.properties.find(({ id }) => id === scope.propertyId);
  const noRooms = {
    icon: 'office-building-outline',
    title: t('portfolio.empty.noRooms'),
    message: user.role === 'staff' ? t('portfolio.empty.addRooms') : t('portfolio.empty.askOperator'),
    action: user.role === 'staff' && {
      label: t('admin.menu.AdminProperties'),
      onPress: () => navigation.navigate('AdminProperties'),
    },
  };
  const list = {
    rooms,
    today,
    period,
    selection,
    empty: portfolio.isFiltered ? noMatches(t, onChange) : noRooms,
  };

  return (
    <Screen
      scroll={false}
      fullWidth
      title={property?.name ?? t('portfolio.title')}
      subtitle={property ? property.address || property.city : !isWide && user.companyName}
      right={<ExportButton list="rooms" params={portfolio.roomParams} />}
      footer={selectionBar.footer}
    >
      <Row gap={0} align="stretch" grow>
        <View style={styles.fill}>
          {isWide && (
            <WideControls {...controls} {...{ crewButton, isPlacingCrew }}>
              {selectionBar.top}
            </WideControls>
          )}
          {view === 'timeline' ? (
            <View style={styles.timeline}>
              <RoomTimeline {...list} {...{ firstDay, proposals }} summary={summary.data} />
            </View>
          ) : (
            <CardList
              {...list}
              summary={summary}
              showsRooms={view === 'rooms'}
              showsProperty={!scope.propertyId}
              companyId={scope.companyId}
              header={!isWide && <PhoneControls {...controls} />}
            />
          )}
        </View>
        {isPlacingCrew && (
          <View style={styles.panel}>
            <CrewPanel
              period={period}
              companyId={scope.companyId}
              onProposals={setProposals}
              onClose={closePanel}
            />
          </View>
        )}
      </Row>
    </Screen>
  );
}

const makeStyles = ({ colors }) => ({
  fill: { flex: 1 },
  controls: { paddingTop: 16, paddingHorizontal: 20 },
  search: { flexGrow: 1, flexBasis: 160 },
  timeline: { flex: 1, paddingTop: 12, paddingHorizontal: 20, paddingBottom: 16 },
  panel: { width: PANEL_WIDTH, borderLeftWidth: 1, borderColor: colors.divider },
});
