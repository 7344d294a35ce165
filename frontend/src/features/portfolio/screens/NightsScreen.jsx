import { allNights, NIGHTS_TABLES } from '@tenant-housing/common/rules/nights';
import { dotted } from '@tenant-housing/common/text/names';
import {
  Banner,
  Chip,
  Dense,
  hasContent,
  ListCard,
  ListRow,
  PagedList,
  Row,
  Screen,
  Stack,
  useIsWide,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useNights } from '../../../services/portfolio';
import { useFilterChange } from '../filters';
import { NightsChart } from '../nights/NightsChart';
import { DownloadButton, NightsControls } from '../nights/NightsControls';
import { Headings, NightsRow } from '../nights/NightsRow';
import { paramsOfRow, useNightsParams } from '../nights/params';
import { Totals } from '../nights/Totals';
import { figureTexts } from '../nights/wording';

function Overview({ report: { totals, nights, exactFrom, withoutContract }, scope, isOutdated, onChange }) {
  const text = useText();
  const { t, format } = text;
  return (
    <Stack aria-busy={isOutdated} style={isOutdated && { opacity: 0.5 }}>
      {allNights(totals) > 0 && (
        <>
          {nights[0].date < exactFrom && (
            <Banner
              tone="blue"
              icon="information-outline"
              message={t('nights.exactFrom', { date: format.date(exactFrom) })}
            />
          )}
          <Totals totals={totals} hasContract={scope.companyId !== 'none'} />
          <NightsChart nights={nights} />
        </>
      )}
      {withoutContract && allNights(withoutContract) > 0 && (
        <ListCard>
          <ListRow
            title={t('nights.withoutContract')}
            subtitle={dotted([
              t('nights.countedApart'),
              ...figureTexts(text, withoutContract, ['booked', 'blocked', 'empty']),
            ])}
            onPress={() => onChange({ companyId: 'none' })}
          />
        </ListCard>
      )}
    </Stack>
  );
}

export function NightsScreen({ route, navigation }) {
  const { t } = useText();
  const isWide = useIsWide();
  const { period, scope, by } = useNightsParams(route);
  const query = useNights({ ...period, ...scope, by });
  // While other dates or another table load, this is still the report before.
  const report = hasContent(query) ? query.data.pages[0] : undefined;
  const hasNights = Boolean(report) && allNights(report.totals) > 0;
  const onChange = useFilterChange();

  const parts = {
    tables: () => (
      <Row wrap style={{ paddingHorizontal: isWide ? 16 : 12, paddingVertical: 8, rowGap: 0 }}>
        {NIGHTS_TABLES.map((table) => (
          <Chip
            key={table}
            label={t(`nights.by.${table}`)}
            selected={table === by}
            onPress={() => onChange({ by: table })}
          />
        ))}
      </Row>
    ),
    headings: () => <Headings by={report.by} />,
    total: () => (
      <NightsRow
        by={report.by}
        name={t('nights.total')}
        figures={{ ...report.totals, people: report.people }}
      />
    ),
    row: (row) => (
      <NightsRow
        by={report.by}
        name={row.name ?? t('nights.noProject')}
        figures={row}
        onPress={() =>
          navigation.navigate('NightsStays', { ...period, ...scope, ...paramsOfRow(report.by, row) })
        }
      />
    ),
  };
  const total = query.hasNextPage ? [] : [{ part: 'total' }];

  return (
    <Screen
      scroll={false}
      fullWidth
      title={t('navigation.tabs.Nights')}
      footer={!isWide && hasNights && <DownloadButton {...{ period, scope }} />}
    >
      <PagedList
        joined
        fullWidth
        query={query}
        items={hasNights ? [{ part: 'tables' }, { part: 'headings' }, ...query.items, ...total] : []}
        keyExtractor={({ part, id }) => part ?? `row ${id}`}
        renderItem={({ item }) => <Dense height={38}>{parts[item.part ?? 'row'](item)}</Dense>}
        header={
          <>
            <NightsControls {...{ period, scope, hasNights, onChange }} />
            {report && <Overview {...{ report, scope, onChange }} isOutdated={query.isPlaceholderData} />}
          </>
        }
        empty={{
          icon: 'chart-box-outline',
          title: t('nights.none.title'),
          message: t('nights.none.message'),
        }}
      />
    </Screen>
  );
}
