import { addDays } from '@tenant-housing/common/rules/dates';
import { asDate } from '@tenant-housing/common/rules/inputs/fields';
import { stayChangePlanInput } from '@tenant-housing/common/rules/inputs/stays';
import { problemOfRotationEnd } from '@tenant-housing/common/rules/stays';
import { useState } from 'react';
import { Chip, DateField, Row, Text, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useToday } from '../../../services/server/useToday';
import { useRoomForText } from '../../../styles/layout';
import { checkForm } from '../../../utils/checkForm';
import { PreviewDialog } from './PreviewDialog';

const USUAL_LENGTHS = [8, 13, 26];

export function RotationDialog({ stayIds, ...dialog }) {
  const { t } = useText();
  const today = useToday();
  const [narrow, half] = [useRoomForText(110), useRoomForText(190)];
  const [values, setValues] = useState({ weeksOn: '3', weeksOff: '1' });
  const rotation = { ...values, weeksOn: Number(values.weeksOn), weeksOff: Number(values.weeksOff) };
  const { value: plan, fields = {} } = checkForm(stayChangePlanInput, { stayIds, mode: 'rotate', rotation });
  const endProblem = plan && problemOfRotationEnd(values.until, today);
  const problems = endProblem ? { 'rotation.until': { code: endProblem } } : fields;

  const field = (name) => ({
    label: t(`stays.rotation.${name}`),
    value: values[name],
    problem: values[name] !== undefined && problems[`rotation.${name}`],
    onChange: (value) => setValues({ ...values, [name]: value }),
  });

  return (
    <PreviewDialog title={t('stays.actions.rotation')} plan={endProblem ? undefined : plan} {...dialog}>
      <Row wrap align="flex-start">
        <TextField inputMode="numeric" maxLength={2} {...field('weeksOn')} style={narrow} />
        <TextField inputMode="numeric" maxLength={2} {...field('weeksOff')} style={narrow} />
      </Row>
      <Row wrap align="flex-start">
        <DateField
          optional
          hint={!values.from && t('stays.rotation.fromHint')}
          {...field('from')}
          style={half}
        />
        <DateField min={today} {...field('until')} style={half} />
      </Row>
      <Row wrap style={{ rowGap: 0 }}>
        {USUAL_LENGTHS.map((count) => {
          const until = addDays(asDate(values.from) ?? today, 7 * count - 1);
          return (
            <Chip
              key={count}
              label={t('stays.weeks', { count })}
              selected={values.until === until}
              onPress={() => setValues({ ...values, until })}
            />
          );
        })}
      </Row>
      <Text variant="secondary">{t('stays.rotation.hint')}</Text>
    </PreviewDialog>
  );
}
