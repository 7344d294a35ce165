import { date } from '@tenant-housing/common/rules/inputs/fields';
import { isException, lacksPhoto } from '@tenant-housing/common/rules/moveOuts';
import { z } from 'zod';
import {
  Banner,
  Button,
  Card,
  ChoiceGroup,
  DateField,
  ErrorBanner,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
} from '../../../components';
import { useSession } from '../../../contexts/SessionContext';
import { serverNow } from '../../../services/server/serverClock';
import { useForm } from '../../../services/forms/useForm';
import { useToday } from '../../../services/server/useToday';
import { ItemRow } from '../components/ItemRow';
import { WithMoveOut } from '../components/WithMoveOut';
import { useAnswers } from '../useAnswers';
import { useMoveOutText } from '../useMoveOutText';

const leavingInput = (today, lastDay) =>
  z.discriminatedUnion('leaves', [
    z.object({ leaves: z.enum(['now', 'today']) }),
    z.object({
      leaves: z.literal('later'),
      leavesOn: date
        .refine((day) => day >= today, 'in_the_past')
        .refine((day) => day <= lastDay, 'outside_stay'),
    }),
  ]);

function LeavingQuestion({ form, stay, today }) {
  const { t } = useMoveOutText();
  const isResident = useSession().user.role === 'resident';
  const options = [
    { value: 'now', label: t('moveOut.summary.leavesNow') },
    { value: 'today', label: t('moveOut.summary.leavesToday') },
    stay.end > today && { value: 'later', label: t('moveOut.summary.leavesLater') },
  ];
  return (
    <Card dense>
      <ChoiceGroup
        list
        label={
          isResident
            ? t('moveOut.summary.whenLeaving')
            : t('moveOut.summary.whenLeavingName', { name: stay.userName })
        }
        options={options.filter(Boolean)}
        {...form.field('leaves')}
      />
      {form.values.leaves === 'later' && (
        <DateField
          label={t('moveOut.summary.lastDay')}
          min={today}
          max={stay.end}
          {...form.field('leavesOn')}
        />
      )}
    </Card>
  );
}

function Summary({ moveOut, navigation }) {
  const { t, place, quote } = useMoveOutText();
  const { stayId, stay, items, status, round } = moveOut;
  const { answerOf, submit, unanswered } = useAnswers(moveOut);
  const today = useToday();
  const hasEnded = stay.end < today;
  const form = useForm({
    schema: leavingInput(today, stay.end),
    // Until the resident says otherwise, the reviewer is warned that they are there to the last day.
    initial: { leaves: hasEnded ? 'now' : stay.end === today ? 'today' : 'later', leavesOn: stay.end },
    // From the last day on, a later day that was chosen earlier is no longer on offer.
    draftKey: stay.end > today ? `moveOutLeaving:${stayId}:${round}` : undefined,
  });
  const answered = items.filter((item) => !unanswered.includes(item));
  const othersDamage = (item) =>
    moveOut.othersAnswers.find((other) => other.itemId === item.id && isException(other));
  const exceptions = answered.filter((item) => isException(answerOf(item)) || othersDamage(item));
  const withoutPhoto = answered.filter(
    (item) => !exceptions.includes(item) && lacksPhoto(item, answerOf(item)),
  );
  const fineCount = items.length - unanswered.length - exceptions.length;

  async function send() {
    const leavesAt = ({ leaves, leavesOn }) =>
      ({ now: serverNow().toISOString(), today, later: leavesOn })[leaves];
    if (await form.submit((leaving) => submit(leavesAt(leaving), place(stay))))
      navigation.popTo('MoveOut', { stayId });
  }

  function detailOf(item) {
    const { dispute, comment, condition } = answerOf(item);
    const other = othersDamage(item);
    if (other && other.condition !== condition) return `${other.byName}: ${t(`status.${other.condition}`)}`;
    return dispute ? t('moveOut.review.disputed') : comment && quote(comment);
  }

  const section = (title, rows) =>
    rows.length > 0 && (
      <>
        <SectionHeader
          title={title}
          detail={t('moveOut.countOf', { number: rows.length, total: items.length })}
        />
        <ListCard>
          {rows.map((item) => (
            <ItemRow key={item.id} {...{ stayId, item }} answer={answerOf(item)} detail={detailOf(item)} />
          ))}
        </ListCard>
      </>
    );
  const footer = (
    <>
      <ErrorBanner error={form.error} />
      <Button
        size="large"
        icon="send-outline"
        label={status === 'returned' ? t('moveOut.summary.resubmit') : t('moveOut.summary.submit')}
        disabled={unanswered.length > 0}
        busy={form.isSubmitting}
        onPress={send}
      />
    </>
  );

  return (
    <Screen title={t('moveOut.summary.title')} subtitle={place(stay)} footer={footer}>
      {section(t('moveOut.checklist.notAnswered'), unanswered)}
      {section(t('moveOut.summary.exceptions'), exceptions)}
      {section(t('moveOut.item.photoWanted'), withoutPhoto)}
      {fineCount > 0 && (
        <Card flush>
          <ListRow icon="check" tone="green" title={t('moveOut.review.markedOk', { count: fineCount })} />
        </Card>
      )}
      {!hasEnded && <LeavingQuestion {...{ form, stay, today }} />}
      <Banner
        {...(!hasEnded && { tone: 'amber', icon: 'key-outline', title: t('moveOut.summary.endsDoorCode') })}
        message={t('moveOut.summary.final')}
      />
    </Screen>
  );
}

export function SummaryScreen(props) {
  return <WithMoveOut {...props} forEditing screen={Summary} />;
}
