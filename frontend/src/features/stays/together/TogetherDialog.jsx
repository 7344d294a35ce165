import { stayChangePlanInput } from '@tenant-housing/common/rules/inputs/stays';
import { USUAL_WEEKS } from '@tenant-housing/common/rules/stays';
import { useState } from 'react';
import {
  Button,
  Chip,
  DateField,
  Dialog,
  ErrorBanner,
  QueryState,
  Row,
  SectionHeader,
  showToast,
  SkeletonList,
  Text,
  TextField,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useChangePreview, useChangeTogether } from '../../../services/stays';
import { checkForm } from '../../../utils/checkForm';
import { PreviewRow } from './PreviewRow';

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
        {Object.keys(WAYS).map((way) => chip(t(`stays.together.ways.${way}`), 'way', way))}
      </Row>
      {choice.way === 'endOn' ? (
        <DateField
          label={t('stays.together.lastDay')}
          value={choice.end}
          problem={choice.end && problems.end}
          onChange={(end) => onChange({ end })}
        />
      ) : (
        <Row wrap align="flex-end" style={{ rowGap: 0 }}>
          <TextField
            label={t('stays.together.days')}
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
        <Text variant="secondary">{t('stays.together.shiftHint')}</Text>
      )}
    </>
  );
}

export function TogetherDialog({ stayIds, onClose, onChanged }) {
  const { t } = useText();
  const [choice, setChoice] = useState({ way: 'extend', days: '7', remedies: {} });
  const wanted = WAYS[choice.way]({ days: Number(choice.days), end: choice.end });
  const { value: plan, fields: problems = {} } = checkForm(stayChangePlanInput, { stayIds, ...wanted });
  const preview = useChangePreview(plan);
  const change = useChangeTogether();

  const rows = (plan && preview.data?.rows) ?? [];
  const takesRemedy = (row) => Boolean(row.remedy && choice.remedies[row.id]);
  const changes = rows
    .filter((row) => !row.problem || takesRemedy(row))
    .map(({ id, start, end, remedy }) => ({ id, start, end, ...remedy }));
  const stopped = rows.filter(({ problem }) => problem);
  const leftOut = rows.length - changes.length;

  async function confirm() {
    if (!(await change.run({ changes }).catch(() => false))) return;
    showToast(t('stays.together.done', { count: changes.length }));
    onChanged();
  }

  return (
    <Dialog
      visible
      title={t('stays.together.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={change.error} />
          <Text variant="caption" align="center">
            {leftOut > 0 ? t('stays.together.leftOut', { count: leftOut }) : t('stays.together.promise')}
          </Text>
          <Button
            size="large"
            label={t('stays.together.submit', { count: changes.length })}
            disabled={changes.length === 0}
            busy={change.isPending || (Boolean(plan) && preview.isPlaceholderData)}
            onPress={confirm}
          />
        </>
      }
    >
      <PlanFields
        {...{ choice, problems }}
        onChange={(changed) => setChoice({ ...choice, ...changed, remedies: {} })}
      />
      {plan && (
        <QueryState query={preview} skeleton={<SkeletonList rows={2} />}>
          {() => (
            <>
              <SectionHeader
                title={t('stays.together.preview')}
                detail={stopped.length > 0 && t('stays.together.conflicts', { count: stopped.length })}
              />
              {[...stopped, ...rows.filter(({ problem }) => !problem)].map((row) => (
                <PreviewRow
                  key={row.id}
                  row={row}
                  takesRemedy={takesRemedy(row)}
                  onTakeRemedy={(takes) =>
                    setChoice({ ...choice, remedies: { ...choice.remedies, [row.id]: takes } })
                  }
                />
              ))}
            </>
          )}
        </QueryState>
      )}
    </Dialog>
  );
}
