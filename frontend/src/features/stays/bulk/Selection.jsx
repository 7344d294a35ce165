import { MOST_STAYS_TOGETHER } from '@tenant-housing/common/rules/inputs/stays';
import { useMemo, useState } from 'react';
import { Button, Chip, Menu, Row, Text, useIsWide } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRoomForText } from '../../../styles/layout';
import { StayDialog } from '../dialogs/StayDialog';
import { BulkDatesDialog } from './BulkDatesDialog';
import { BulkProjectDialog, PhoneNumbersDialog } from './DetailsDialogs';
import { RotationDialog } from './RotationDialog';

const SwapOfTwo = ({ stayIds: [stayId, otherStayId], onClose, onChanged }) => (
  <StayDialog
    action="swap"
    stayId={stayId}
    initial={{ otherStayId }}
    onReplaced={onChanged}
    onClose={onClose}
  />
);

const DIALOGS = {
  dates: BulkDatesDialog,
  swap: SwapOfTwo,
  rotation: RotationDialog,
  project: BulkProjectDialog,
  phones: PhoneNumbersDialog,
};

const otherActions = (t, count) => [
  ...(count === 2 ? [{ value: 'swap', icon: 'swap-horizontal', label: t('stays.actions.swap') }] : []),
  { value: 'rotation', icon: 'calendar-sync-outline', label: t('stays.rotation.name') },
  { value: 'project', icon: 'briefcase-outline', label: t('stays.project.title') },
  { value: 'phones', icon: 'phone-outline', label: t('stays.person.phones') },
];

/** The stays picked to be changed together. `ids` is null until picking starts. */
export function useStaySelection() {
  const [ids, setIds] = useState(null);
  return useMemo(
    () => ({
      ids,
      isOn: ids !== null,
      has: (id) => ids.includes(id),
      set: setIds,
      toggle: (id) => setIds(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]),
    }),
    [ids],
  );
}

export function SelectChip({ selection, label }) {
  const { t } = useText();
  return (
    <Chip
      icon="checkbox-multiple-marked-outline"
      label={label ?? t('stays.select.start')}
      selected={selection.isOn}
      onPress={() => selection.set(selection.isOn ? null : [])}
    />
  );
}

function SelectionBar({ selection, shown }) {
  const { t } = useText();
  const [open, setOpen] = useState(null);
  const OpenDialog = DIALOGS[open];
  const close = () => setOpen(null);
  const isWide = useIsWide();
  const roomForSummary = useRoomForText(300);
  const count = selection.ids.length;
  const isTooMany = count > MOST_STAYS_TOGETHER;
  const disabled = count === 0 || isTooMany;
  const withShown = [...new Set([...selection.ids, ...shown.map(({ id }) => id)])];
  const hasAll = count > 0 && count === withShown.length;
  const summary = count === 0 ? t('stays.select.hint') : t('stays.select.count', { count });

  return (
    <Row wrap style={{ rowGap: 4 }}>
      <Row wrap justify="space-between" style={roomForSummary}>
        <Text role="status" weight="semibold" tone={isTooMany ? 'red' : undefined}>
          {isTooMany ? t('stays.select.tooMany', { most: MOST_STAYS_TOGETHER }) : summary}
        </Text>
        <Button
          variant="text"
          label={hasAll ? t('stays.select.none') : t('stays.select.all', { total: shown.length })}
          onPress={() => selection.set(hasAll ? [] : withShown)}
        />
      </Row>
      <Row wrap style={isWide ? { flexShrink: 1 } : { width: '100%' }}>
        <Button grow={!isWide} variant="outline" label={t('ui.cancel')} onPress={() => selection.set(null)} />
        {isWide ? (
          otherActions(t, count).map(({ value, ...action }) => (
            <Button
              key={value}
              variant="tonal"
              {...action}
              disabled={disabled}
              onPress={() => setOpen(value)}
            />
          ))
        ) : (
          <Button
            grow
            variant="tonal"
            label={t('stays.select.more')}
            disabled={disabled}
            onPress={() => setOpen('menu')}
          />
        )}
        <Button
          grow={!isWide}
          icon="calendar-edit"
          label={t('stays.bulk.title')}
          disabled={disabled}
          onPress={() => setOpen('dates')}
        />
      </Row>
      <Menu
        visible={open === 'menu'}
        title={summary}
        options={otherActions(t, count)}
        onChange={setOpen}
        onClose={close}
      />
      {OpenDialog && (
        <OpenDialog stayIds={selection.ids} onClose={close} onChanged={() => selection.set(null)} />
      )}
    </Row>
  );
}

/**
 * A screen's `top` or `footer` while picking: under the thumb on a phone, and when wide ahead of the list, which
 * a keyboard could not get past. `shown` are the stays that "Select all" takes.
 */
export function useSelectionBar(selection, shown) {
  const bar = selection.isOn && <SelectionBar selection={selection} shown={shown} />;
  return useIsWide() ? { top: bar } : { footer: bar };
}
