import { View } from 'react-native';
import { Icon, Row, Stack, Text, Touchable } from '../../../components';
import { Photo } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { outlineCase } from '../../../services/cases';
import { useUnsent } from '../../../services/outbox/useOutbox';
import { RowFacts } from '../../moveOut';
import { EntryPill } from '../../outbox';
import { headlineOf, iconOf } from '../caseLooks';
import { withWaiting } from '../withWaiting';
import { CasePills } from './CasePills';
import { ConversationPills } from './ConversationPills';

/** One case in a list. With `entry`, it is a report that still waits in the outbox. `children` are more pills. */
export function CaseRow({ item, entry, placeFirst, selected, onPress, ref, children }) {
  const styles = useStyles(makeStyles);
  const { t, format } = useText();
  const record = withWaiting(item, useUnsent());
  const unsent = entry ?? record.waiting.at(-1);
  const { title, subtitle } = headlineOf(item, t, useSession().user, placeFirst);

  function open() {
    if (!entry) outlineCase(item);
    onPress();
  }

  return (
    <Touchable
      ref={ref}
      aria-current={selected || undefined}
      onPress={open}
      style={[styles.row, selected && styles.selected]}
    >
      {item.photoKeys.length > 0 ? (
        <Photo photo={item.photoKeys[0]} style={styles.thumbnail} />
      ) : (
        <View style={[styles.thumbnail, styles.symbol]}>
          <Icon name={iconOf(item)} size={26} />
        </View>
      )}
      <Stack gap={1} needs={100}>
        <Row justify="space-between" align="flex-start">
          <Text variant="rowTitle" weight={item.unread ? 'bold' : 'medium'} numberOfLines={2}>
            {title}
          </Text>
          {item.unread && <View role="img" aria-label={t('ui.unread')} style={styles.dot} />}
        </Row>
        <Text variant="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
        {item.status === 'submitted' && Boolean(item.leavesAt) && <RowFacts record={item} />}
        <Row wrap gap={4} style={styles.marks}>
          {!entry && <CasePills record={record} />}
          {!entry && <ConversationPills record={record} />}
          {children}
          {unsent && <EntryPill entry={unsent} />}
          <Text variant="caption" align="right" style={styles.age}>
            {format.listTime(item.waitingSince ?? item.activityAt)}
          </Text>
        </Row>
      </Stack>
    </Touchable>
  );
}

const makeStyles = ({ colors, tones, radius }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 12,
    padding: 12,
    outlineOffset: -2,
  },
  selected: { backgroundColor: tones.green.bg, boxShadow: `inset 4px 0 0 ${colors.link}` },
  thumbnail: { width: 64, height: 64 },
  symbol: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
    backgroundColor: tones.neutral.bg,
  },
  dot: { width: 10, height: 10, marginTop: 5, borderRadius: 5, backgroundColor: colors.link },
  marks: { marginTop: 2 },
  age: { flexGrow: 1 },
});
