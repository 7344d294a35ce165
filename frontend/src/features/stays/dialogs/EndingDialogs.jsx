import { addDays } from '@tenant-housing/common/rules/dates';
import { closeStayInput, departureInput } from '@tenant-housing/common/rules/inputs/stays';
import { BACKDATING_DAYS } from '@tenant-housing/common/rules/stays';
import { placeName } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import { z } from 'zod';
import { Banner, DateField, FormDialog, Text, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useCancelStay, useCloseStay, useRecordDeparture, useRecordNoShow } from '../../../services/stays';
import { useForm } from '../../../services/forms/useForm';
import { StayLine } from '../components/StayLine';
import { neighboursOf } from '../looks';

const NO_FIELDS = z.object({});

/** The later room changes, which go with the stay. */
function LaterMoves({ stay }) {
  const { t, format } = useText();
  const later = stay.booking.slice(stay.booking.findIndex(({ id }) => id === stay.id) + 1);
  return later.map((next) => (
    <Banner
      key={next.id}
      tone="amber"
      message={t('stays.dates.move.calledOff', { room: placeName(next), date: format.day(next.start) })}
    />
  ));
}

export function DepartureDialog({ title, stay, today, isStaff, onClose }) {
  const { t } = useText();
  const earliest = isStaff ? stay.start : [stay.start, addDays(today, -BACKDATING_DAYS)].sort()[1];
  const latest = stay.end < today ? stay.end : today;
  const [lastNight] = useState(latest === today && stay.start < today ? addDays(today, -1) : latest);
  const form = useForm({ schema: departureInput, initial: { lastNight } });
  return (
    <FormDialog
      {...{ title, form, onClose }}
      send={useRecordDeparture(stay.id).run}
      done={t('stays.left.done')}
    >
      <StayLine stay={stay} />
      <DateField
        label={t('stays.left.lastNight')}
        hint={t('stays.left.hint')}
        min={earliest < latest ? earliest : latest}
        max={latest}
        {...form.field('lastNight')}
      />
      <LaterMoves stay={stay} />
    </FormDialog>
  );
}

/** Cancelling a stay that follows another calls off that room change. */
export function CancelDialog({ title, stay: present, today, onReplaced, onClose }) {
  const { t, format } = useText();
  // Once cancelled it has no booking, and the dialog must not change its words while it closes.
  const [stay] = useState(present);
  const form = useForm({ schema: NO_FIELDS });
  const { run } = useCancelStay(stay.id);
  const { previous } = neighboursOf(stay);
  const isMove = previous && !previous.closedAt;
  const sentences = [
    isMove
      ? t('stays.cancel.keepsRoom', {
          name: stay.userName,
          room: placeName(previous),
          date: format.day(stay.booking.at(-1).end),
        })
      : t('stays.cancel.hint', { period: format.period(stay.start, stay.end) }),
    stay.userId &&
      stay.start <= today &&
      today <= stay.end &&
      t('stays.warnings.code_ends', { name: stay.userName, room: placeName(stay) }),
    stay.userId && t('stays.isTold', { name: stay.userName }),
  ];
  return (
    <FormDialog
      {...{ title, form, onClose }}
      danger
      submitLabel={title}
      send={() => run().then(() => isMove && onReplaced(previous.id))}
      done={isMove ? t('stays.cancel.calledOff') : t('stays.history.cancelled')}
    >
      <StayLine stay={stay} />
      <Text color="secondary">{sentences.filter(Boolean).join(' ')}</Text>
      <LaterMoves stay={stay} />
    </FormDialog>
  );
}

export function NoShowDialog({ title, stay, onReplaced, onClose }) {
  const { t } = useText();
  const form = useForm({ schema: NO_FIELDS });
  const { run } = useRecordNoShow(stay.id);
  return (
    <FormDialog
      {...{ title, form, onClose }}
      danger
      submitLabel={title}
      send={async () => onReplaced((await run()).id)}
      done={t('stays.history.no_show')}
    >
      <StayLine stay={stay} />
      <Text color="secondary">{`${t('stays.noShow.hint')} ${t('stays.isTold', { name: stay.userName })}`}</Text>
      <LaterMoves stay={stay} />
    </FormDialog>
  );
}

export function CloseDialog({ title, stay, today, onClose }) {
  const { t } = useText();
  const form = useForm({ schema: closeStayInput, initial: { reason: '' }, draftKey: `close:${stay.id}` });
  return (
    <FormDialog
      {...{ title, form, onClose }}
      danger
      submitLabel={title}
      send={useCloseStay(stay.id).run}
      done={t('stays.history.staff')}
    >
      {Boolean(stay.userId) && <Text color="secondary">{t('stays.close.hint')}</Text>}
      {neighboursOf(stay).next?.start > today && <LaterMoves stay={stay} />}
      <TextField multiline label={t('stays.reason')} {...form.field('reason')} />
    </FormDialog>
  );
}
