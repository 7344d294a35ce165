import { mayTake, stepsFrom } from '@tenant-housing/common/rules/cases';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Row, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { queueStep } from '../../../services/cases';
import { StepDialog } from './StepDialog';

const BUTTONS = {
  cancel: { icon: 'close', variant: 'outline' },
  withdraw: { icon: 'close', variant: 'outline' },
  start: { icon: 'progress-wrench', variant: 'outline' },
  resolve: { icon: 'check' },
  finish: { icon: 'check' },
  close: { icon: 'check' },
  gotIn: { icon: 'door-open' },
  reopen: { icon: 'undo', variant: 'outline' },
  dispute: { icon: 'backup-restore', variant: 'outline' },
};

const ONE_TAP_STEPS = ['start', 'gotIn'];

function stepsFor(record, user) {
  const isOffered = (step) =>
    user.role === 'staff' ? step.by.includes('staff') : mayTake(step, record, user);
  const steps = stepsFrom(record).filter((step) => step.name in BUTTONS && isOffered(step));
  const gotIn = steps.find(({ name }) => name === 'gotIn');
  return gotIn ? [gotIn] : steps;
}

/** The footer that moves a job on. Most steps ask for a comment first. */
export function JobSteps({ record, column }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const attempt = useAttempt();
  const steps = stepsFor(record, useSession().user);
  const [chosen, setChosen] = useState(null);

  const take = (step) =>
    ONE_TAP_STEPS.includes(step.name) ? attempt(queueStep(record, step)) : setChosen(step);

  return (
    <>
      {steps.length > 0 && (
        <View style={styles.footer}>
          <Row wrap style={column}>
            {steps.map((step) => (
              <Button
                key={step.name}
                grow
                size="large"
                {...BUTTONS[step.name]}
                label={t(`inbox.steps.${step.name}`)}
                onPress={() => take(step)}
              />
            ))}
          </Row>
        </View>
      )}
      {chosen && <StepDialog record={record} step={chosen} onClose={() => setChosen(null)} />}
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
