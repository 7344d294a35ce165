import { addDays } from '@tenant-housing/common/rules/dates';
import { Banner, Button, Stack } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

/** Says who is in the way, from the `details` of a `stay_overlap` refusal, and offers the ways round it. */
export function OverlapNotice({ refusal, start, end, onChangeDates, onEndEarlierStay }) {
  const { t, format, errorText } = useText();
  const { name, onlyChangeover, firstFreeDate, lastFreeDate } = refusal.details;
  const dayBefore = { date: format.day(addDays(refusal.details.end, -1)) };
  const conflict = name ? t('crew.overlap.named', format.params(refusal.details)) : errorText(refusal);

  return (
    <Stack gap={8}>
      <Banner
        tone={onlyChangeover ? 'amber' : 'red'}
        title={t('crew.overlap.title')}
        message={onlyChangeover ? `${conflict} ${t('crew.overlap.changeover', dayBefore)}` : conflict}
      />
      {onlyChangeover && (
        <Button
          variant="outline"
          label={t('crew.overlap.endEarlier', dayBefore)}
          onPress={onEndEarlierStay}
        />
      )}
      {lastFreeDate >= start && (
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
