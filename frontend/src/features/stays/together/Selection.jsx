import { MOST_STAYS_TOGETHER } from '@tenant-housing/common/rules/inputs/stays';
import { useMemo, useState } from 'react';
import { Button, Chip, Row, Text, useIsWide } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRoomForText } from '../../../styles/layout';
import { TogetherDialog } from './TogetherDialog';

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

export function SelectChip({ selection }) {
  const { t } = useText();
  return (
    <Chip
      icon="checkbox-multiple-marked-outline"
      label={t('stays.select.start')}
      selected={selection.isOn}
      onPress={() => selection.set(selection.isOn ? null : [])}
    />
  );
}

function SelectionBar({ selection, shown }) {
  const { t } = useText();
  const [isChanging, setChanging] = useState(false);
  const isWide = useIsWide();
  const roomForSummary = useRoomForText(300);
  const count = selection.ids.length;
  const isTooMany = count > MOST_STAYS_TOGETHER;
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
      <Row wrap style={!isWide && { width: '100%' }}>
        <Button grow={!isWide} variant="outline" label={t('ui.cancel')} onPress={() => selection.set(null)} />
        <Button
          grow={!isWide}
          icon="calendar-edit"
          label={t('stays.together.title')}
          disabled={count === 0 || isTooMany}
          onPress={() => setChanging(true)}
        />
      </Row>
      {isChanging && (
        <TogetherDialog
          stayIds={selection.ids}
          onClose={() => setChanging(false)}
          onChanged={() => selection.set(null)}
        />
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
