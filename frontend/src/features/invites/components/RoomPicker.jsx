import { addDays } from '@tenant-housing/common/rules/dates';
import { overlaps } from '@tenant-housing/common/rules/stays';
import { keepPreviousData } from '@tanstack/react-query';
import { dotted, nameOfRoom } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import {
  Checkbox,
  ChoiceGroup,
  Field,
  LoadMore,
  QueryState,
  SearchBar,
  SkeletonList,
  Text,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { usePortfolioRoom, usePortfolioRooms } from '../../../services/portfolio';
import { usablePeriod } from '../periods';

const ROOMS_AT_A_TIME = 8;

function useOption(period, personId) {
  const { t, format } = useText();
  return (room) => {
    const inTheWay = room.stays.findLast(
      (stay) => stay.status !== 'closed' && stay.userId !== personId && overlaps(stay, period),
    );
    return {
      value: room.id,
      label: nameOfRoom(room),
      detail: dotted([
        room.city,
        inTheWay && t('crew.picker.takenUntil', { date: format.date(inTheWay.end) }),
      ]),
    };
  };
}

function FreeRooms({ period, companyId, personId, chosen, ...field }) {
  const { t, format } = useText();
  const toOption = useOption(period, personId);
  const [search, setSearch] = useState('');
  const [withChangeovers, setWithChangeovers] = useState(false);
  const canChangeOver = period.start < period.end;
  const freeFrom = withChangeovers && canChangeOver ? addDays(period.start, 1) : period.start;
  const query = usePortfolioRooms(
    { freeFrom, freeTo: period.end, companyId, q: search || undefined, limit: ROOMS_AT_A_TIME },
    { meta: { persist: false }, placeholderData: keepPreviousData },
  );
  // The chosen room stays in sight when other dates or a search no longer find it.
  const isListed = !chosen || query.items.some(({ id }) => id === chosen.id);
  const rooms = isListed ? query.items : [chosen, ...query.items];
  const none = search
    ? t('crew.picker.noMatch')
    : t('crew.picker.none', { period: format.period(period.start, period.end) });

  return (
    <>
      {(query.hasNextPage || search !== '') && (
        <SearchBar label={t('crew.picker.search')} value={search} onChange={setSearch} />
      )}
      <QueryState query={query} skeleton={<SkeletonList rows={2} />}>
        {() =>
          rooms.length > 0 ? (
            <ChoiceGroup
              list
              {...field}
              options={rooms.map(toOption)}
              hint={query.items.length === 0 && none}
            />
          ) : (
            <Field label={field.label} error={field.error}>
              <Text color="secondary">{none}</Text>
            </Field>
          )
        }
      </QueryState>
      <LoadMore query={query} />
      {canChangeOver && (
        <Checkbox
          label={t('crew.picker.withChangeovers')}
          value={withChangeovers}
          onChange={setWithChangeovers}
        />
      )}
    </>
  );
}

/** Dates first, then only the rooms that are free on them. The stays of `personId` are in nobody's way. */
export function RoomPicker({ start, end, companyId, ...field }) {
  const { t } = useText();
  const period = usablePeriod({ start, end });
  const chosen = usePortfolioRoom(field.value).data;
  const label = t('crew.fields.room');
  if (period) return <FreeRooms {...{ period, companyId, chosen, label }} {...field} />;
  return (
    <Field label={label} hint={t('crew.picker.datesFirst')}>
      {chosen && <Text variant="rowTitle">{nameOfRoom(chosen)}</Text>}
    </Field>
  );
}
