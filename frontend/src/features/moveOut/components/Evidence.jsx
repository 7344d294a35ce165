import { useState } from 'react';
import { Banner, Card, Icon, ListRow, Row, SectionHeader, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { evidenceRows } from '../evidenceRows';
import { useIsRoomy } from '../useIsRoomy';
import { ItemEvidence } from './ItemEvidence';
import { Thumbnails } from './Thumbnails';

const PREVIEWED = 3;

function Fold({ rows, title, icon, tone, isAllThereIs = false, children }) {
  const isRoomy = useIsRoomy();
  const [isOpen, setOpen] = useState(isRoomy && isAllThereIs);
  if (rows.length === 0) return null;
  const preview = isRoomy && !isOpen && (
    <Row gap={16}>
      {rows.slice(0, PREVIEWED).map(({ item, answer }) => (
        <Thumbnails key={item.id} reference={item.referencePhotoKey} photo={answer?.photoKeys[0]} />
      ))}
    </Row>
  );
  return (
    <>
      <Card flush>
        <ListRow
          leading={<Icon name={icon} tone={tone} />}
          title={title}
          trailing={
            <Row gap={16}>
              {preview}
              <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
            </Row>
          }
          chevron={false}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
      </Card>
      {isOpen && rows.map(children)}
    </>
  );
}

/** The items, exceptions first and the rest folded away. `controlsFor(row)` gives a card's `flag` and `action`. */
export function Evidence({ moveOut, flags = [], controlsFor }) {
  const { t } = useText();
  const rows = evidenceRows(moveOut);
  if (rows.length === 0) return <Banner message={t('moveOut.checklist.empty')} />;

  const exceptions = rows.filter((row) => row.standsOut);
  const fine = rows.filter((row) => !row.standsOut && row.answer);
  const unanswered = rows.filter((row) => !row.standsOut && !row.answer);
  const flaggedFine = fine.filter((row) => flags.includes(row.item.id)).map((row) => row.item.label);
  const card = (row) => (
    <ItemEvidence key={row.item.id} row={row} photoDates={moveOut.photoDates} {...controlsFor?.(row)} />
  );

  return (
    <>
      {exceptions.length > 0 && (
        <SectionHeader
          title={t('moveOut.review.exceptions')}
          detail={t('moveOut.countOf', { number: exceptions.length, total: rows.length })}
        />
      )}
      {exceptions.map(card)}
      <Fold
        rows={fine}
        isAllThereIs={fine.length === rows.length}
        icon="check-circle"
        tone="green"
        title={t('moveOut.review.markedOk', { count: fine.length })}
      >
        {card}
      </Fold>
      {flaggedFine.length > 0 && (
        <Text variant="secondary" tone="red">
          {`${t('moveOut.review.flagged')}: ${flaggedFine.join(', ')}`}
        </Text>
      )}
      <Fold
        rows={unanswered}
        icon="circle-outline"
        tone="neutral"
        title={t('moveOut.review.unanswered', { count: unanswered.length })}
      >
        {card}
      </Fold>
    </>
  );
}
