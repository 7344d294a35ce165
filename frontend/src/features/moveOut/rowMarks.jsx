// What a row in a list says about a move-out, from the counts on its case.
import { isClean } from '@tenant-housing/common/rules/evidence';
import { dotted } from '@tenant-housing/common/text/names';
import { Text } from '../../components';
import { useText } from '../../contexts/LanguageContext';
import { CONDITION_LOOKS, DAMAGE_FOUND, STANCE_LOOKS } from './looks';
import { useDepartureText } from './useDepartureText';

/** The pills of what is to be decided. "All OK" is green only when the photos bear it out. */
export function answerPills(record, t) {
  const { itemCount, exceptionCount, damagedCount, missingCount, photoCount, skippedPhotoCount } = record;
  const otherCount = exceptionCount - damagedCount - missingCount;
  const isBorneOut = photoCount > 0 && !skippedPhotoCount;
  return [
    damagedCount > 0 && {
      ...CONDITION_LOOKS.damaged,
      label: t('moveOut.row.damaged', { number: damagedCount }),
    },
    missingCount > 0 && {
      ...CONDITION_LOOKS.missing,
      label: t('moveOut.row.missing', { number: missingCount }),
    },
    otherCount > 0 && { ...STANCE_LOOKS.disagrees, label: t('moveOut.row.disputed', { number: otherCount }) },
    itemCount === 0 && { icon: 'alert-circle', tone: 'amber', label: t('checklists.needs.checklist') },
    itemCount > 0 &&
      isClean(record) && {
        icon: 'check-circle',
        tone: isBorneOut ? 'green' : 'neutral',
        label: t('inbox.allOk', { number: itemCount }),
      },
  ].filter(Boolean);
}

export const findingPills = ({ findingCount, disputedFindingCount }, t) =>
  [
    findingCount > 0 && { ...DAMAGE_FOUND, label: t('moveOut.findings.title') },
    disputedFindingCount > 0 && { ...STANCE_LOOKS.disagrees, label: t('moveOut.review.disputed') },
  ].filter(Boolean);

/** Such as "left 5 Jan · 4 photos · inspected". */
export function RowFacts({ record: { leavesAt, photoCount, skippedPhotoCount, inspectedAt } }) {
  const { t } = useText();
  const departureText = useDepartureText();
  const facts = dotted([
    departureText(leavesAt),
    photoCount > 0 ? t('moveOut.checklist.photos', { count: photoCount }) : t('moveOut.review.noPhotos'),
    photoCount > 0 &&
      skippedPhotoCount > 0 &&
      t('moveOut.review.photosSkipped', { count: skippedPhotoCount }),
    inspectedAt ? t('moveOut.row.inspected') : t('moveOut.review.notInspected'),
  ]);
  return <Text variant="secondary">{facts}</Text>;
}
