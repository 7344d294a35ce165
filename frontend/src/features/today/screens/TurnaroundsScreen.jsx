import { LIMITS } from '@tenant-housing/common/rules/limits';
import { useState } from 'react';
import { Button, Chip, ChipRow, MenuChip, Row, Screen, useIsWide } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import {
  useAssignRooms,
  useRoomWorkAhead,
  useTurnaroundCounts,
  useTurnarounds,
} from '../../../services/turnarounds';
import { StaffDialog } from '../../cases';
import { SelectChip, useStaySelection } from '../../stays';
import { GroupedList } from '../components/GroupedList';
import { TurnaroundRow } from '../components/TurnaroundRow';

function AssignBar({ selection, rooms }) {
  const { t } = useText();
  const [isAssigning, setAssigning] = useState(false);
  const assign = useAssignRooms(selection.ids);
  const all = rooms.slice(0, LIMITS.page).map(({ id }) => id);
  const hasAll = all.every(selection.has);
  const run = (assigneeId) => assign.run(assigneeId).then(() => selection.set(null));
  return (
    <Row wrap justify="space-between">
      <Button
        variant="text"
        label={hasAll ? t('stays.select.none') : t('stays.select.all', { total: all.length })}
        onPress={() => selection.set(hasAll ? [] : all)}
      />
      <Button
        icon="account-hard-hat-outline"
        label={`${t('inbox.assign')} (${selection.ids.length})`}
        disabled={selection.ids.length === 0}
        onPress={() => setAssigning(true)}
      />
      {isAssigning && <StaffDialog assign={{ ...assign, run }} onClose={() => setAssigning(false)} />}
    </Row>
  );
}

export function TurnaroundsScreen({ route, navigation }) {
  const { t } = useText();
  const properties = useTurnaroundCounts();
  const { propertyId } = route.params ?? {};
  const mine = route.params?.mine ? true : undefined;
  const query = useTurnarounds({ propertyId, mine });
  const selection = useStaySelection();
  const bar = selection.isOn && <AssignBar selection={selection} rooms={query.items} />;
  useRoomWorkAhead(query.items);

  const filters = (
    <ChipRow>
      <MenuChip
        label={t('checklists.filters.property')}
        icon="office-building-outline"
        options={[
          { label: t('checklists.filters.allProperties') },
          ...properties.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={propertyId}
        onChange={(id) => navigation.setParams({ propertyId: id })}
      />
      <Chip
        label={t('today.turnaround.mine')}
        selected={Boolean(mine)}
        onPress={() => navigation.setParams({ mine: mine ? undefined : 'true' })}
      />
      <SelectChip selection={selection} label={t('checklists.apply.choose')} />
    </ChipRow>
  );

  return (
    <Screen
      fullWidth
      title={t('admin.menu.Turnarounds')}
      scroll={false}
      {...(useIsWide() ? { top: bar } : { footer: bar })}
    >
      <GroupedList
        fullWidth
        query={query}
        header={filters}
        headingOf={({ propertyName }) => propertyName}
        renderRow={(room) => <TurnaroundRow room={room} selection={selection} />}
        empty={{
          icon: 'check-all',
          title: t('today.turnaround.emptyTitle'),
          message: t('today.turnaround.emptyMessage'),
        }}
      />
    </Screen>
  );
}
