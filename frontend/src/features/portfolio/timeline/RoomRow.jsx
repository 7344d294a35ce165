import { useNavigation } from '@react-navigation/native';
import { nameOfRoom } from '@tenant-housing/common/text/names';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { dropTarget } from '../../../platform/inputs/mouseDrag';
import { STAY_LOOKS } from '../../stays';
import { DashedBar, slotAt } from './Bar';
import { barsOf } from './bars';
import { DraftBar } from './DraftPreview';
import { FreeDays } from './FreeDays';
import { MARKS } from './marks';
import { StayBar } from './StayBar';

function ProposalBar({ proposal: { name }, place, room }) {
  const proposed = useText().t('portfolio.states.proposed');
  return (
    <View role="img" aria-label={`${name}, ${nameOfRoom(room)}, ${proposed}`} style={slotAt(place)}>
      <DashedBar {...STAY_LOOKS.proposed} place={place} text={name} detail={proposed} />
    </View>
  );
}

const kindOf = ({ stay, gap }) => (stay ? StayBar : gap ? FreeDays : ProposalBar);

export const RoomRow = memo(function RoomRow({ room, proposals, ...shared }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const navigation = useNavigation();
  const { scale, editor } = shared;
  const notes = [
    room.openReports > 0 && t('portfolio.openReports', { count: room.openReports }),
    ...room.decisions.map(({ type }) => t(`portfolio.decisions.${type}`)),
  ];
  const own = proposals.filter(({ roomId }) => roomId === room.id);

  return (
    <View testID="timeline-row" {...dropTarget(room.id)} style={[styles.row, { height: scale.rowHeight }]}>
      <Touchable
        aria-label={[nameOfRoom(room), ...notes].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Room', { roomId: room.id })}
        style={[styles.label, { width: scale.labelWidth }]}
      >
        <Text variant="secondary" weight="semibold" color="text" numberOfLines={1}>
          {room.label}
        </Text>
        {room.openReports > 0 && <Icon {...MARKS.report} size={14} />}
        {room.decisions.length > 0 && <Icon {...MARKS.decision} size={14} />}
      </Touchable>
      {barsOf(room.stays, own, shared).map((bar, index) => {
        const Kind = kindOf(bar);
        return <Kind key={bar.stay?.id ?? index} room={room} {...shared} {...bar} />;
      })}
      <DraftBar {...{ editor, room, scale }} />
    </View>
  );
});

const makeStyles = ({ colors }) => ({
  row: { userSelect: 'none', boxShadow: `inset 0 -1px 0 ${colors.cardBorder}` },
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 14,
    paddingRight: 4,
    outlineOffset: -2,
  },
});
