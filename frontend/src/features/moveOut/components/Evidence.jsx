import { tallyOf } from '@tenant-housing/common/rules/evidence';
import { dotted } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import { Banner, Card, Icon, ListCard, ListRow, Row, SectionHeader, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useIsRoomy } from '../useIsRoomy';
import { ItemEvidence, WarningPill } from './ItemEvidence';
import { ItemViewer } from './ItemViewer';
import { Thumbnails } from './Thumbnails';

const PREVIEWED = 3;

// A finding already shows the item's move-in notes.
const hasRemarks = ({ answers, others, moveInNotes, isFlagged, isDamageFound }) =>
  Boolean(isFlagged || answers[0]?.comment || answers[1] || others[0] || (moveInNotes[0] && !isDamageFound));
const hasPhotos = (row) => row.photoKeys.length > 0;

/** An item of which there is nothing to show. It opens its reference photo. */
function ItemLine({ row, flag }) {
  const { item } = row;
  const [isViewing, setViewing] = useState(false);
  return (
    <Row role="group" aria-label={item.label} gap={0} style={{ paddingRight: 8 }}>
      <ListRow
        title={item.label}
        trailing={<WarningPill row={row} />}
        chevron={false}
        onPress={item.referencePhotoKey ? () => setViewing(true) : undefined}
        style={{ flex: 1 }}
      />
      <Row>{flag}</Row>
      {isViewing && <ItemViewer item={item} photos={[]} onClose={() => setViewing(false)} />}
    </Row>
  );
}

function Fold({ rows, title, subtitle, icon, tone, isAllThereIs = false, propsOf }) {
  const isRoomy = useIsRoomy();
  const [isOpen, setOpen] = useState(isRoomy && isAllThereIs);
  if (rows.length === 0) return null;
  const [pictured, bare] = [rows.filter(hasPhotos), rows.filter((row) => !hasPhotos(row))];
  const previewed = isRoomy && !isOpen ? pictured.slice(0, PREVIEWED) : [];
  return (
    <>
      <Card flush>
        <ListRow
          leading={<Icon name={icon} tone={tone} />}
          title={title}
          subtitle={subtitle}
          trailing={
            <Row gap={16}>
              {previewed.map(({ item, photoKeys }) => (
                <Thumbnails key={item.id} reference={item.referencePhotoKey} photo={photoKeys[0]} />
              ))}
              <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
            </Row>
          }
          chevron={false}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
      </Card>
      {isOpen && pictured.map((row) => <ItemEvidence key={row.item.id} {...propsOf(row)} />)}
      {isOpen && bare.length > 0 && (
        <ListCard>
          {bare.map((row) => (
            <ItemLine key={row.item.id} {...propsOf(row)} />
          ))}
        </ListCard>
      )}
    </>
  );
}

/** The items, with those that need no look folded away. `controlsFor(row)` gives an item's `flag` and `action`. */
export function Evidence({ rows, photoDates, flags = [], controlsFor }) {
  const { t } = useText();
  if (rows.length === 0) return <Banner message={t('moveOut.checklist.empty')} />;

  const plain = rows.filter((row) => !row.isException && !hasRemarks(row));
  const fine = plain.filter((row) => row.condition);
  const unanswered = plain.filter((row) => !row.condition);
  const flaggedFine = fine.filter((row) => flags.includes(row.item.id)).map((row) => row.item.label);
  const { photoCount, skippedPhotoCount } = tallyOf(fine);
  const propsOf = (row) => ({ row, photoDates, ...controlsFor?.(row) });

  const section = (title, some) =>
    some.length > 0 && (
      <>
        <SectionHeader
          title={title}
          detail={t('moveOut.countOf', { number: some.length, total: rows.length })}
        />
        {some.map((row) => (
          <ItemEvidence key={row.item.id} size="full" {...propsOf(row)} />
        ))}
      </>
    );

  return (
    <>
      {section(
        t('moveOut.summary.exceptions'),
        rows.filter((row) => row.isException),
      )}
      {section(
        t('moveOut.review.withRemarks'),
        rows.filter((row) => !row.isException && hasRemarks(row)),
      )}
      <Fold
        rows={fine}
        isAllThereIs={fine.length === rows.length}
        icon="check-circle"
        tone={photoCount > 0 ? 'green' : 'neutral'}
        title={t('moveOut.review.markedOk', { count: fine.length })}
        subtitle={dotted([
          photoCount > 0
            ? t('moveOut.checklist.photos', { count: photoCount })
            : t('moveOut.review.noPhotos'),
          skippedPhotoCount > 0 && t('moveOut.review.photosSkipped', { count: skippedPhotoCount }),
        ])}
        propsOf={propsOf}
      />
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
        propsOf={propsOf}
      />
    </>
  );
}
