import { useNavigation } from '@react-navigation/native';
import { DAY, daysBetween } from '@tenant-housing/common/rules/dates';
import { daysRemaining } from '@tenant-housing/common/rules/stays';
import { placeName } from '@tenant-housing/common/text/names';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/screen/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useText } from '../../../contexts/LanguageContext';
import { serverNow } from '../../../services/server/serverClock';

const EXTENSION_TONES = { new: 'blue', accepted: 'green', declined: 'amber' };
const ANSWER_SHOWN_FOR = 3 * DAY;

/** A request that waits, or an answer that is both recent and still true. */
function isNews({ extension, end }) {
  if (!EXTENSION_TONES[extension?.status]) return false;
  if (extension.status === 'new') return true;
  const isTrue =
    extension.status === 'accepted'
      ? (extension.grantedEnd ?? extension.requestedEnd) === end
      : extension.requestedEnd > end;
  return isTrue && serverNow() - Date.parse(extension.activityAt) < ANSWER_SHOWN_FOR;
}

export function ExtensionNews({ stay }) {
  const { t, format } = useText();
  const navigation = useNavigation();
  if (!isNews(stay)) return null;
  const { id, status, requestedEnd, grantedEnd } = stay.extension;
  const view = { label: t('home.extend.view'), onPress: () => navigation.navigate('Case', { id }) };
  return (
    <Banner
      tone={EXTENSION_TONES[status]}
      message={t(`home.extend.states.${status}`, { date: format.day(grantedEnd ?? requestedEnd) })}
      action={status === 'accepted' ? undefined : view}
    />
  );
}

export function AskToExtendButton({ stay, ...props }) {
  const { t } = useText();
  const navigation = useNavigation();
  if (stay.extension?.status === 'new') return null;
  return (
    <Button
      variant="text"
      label={t('home.extend.title')}
      onPress={() => navigation.navigate('AskToExtend', { stayId: stay.lastStayId })}
      {...props}
    />
  );
}

export function DaysCard({ stay }) {
  const { t, format } = useText();
  const { today } = stay;
  const count = daysRemaining(stay, today);
  // The text marks what is bold with stars, since its place in the sentence differs by language.
  const [before, bold, after] = (count === 0 ? t('home.days.last') : t('home.days.left', { count })).split(
    '*',
  );

  return (
    <Card style={{ gap: 6, paddingTop: 4, paddingBottom: 12 }}>
      <Row wrap justify="space-between" gap={0} style={{ columnGap: 12 }}>
        <Text color="secondary" style={{ paddingVertical: 10 }}>
          {before}
          <Text variant="header">{bold}</Text>
          {after}
        </Text>
        <AskToExtendButton stay={stay} style={{ marginHorizontal: -8 }} />
      </Row>
      <ProgressBar value={daysBetween(stay.start, today) + 1} max={daysBetween(stay.start, stay.end) + 1} />
      <Text variant="secondary">{format.period(stay.start, stay.end)}</Text>
      {stay.movesOn && (
        <Text weight="semibold">
          {t('home.days.then', {
            place: placeName(stay.next),
            period: format.period(stay.next.start, stay.next.end),
          })}
        </Text>
      )}
      <ExtensionNews stay={stay} />
    </Card>
  );
}
