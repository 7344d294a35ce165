import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row, Screen, useIsWide } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { CrewPanel } from '../../invites';
import { useSelectionBar, useStaySelection } from '../../stays';
import { CardList } from '../components/CardList';
import { ExportButton, noMatches } from '../components/Controls';
import { PhoneControls, WideControls } from '../components/PortfolioControls';
import { useFilterChange } from '../filters';
import { RoomTimeline } from '../timeline/RoomTimeline';
import { usePortfolio } from '../usePortfolio';

const PANEL_WIDTH = 342;
const PANEL_FITS_FROM = 1240;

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
  const { view, scope, summary, rooms, today, period } = portfolio;

  const selectionBar = useSelectionBar(selection, portfolio.selectable);
  const onChange = useFilterChange();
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
  const isOneProperty = route.name === 'PortfolioProperty';
  const controls = { portfolio, selection, onChange, isOneProperty };
  const property = isOneProperty && summary.data?.properties.find(({ id }) => id === scope.propertyId);
  const noRooms = {
    icon: 'office-building-outline',
    title: t('portfolio.empty.noRooms'),
    message: user.role === 'staff' ? t('portfolio.empty.addRooms') : t('portfolio.empty.askOperator'),
    action: user.role === 'staff' && {
      label: t('admin.menu.AdminProperties'),
      onPress: () => navigation.navigate('AdminProperties'),
    },
  };
  const empty = portfolio.isFiltered ? noMatches(t, onChange) : noRooms;

  return (
    <Screen
      scroll={false}
      fullWidth
      title={property?.name ?? t('portfolio.title')}
      subtitle={property ? property.address || property.city : !isWide && user.companyName}
      right={<ExportButton list="rooms" params={portfolio.exportParams} />}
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
              <RoomTimeline {...{ portfolio, proposals, selection, empty }} />
            </View>
          ) : (
            <CardList
              {...{ rooms, summary, today, period, selection, empty }}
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
  timeline: { flex: 1, paddingVertical: 8, paddingHorizontal: 20 },
  panel: { width: PANEL_WIDTH, borderLeftWidth: 1, borderColor: colors.divider },
});
