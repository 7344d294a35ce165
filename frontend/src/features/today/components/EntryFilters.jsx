import { useState } from 'react';
import { Button, Chip, ChipRow, DateField, Dialog, MenuChip, Row } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useEveryPropertyOption, useFormerStaffOptions, useStaffOptions } from '../../../services/options';
import { useToday } from '../../../services/server/useToday';
import { usualPeriods } from '../periods';

function PeriodChip({ from, to, onChange }) {
  const { t, format } = useText();
  const [isOpen, setOpen] = useState(false);
  const isSet = Boolean(from || to);
  const period = [from, to].map((date) => (date ? format.day(date) : '…')).join(' – ');
  const usual = Object.entries(usualPeriods(useToday()));
  const [chosen] = usual.find(([, one]) => one.from === from && one.to === to) ?? [];
  const name = chosen ? t(`today.periods.${chosen}`) : period;
  const close = () => setOpen(false);

  function choose(dates) {
    onChange(dates);
    close();
  }

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={isSet ? name : t('today.entries.period')}
        selected={isSet}
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={t('today.entries.period')}
        onClose={close}
        onSubmit={close}
        footer={<Button size="large" label={t('today.entries.show')} onPress={close} />}
      >
        <Row wrap style={{ rowGap: 0 }}>
          {usual.map(([key, dates]) => (
            <Chip
              key={key}
              label={t(`today.periods.${key}`)}
              selected={key === chosen}
              onPress={() => choose(dates)}
            />
          ))}
          <Chip
            label={t('today.entries.anyTime')}
            selected={!isSet}
            onPress={() => choose({ from: undefined, to: undefined })}
          />
        </Row>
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
        options={[
          { value: undefined, label: t('today.entries.everyone') },
          ...useStaffOptions(),
          ...useFormerStaffOptions(),
        ]}
        value={filters.staffId}
        onChange={(staffId) => onChange({ staffId })}
      />
      <MenuChip
        label={t('today.columns.property')}
        options={[{ value: undefined, label: t('today.entries.allProperties') }, ...useEveryPropertyOption()]}
        value={filters.propertyId}
        onChange={(propertyId) => onChange({ propertyId })}
      />
      <PeriodChip from={filters.from} to={filters.to} onChange={onChange} />
    </ChipRow>
  );
}
