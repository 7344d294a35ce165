import { stayChangePlanInput } from '@tenant-housing/common/rules/inputs/stays';
import { USUAL_WEEKS } from '@tenant-housing/common/rules/stays';
import { useState } from 'react';
import { Chip, DateField, Row, Text, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { checkForm } from '../../../utils/checkForm';
import { PreviewDialog } from './PreviewDialog';

// A phone's number pad has no minus, so the direction is part of the choice.
const WAYS = {
  extend: ({ days }) => ({ mode: 'extend', days }),
  later: ({ days }) => ({ mode: 'shift', days }),
  earlier: ({ days }) => ({ mode: 'shift', days: -days }),
  endOn: ({ end }) => ({ mode: 'endOn', end }),
};

function PlanFields({ choice, problems, onChange }) {
  const { t } = useText();
  const chip = (label, field, value) => (
    <Chip
      key={value}
      label={label}
      selected={choice[field] === value}
      onPress={() => onChange({ [field]: value })}
    />
  );
  return (
    <>
      <Row wrap style={{ rowGap: 0 }}>
        {Object.keys(WAYS).map((way) => chip(t(`stays.bulk.ways.${way}`), 'way', way))}
      </Row>
      {choice.way === 'endOn' ? (
        <DateField
          label={t('stays.bulk.lastDay')}
          value={choice.end}
          problem={choice.end && problems.end}
          onChange={(end) => onChange({ end })}
        />
      ) : (
        <Row wrap align="flex-end" style={{ rowGap: 0 }}>
          <TextField
            label={t('stays.bulk.days')}
            inputMode="numeric"
            value={choice.days}
            problem={
              problems.days && { ...problems.days, ...(problems.days.count < 0 && { code: 'invalid' }) }
            }
            onChange={(days) => onChange({ days: days.replace(/\D/g, '').slice(0, 3) })}
            style={{ width: 110 }}
          />
          {USUAL_WEEKS.map((count) => chip(t('stays.weeks', { count }), 'days', String(7 * count)))}
        </Row>
      )}
      {['later', 'earlier'].includes(choice.way) && (
        <Text variant="secondary">{t('stays.bulk.shiftHint')}</Text>
      )}
    </>
  );
}

export function BulkDatesDialog({ stayIds, ...dialog }) {
  const { t } = useText();
  const [choice, setChoice] = useState({ way: 'extend', days: '7' });
  const wanted = WAYS[choice.way]({ days: Number(choice.days), end: choice.end });
  const { value: plan, fields: problems = {} } = checkForm(stayChangePlanInput, { stayIds, ...wanted });
  return (
    <PreviewDialog title={t('stays.bulk.title')} plan={plan} {...dialog}>
      <PlanFields {...{ choice, problems }} onChange={(changed) => setChoice({ ...choice, ...changed })} />
    </PreviewDialog>
  );
}
