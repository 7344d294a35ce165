import { placeName } from '@tenant-housing/common/text/names';
import {
  Button,
  Card,
  Divider,
  Icon,
  IconButton,
  Pill,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { TARGET } from '../../../styles/layout';
import { RowTicks } from './RowTicks';
import { faultsOf } from './rows';
import { describeError, describeNotices, describePeriod, describeUpdates } from './wording';

const PILL_TONES = { rotation: 'purple', changed: 'amber', unchanged: 'neutral' };

function markOf(action) {
  if (!action) return { name: 'calendar-blank-outline' };
  return action === 'unchanged' ? { name: 'check-circle-outline' } : { name: 'check-circle', color: 'link' };
}

function Notices({ row }) {
  const wording = useText();
  return describeNotices(wording, row).map((notice) => (
    <Row key={notice} gap={4} align="flex-start">
      <Icon name="information-outline" size={18} tone="amber" />
      <Text variant="secondary" tone="amber">
        {notice}
      </Text>
    </Row>
  ));
}

function SoundRow({ row, title, place, details, onEdit }) {
  const styles = useStyles(makeStyles);
  const wording = useText();
  const period = describePeriod(wording, row);
  const tone = PILL_TONES[row.action];
  return (
    <Touchable onPress={onEdit} style={styles.row}>
      <Icon {...markOf(row.action)} />
      <Stack gap={2} grow>
        <Row justify="space-between" align="baseline" wrap style={styles.wrapped}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="secondary" weight="semibold" tone="blue">
            {place}
          </Text>
        </Row>
        {[...details, ...describeUpdates(wording, row)].filter(Boolean).map((detail) => (
          <Text key={detail} variant="secondary">
            {detail}
          </Text>
        ))}
        <Row wrap style={styles.wrapped}>
          {tone && <Pill tone={tone} label={wording.t(`crew.actions.${row.action}`)} />}
          {Boolean(period) && <Text variant="secondary">{period}</Text>}
        </Row>
        <Notices row={row} />
      </Stack>
      <Icon name="pencil-outline" size={18} />
    </Touchable>
  );
}

function FaultyRow({ row, title, faults, onEdit, onCorrect }) {
  const styles = useStyles(makeStyles);
  const wording = useText();
  const { t } = wording;
  const { line, alternative } = row;
  return (
    <Card tone="red" dense style={styles.card}>
      <Row align="flex-start">
        <Icon name="alert-circle" tone="red" />
        <Stack gap={2} grow>
          <Row justify="space-between" align="baseline" wrap style={styles.wrapped}>
            <Text variant="rowTitle" tone="red">
              {title}
            </Text>
            <Text variant="pill" tone="red">
              {t('crew.list.line', { line })}
            </Text>
          </Row>
          {faults.map((fault) => (
            <Text key={fault.field} variant="secondary" tone="red">
              {describeError(wording, fault)}
            </Text>
          ))}
          <Notices row={row} />
        </Stack>
        <IconButton
          outlined
          icon="pencil-outline"
          color="text"
          label={t('crew.list.fixLine', { line })}
          onPress={onEdit}
        />
      </Row>
      {alternative && (
        <Button
          variant="outline"
          icon="swap-horizontal"
          label={t('crew.list.useInstead', { room: placeName(alternative) })}
          onPress={() => onCorrect({ roomId: alternative.roomId })}
        />
      )}
    </Card>
  );
}

/** One line of a list as it was understood. Pressing it corrects it. */
export function PreviewRow({ row, list, isFirst, ...props }) {
  const faults = faultsOf(row, list);
  const isSound = faults.length === 0;
  return (
    <>
      {isSound && !isFirst && <Divider />}
      {isSound ? (
        <SoundRow row={row} {...props} />
      ) : (
        <FaultyRow {...{ row, faults }} {...props} onCorrect={(change) => list.correct(row.line, change)} />
      )}
      <RowTicks row={row} list={list} />
    </>
  );
}

const makeStyles = ({ radius }) => ({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    gap: 8,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  wrapped: { rowGap: 2 },
  card: { marginBottom: 8 },
});
