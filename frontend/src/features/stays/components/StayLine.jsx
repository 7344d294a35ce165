import { dotted, placeName } from '@tenant-housing/common/text/names';
import { Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { occupantName } from '../looks';

/** Whose stay a dialog is about, since it may have been opened from a list or the timeline. */
export function StayLine({ stay }) {
  const { t, format } = useText();
  return (
    <Stack gap={0}>
      <Text variant="rowTitle">{occupantName(t, stay)}</Text>
      <Text variant="secondary">{dotted([placeName(stay), format.period(stay.start, stay.end)])}</Text>
    </Stack>
  );
}
