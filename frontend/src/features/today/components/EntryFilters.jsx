import { useState } from 'react';
import { Button, Chip, ChipRow, DateField, Dialog, MenuChip } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { usePropertyOptions, useStaffOptions } from '../../../services/options';

function PeriodChip({ from, to, onChange }) {
  const { t, format } = useText();
  const [isOpen, setOpen] = useState(false);
  const isSet = Boolean(from || to);
  const period = [from, to].map((date) => (date ? format.day(date) : '…')).join(' – ');
  const close = () => setOpen(false);
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={isSet ? period : t('today.entries.period')}
        selected={isSet}
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={t('today.entries.period')}
        onClose={close}
        footer={<Button size="large" label={t('today.entries.show')} onPress={close} />}
      >
        <DateField
          optional
          label={t('today.entries.from')}
          value={from}
          max={to}
          onChange={(date) => onChange({ from: date })}
        />
        <DateField
          optional
          label={t('today.entries.to')}
          value={to}
          min={from}
          onChange={(date) => onChange({ to: date })}
        />
      </Dialog>
    </>
  );
}

export function EntryFilters({ filters, onChange }) {
  const { t } = useText();
  return (
    <ChipRow>
      <MenuChip
        label={t('today.columns.person')}
        options={[{ value: undefined, label: t('today.entries.everyone') }, ...useStaffOptions()]}
        value={filters.staffId}
        onChange={(staffId) => onChange({ staffId })}
      />
      <MenuChip
        label={t('today.columns.property')}
        options={[{ value: undefined, label: t('today.entries.allProperties') }, ...usePropertyOptions()]}
        value={filters.propertyId}
        onChange={(propertyId) => onChange({ propertyId })}
      />
      <PeriodChip from={filters.from} to={filters.to} onChange={onChange} />
    </ChipRow>
  );
}
