import { View } from 'react-native';
import { Banner, Button, ChipRow, Dense, MenuChip, Row, Stack } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { SelectChip } from '../../stays';
import { NO_FILTERS } from '../filters';
import { NightsChip } from '../nights/NightsChip';
import { firstDayShown } from '../timeline/scale';
import { TimeControls } from '../timeline/TimeControls';
import { ArrivalsChip } from './ArrivalsChip';
import { ScopeChips, Search } from './Controls';
import { FreeCount, FreePeriod } from './FreePeriod';
import { StateChips, StatePills, StateTiles } from './StateFilters';

const VIEW_ICONS = {
  timeline: 'chart-gantt',
  rooms: 'format-list-bulleted',
  properties: 'office-building-outline',
};

export function PhoneControls({ portfolio, selection, onChange, isOneProperty }) {
  const { t } = useText();
  const { filters, scope, period, summary } = portfolio;
  const states = { counts: summary.data, show: filters.show, onChange };
  return (
    <>
      {isOneProperty ? (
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
        <FreePeriod {...{ period, onChange }} />
        <ArrivalsChip scope={scope} />
        <NightsChip scope={scope} />
        <ScopeChips {...{ filters, onChange, isOneProperty }} />
        <SelectChip selection={selection} />
      </ChipRow>
      <FreeCount {...{ period, summary }} />
    </>
  );
}

function ViewChip({ view, isOneProperty, onChange }) {
  const { t } = useText();
  return (
    <MenuChip
      label={t('portfolio.view')}
      options={Object.entries(VIEW_ICONS)
        .filter(([value]) => !(isOneProperty && value === 'properties'))
        .map(([value, icon]) => ({ value, icon, label: t(`portfolio.lists.${value}`) }))}
      value={view}
      onChange={(chosen) =>
        onChange({ view: chosen, ...(chosen === 'properties' && { ...NO_FILTERS, propertyId: undefined }) })
      }
    />
  );
}

/** Beside the panel for a crew, only what helps to place it stays, so that the rows do not wrap. */
export function WideControls({
  portfolio,
  selection,
  onChange,
  isOneProperty,
  crewButton,
  isPlacingCrew,
  children,
}) {
  const { t } = useText();
  const { filters, scope, period, summary, view, firstDay, zoom, today } = portfolio;
  return (
    <Stack gap={8} style={styles.controls}>
      <Dense height={36}>
        <Row wrap>
          <Search label={t('portfolio.search')} {...{ filters, onChange }} style={styles.search} />
          <ScopeChips {...{ filters, onChange, isOneProperty }} />
          <FreePeriod {...{ period, onChange }} />
          {!isPlacingCrew && <SelectChip selection={selection} />}
          <Button label={t('crew.crew.title')} {...crewButton} />
        </Row>
      </Dense>
      <Dense>
        <Row wrap>
          {period && !filters.show ? (
            <FreeCount {...{ period, summary }} />
          ) : (
            <StatePills
              counts={summary.data}
              show={filters.show}
              onlyVacant={isPlacingCrew}
              onChange={onChange}
            />
          )}
          {!isPlacingCrew && <ArrivalsChip scope={scope} />}
          <View style={styles.spacer} />
          <ViewChip {...{ view, isOneProperty, onChange }} />
          {view === 'timeline' && (
            <TimeControls
              {...{ firstDay, zoom, onChange }}
              todaysWeek={period || isPlacingCrew ? firstDayShown({ today, zoom }) : undefined}
            />
          )}
        </Row>
        {children}
      </Dense>
      {portfolio.isUnbooked && !isPlacingCrew && <Banner message={t('portfolio.empty.unbooked')} />}
    </Stack>
  );
}

const styles = {
  controls: { paddingTop: 10, paddingHorizontal: 20 },
  search: { flexGrow: 1, flexBasis: 220 },
  spacer: { flex: 1, marginLeft: -8 },
};
