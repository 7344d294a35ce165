import { addDays } from '@tenant-housing/common/rules/dates';
import { Banner, Button, Stack } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

/** Says who is in the way, from the `details` of a `stay_overlap` refusal, and offers the ways round it. */
export function OverlapNotice({ refusal, start, end, onChangeDates, onEndEarlierStay }) {
  const { t, format, errorText } = useText();
  const { name, onlyChangeover, firstFreeDate } = refusal.details;
  const dayBefore = { date: format.day(addDays(refusal.details.end, -1)) };
  const lastFreeDate = addDays(refusal.details.start, -1);
  const canChangeOver = onlyChangeover && Boolean(name);
  const conflict = name ? t('crew.overlap.named', format.params(refusal.details)) : errorText(refusal);

  return (
    <Stack gap={8}>
      <Banner
        tone={canChangeOver ? 'amber' : 'red'}
        title={t('crew.overlap.title')}
        message={canChangeOver ? `${conflict} ${t('crew.overlap.changeover', dayBefore)}` : conflict}
      />
      {canChangeOver && (
        <Button
          variant="outline"
          label={t('crew.overlap.endEarlier', dayBefore)}
          onPress={onEndEarlierStay}
        />
      )}
      {start <= lastFreeDate && (
        <Button
          variant="outline"
          label={t('crew.overlap.endSooner', { date: format.day(lastFreeDate) })}
          onPress={() => onChangeDates({ end: lastFreeDate })}
        />
      )}
      {firstFreeDate <= end && (
        <Button
          variant="outline"
          label={t('crew.overlap.startLater', { date: format.day(firstFreeDate) })}
          onPress={() => onChangeDates({ start: firstFreeDate })}
        />
      )}
    </Stack>
  );
}
