import { isJobType, isOpenStatus, stepsFrom } from '@tenant-housing/common/rules/cases';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, ListCard, ListRow, Switch, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSetUrgent } from '../../../services/cases';
import { StepDialog } from './StepDialog';

/** For staff: the urgent switch, and closing a job that is known already. */
export function JobTools({ record }) {
  const { t } = useText();
  const attempt = useAttempt();
  const setUrgent = useSetUrgent(record.id);
  const [chosen, setChosen] = useState(null);
  const duplicate = stepsFrom(record).find(({ name }) => name === 'duplicate');

  return (
    <>
      {isJobType(record.type) && isOpenStatus(record.status) && (
        <ListCard>
          {!record.lockOut && (
            <View style={{ paddingHorizontal: 12, paddingVertical: 4 }}>
              <Switch
                label={t('inbox.urgent')}
                hint={t('inbox.urgentHint')}
                value={record.urgent}
                onChange={(urgent) => attempt(setUrgent.run(urgent))}
              />
            </View>
          )}
          {duplicate && (
            <ListRow
              leading={<Icon name="content-duplicate" />}
              title={t('inbox.steps.duplicate')}
              onPress={() => setChosen(duplicate)}
            />
          )}
        </ListCard>
      )}
      {chosen && <StepDialog record={record} step={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
