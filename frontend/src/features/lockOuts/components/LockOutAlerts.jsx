import { useNavigation } from '@react-navigation/native';
import { isLiveLockOut } from '@tenant-housing/common/rules/cases';
import { dotted, placeName } from '@tenant-housing/common/text/names';
import { Button, Card, Icon, Row, Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { outlineCase, useLockOuts } from '../../../services/cases';
import { useUnsent } from '../../../services/outbox/useOutbox';
import { LockOutActions, withWaiting } from '../../cases';

function LockOutAlert({ row }) {
  const { t, format } = useText();
  const navigation = useNavigation();
  const { id, reporterName, assigneeName, createdAt, unread, commenterName } = row;
  const tone = assigneeName ? 'amber' : 'red';

  function open() {
    outlineCase(row);
    navigation.navigate('Case', { id });
  }

  return (
    <Card tone={tone}>
      <Row gap={12} align="flex-start" role={assigneeName ? 'status' : 'alert'}>
        <Icon name="key-alert-outline" size={28} tone={tone} />
        <Stack gap={2} grow>
          <Text variant="section" heading={2} tone={tone}>
            {t('updates.by.lockOut', { name: reporterName })}
          </Text>
          <Text tone={tone}>{dotted([placeName(row), format.recentTime(createdAt)])}</Text>
          <Text weight="semibold" tone={tone}>
            {dotted([
              assigneeName ? t('inbox.lockOut.takenBy', { name: assigneeName }) : t('inbox.lockOut.untaken'),
              unread && commenterName && t('updates.by.comment', { name: commenterName }),
            ])}
          </Text>
        </Stack>
      </Row>
      <LockOutActions record={row}>
        <Button grow variant="outline" icon="reply" label={t('inbox.reply')} onPress={open} />
      </LockOutActions>
    </Card>
  );
}

/** For staff: everyone who is at a locked door now, the longest waiting first. */
export function LockOutAlerts() {
  const unsent = useUnsent();
  const live = useLockOuts().items.filter((row) => isLiveLockOut(withWaiting(row, unsent)));
  return live.reverse().map((row) => <LockOutAlert key={row.id} row={row} />);
}
