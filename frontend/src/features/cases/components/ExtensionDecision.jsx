import { useNavigation } from '@react-navigation/native';
import { acceptInput } from '@tenant-housing/common/rules/inputs/home';
import { dotted } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import {
  Banner,
  Button,
  Card,
  DateField,
  DraftNotice,
  ErrorBanner,
  Icon,
  QueryState,
  Row,
  showToast,
  Skeleton,
  Stack,
  Text,
  TextField,
  useAskFirst,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useAnswerExtension, useExtension } from '../../../services/extensions';
import { useForm } from '../../../services/forms/useForm';
import { useToday } from '../../../services/server/useToday';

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
function Conflict({ conflict: { stayId, name, start, end }, hasFreePart }) {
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
      message={hasFreePart ? t('stays.extension.freePart') : t('home.extend.bookedHint')}
      action={stayId && open}
    />
  );
}

function Answers({ request, onDecided }) {
  const { t, format } = useText();
  const isOwn = useSession().user.role === 'resident';
  const form = useForm({ schema: acceptInput, initial: { comment: '' }, draftKey: `decline.${request.id}` });
  const { run } = useAnswerExtension(request.id);
  const [accept, question] = useAskFirst(run);
  const today = useToday();
  const { requestedEnd, conflict } = request;
  const hasPassed = requestedEnd < today;
  const freeUntil = conflict?.lastFreeDate >= today ? conflict.lastFreeDate : undefined;
  const [chosen, setChosen] = useState(null);

  async function give(answer) {
    setChosen(answer);
    const send = ({ comment, end }) =>
      answer === 'accept'
        ? accept({ answer, comment, end: hasPassed ? end : freeUntil })
        : run({ answer, comment });
    if (!(await form.submit(send)) || isOwn) return;
    showToast(t(`inbox.answered.${answer}`));
    onDecided();
  }
  const button = (answer, variant, label) => (
    <Button
      grow
      variant={variant}
      label={label}
      disabled={answer === 'accept' && Boolean(conflict) && !freeUntil && !hasPassed}
      busy={form.isSubmitting && chosen === answer}
      onPress={() => give(answer)}
    />
  );

  return (
    <Card>
      <Row wrap gap={16}>
        <LastDay label={t('home.extend.currentEnd')} date={request.end} />
        <Icon name="arrow-right" />
        <LastDay label={t('home.extend.newEnd')} date={requestedEnd} tone={hasPassed ? 'amber' : 'green'} />
      </Row>
      {conflict && <Conflict conflict={conflict} hasFreePart={Boolean(freeUntil)} />}
      <DraftNotice form={form} />
      {!isOwn && hasPassed && (
        <>
          <Banner tone="amber" message={t('stays.extension.passed')} />
          <DateField label={t('home.extend.newEnd')} min={today} {...form.field('end')} />
        </>
      )}
      {!isOwn && <TextField label={t('stays.extension.comment')} optional {...form.field('comment')} />}
      <ErrorBanner error={form.error} />
      <Row wrap>
        {isOwn && button('withdraw', 'outline', t('home.extend.withdraw'))}
        {!isOwn && button('decline', 'outline', t('home.extend.decline'))}
        {!isOwn &&
          button(
            'accept',
            'primary',
            freeUntil
              ? t('stays.extension.acceptUntil', { date: format.day(freeUntil) })
              : t('home.extend.accept'),
          )}
      </Row>
      {question}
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
