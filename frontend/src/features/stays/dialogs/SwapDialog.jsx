import { addDays } from '@tenant-housing/common/rules/dates';
import { asDate, date as dateField, id } from '@tenant-housing/common/rules/inputs/fields';
import { usualSwapDay } from '@tenant-housing/common/rules/stays';
import { dotted, nameOfRoom, placeName } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import { z } from 'zod';
import {
  Banner,
  ChoiceGroup,
  DateField,
  FormDialog,
  LoadMore,
  QueryState,
  SearchBar,
  SkeletonList,
  useAskFirst,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useForm } from '../../../services/forms/useForm';
import { STEADY, usePortfolioRooms } from '../../../services/portfolio';
import { useStay, useSwapRooms } from '../../../services/stays';
import { StayLine } from '../components/StayLine';

const swapFormInput = z.object({ otherStayId: id, date: dateField });

/** The company's other residents on `date`. */
function PartnerPicker({ stay, date, ...field }) {
  const { t, format } = useText();
  const [search, setSearch] = useState('');
  const query = usePortfolioRooms(
    { companyId: stay.companyId ?? 'none', q: search || undefined, limit: 12 },
    { ...STEADY, meta: { persist: false } },
  );
  const canSwap = ({ userId, status, start, end }) =>
    userId && userId !== stay.userId && status !== 'closed' && start <= date && date <= end;
  const options = query.items.flatMap((room) =>
    room.stays.filter(canSwap).map((other) => ({
      value: other.id,
      label: other.userName,
      detail: dotted([nameOfRoom(room), room.city, format.period(other.start, other.end)]),
    })),
  );
  return (
    <>
      <SearchBar label={t('stays.swap.search')} value={search} onChange={setSearch} />
      <QueryState query={query} skeleton={<SkeletonList rows={2} />}>
        {() => (
          <ChoiceGroup
            list
            label={t('stays.swap.with')}
            options={options}
            hint={options.length === 0 && t('stays.swap.nobody')}
            {...field}
          />
        )}
      </QueryState>
      <LoadMore query={query} />
    </>
  );
}

function Outcome({ stays, date }) {
  const { t, format } = useText();
  const lines = stays.map((stay, index) =>
    t('stays.swap.gets', {
      name: stay.userName,
      room: placeName(stays[1 - index]),
      period: format.period(date, stay.end),
    }),
  );
  const codesEnd =
    stays.some(({ start }) => start < date) && t('stays.swap.hint', { date: format.day(addDays(date, -1)) });
  return <Banner icon="swap-horizontal" message={[...lines, codesEnd].filter(Boolean).join('\n')} />;
}

export function SwapDialog({ title, stay: present, today, initial, onReplaced, onClose }) {
  const { t } = useText();
  // The swap itself shortens the stay, and the dialog must not describe that while it closes.
  const [stay] = useState(present);
  const [swap, question] = useAskFirst(useSwapRooms().run);
  const givenPartner = useStay(initial?.otherStayId).data;
  const firstDay = usualSwapDay([stay, givenPartner].filter(Boolean), today);
  const form = useForm({ schema: swapFormInput, initial: { date: firstDay, ...initial } });
  const date = asDate(form.values.date);
  const partner = useStay(form.values.otherStayId).data;
  const fits = ({ start, end }) => start <= date && date <= end;

  async function send({ otherStayId, ...day }) {
    const { items } = await swap({ stayIds: [stay.id, otherStayId], ...day });
    onReplaced(items[0].id);
  }

  return (
    <FormDialog
      {...{ title, form, send, onClose }}
      submitLabel={t('stays.swap.submit')}
      done={t('stays.swap.done')}
      summary={
        partner &&
        !form.error &&
        fits(stay) &&
        fits(partner) && <Outcome stays={[stay, partner]} date={date} />
      }
    >
      <StayLine stay={stay} />
      {givenPartner && <StayLine stay={givenPartner} />}
      <DateField label={t('stays.swap.date')} min={stay.start} max={stay.end} {...form.field('date')} />
      {!initial?.otherStayId && <PartnerPicker stay={stay} date={date} {...form.field('otherStayId')} />}
      {question}
    </FormDialog>
  );
}
