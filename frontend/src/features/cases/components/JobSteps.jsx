import { stepsFrom } from '@tenant-housing/common/rules/cases';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Row, useAttempt } from '../../../components';
import { usePageInsets } from '../../../components/screen/scrolling';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { queueCaseEvent } from '../../../services/cases';
import { StepDialog } from './StepDialog';

const BUTTONS = {
  cancel: { icon: 'close', variant: 'outline' },
  start: { icon: 'progress-wrench', variant: 'outline' },
  resolve: { icon: 'check' },
  finish: { icon: 'check' },
  reopen: { icon: 'undo', variant: 'outline' },
};

const stepsFor = (record, user) =>
  stepsFrom(record)
    .filter(({ name }) => name in BUTTONS)
    .filter(({ byReporter }) => user.role === 'staff' || (byReporter && record.reporterId === user.id))
    .map(({ name, to }) => ({ step: name, to, ...BUTTONS[name] }));

/** The footer that moves a defect or request on. Starting takes one tap; the rest ask for a comment first. */
export function JobSteps({ record }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const attempt = useAttempt();
  const { column } = usePageInsets();
  const steps = stepsFor(record, useSession().user);
  const [chosen, setChosen] = useState(null);

  function take({ step, to }) {
    if (step !== 'start') return setChosen({ step, to });
    return attempt(queueCaseEvent(record, { to }));
  }

  return (
    <>
      {steps.length > 0 && (
        <View style={styles.footer}>
          <Row wrap style={column}>
            {steps.map(({ step, to, ...look }) => (
              <Button
                key={step}
                grow
                size="large"
                {...look}
                label={t(`inbox.steps.${step}`)}
                onPress={() => take({ step, to })}
              />
            ))}
          </Row>
        </View>
      )}
      {chosen && <StepDialog record={record} {...chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

const makeStyles = ({ colors }) => ({
  footer: {
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
});
