import { useNavigation } from '@react-navigation/native';
import { declineInput } from '@tenant-housing/common/rules/inputs/home';
import { dotted } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  Icon,
  QueryState,
  Row,
  showToast,
  Skeleton,
  Stack,
  Text,
  TextField,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useAnswerExtension, useExtension } from '../../../services/extensions';
import { useForm } from '../../../services/forms/useForm';

function LastDay({ label, date, tone }) {
  const { format } = useText();
  return (
    <Stack gap={0}>
      <Text variant="caption">{label}</Text>
      <Text variant="section" tone={tone}>
        {format.date(date)}
      </Text>
    </Stack>
  );
}

/** The booking that must move before the request can be accepted. */
function Conflict({ conflict: { stayId, name, start, end } }) {
  const { t, format } = useText();
  const navigation = useNavigation();
  const open = {
    label: t('home.extend.openBooking'),
    onPress: () => navigation.navigate('Stay', { stayId }),
  };
  return (
    <Banner
      tone="amber"
      icon="calendar-alert"
      title={dotted([t('home.extend.booked', { period: format.period(start, end) }), name])}
      message={t('home.extend.bookedHint')}
      action={stayId && open}
    />
  );
}

function Answers({ request, onDecided }) {
  const { t } = useText();
  const isOwn = useSession().user.role === 'resident';
  const form = useForm({ schema: declineInput, initial: { comment: '' }, draftKey: `decline.${request.id}` });
  const { run } = useAnswerExtension(request.id);
  const [chosen, setChosen] = useState(null);

  async function give(answer) {
    setChosen(answer);
    if (!(await form.submit((reason) => run({ answer, ...reason }))) || isOwn) return;
    showToast(t(`inbox.answered.${answer}`));
    onDecided();
  }
  const button = (answer, variant, label) => (
    <Button
      grow
      variant={variant}
      label={label}
      disabled={answer === 'accept' && Boolean(request.conflict)}
      busy={form.isSubmitting && chosen === answer}
      onPress={() => give(answer)}
    />
  );

  return (
    <Card>
      <Row wrap gap={16}>
        <LastDay label={t('home.extend.currentEnd')} date={request.end} />
        <Icon name="arrow-right" />
        <LastDay label={t('home.extend.newEnd')} date={request.requestedEnd} tone="green" />
      </Row>
      {request.conflict && <Conflict conflict={request.conflict} />}
      {!isOwn && <TextField label={t('home.extend.reason')} optional {...form.field('comment')} />}
      <ErrorBanner error={form.error} />
      <Row wrap>
        {isOwn && button('withdraw', 'outline', t('home.extend.withdraw'))}
        {!isOwn && button('decline', 'outline', t('home.extend.decline'))}
        {!isOwn && button('accept', 'primary', t('home.extend.accept'))}
      </Row>
    </Card>
  );
}

/** What can be done with a request that waits: a contact or staff answer it, and its resident may take it back. */
export function ExtensionDecision({ caseId, onDecided }) {
  return (
    <QueryState query={useExtension(caseId)} skeleton={<Skeleton height={160} radius={16} />}>
      {(request) => request.status === 'new' && <Answers request={request} onDecided={onDecided} />}
    </QueryState>
  );
}
