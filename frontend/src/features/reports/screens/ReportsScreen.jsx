import { REPORT_TYPES } from '@tenant-housing/common/rules/cases';
import { Button, PagedList, Row, Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useOwnReports } from '../../../services/cases';
import { lastingKey, useWaiting } from '../../../services/outbox/useOutbox';
import { CaseRow } from '../../cases';

const rowOfEntry = (entry) => ({
  id: entry.clientId,
  type: entry.kind,
  serviceType: entry.payload.type,
  text: entry.payload.text ?? entry.payload.note,
  photoKeys: entry.payload.photoKeys ?? [],
  roomLabel: entry.label,
  activityAt: entry.createdAt,
  entry,
});

export function ReportsScreen({ navigation }) {
  const { t } = useText();
  const query = useOwnReports();
  const waiting = useWaiting(REPORT_TYPES, query, query.items);

  const header = (
    <Row wrap>
      <Button
        grow
        variant="tonal"
        icon="camera-outline"
        label={t('reports.defect.title')}
        onPress={() => navigation.navigate('ReportDefect')}
      />
      <Button
        grow
        variant="tonal"
        icon="broom"
        label={t('reports.request.title')}
        onPress={() => navigation.navigate('RequestService')}
      />
    </Row>
  );

  // Every row is the reader's own, so none needs their name.
  const renderRow = ({ item: { entry, reporterName, ...item } }) => (
    <CaseRow
      item={item}
      entry={entry}
      onPress={() => (entry ? navigation.navigate('Outbox') : navigation.navigate('Case', { id: item.id }))}
    />
  );

  return (
    <Screen title={t('reports.title')} scroll={false}>
      <PagedList
        joined
        query={query}
        keyExtractor={lastingKey}
        items={[...waiting.map(rowOfEntry).reverse(), ...query.items]}
        header={header}
        renderItem={renderRow}
        empty={{
          icon: 'clipboard-text-outline',
          title: t('reports.emptyTitle'),
          message: t('reports.emptyMessage'),
        }}
      />
    </Screen>
  );
}
