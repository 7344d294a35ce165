import { needsPhoto } from '@tenant-housing/common/rules/checklists';
import { ProgressBar, Row, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

/** How many of a room's items have their photo, and how many of those are still on this device. */
export function PhotoProgress({ items }) {
  const { t } = useText();
  const done = items.filter((item) => !needsPhoto(item)).length;
  const waiting = items.filter(({ entry }) => entry && entry.state !== 'sent').length;
  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="rowTitle">{t('checklists.photographed', { part: done, total: items.length })}</Text>
        {waiting > 0 && <Text variant="secondary">{t('checklists.waiting', { number: waiting })}</Text>}
      </Row>
      <ProgressBar value={done} max={items.length} />
    </>
  );
}
