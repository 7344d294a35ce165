import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/screen/Layout';
import { RoundIcon } from '../../../components/RoundIcon';
import { Text } from '../../../components/Text';
import { useText } from '../../../contexts/LanguageContext';
import { useRoomForText } from '../../../styles/layout';

const TILE = {
  flexGrow: 1,
  minWidth: '30%',
  alignItems: 'center',
  gap: 6,
  paddingHorizontal: 6,
  paddingVertical: 8,
};

export function QuickActions({ stay }) {
  const { t } = useText();
  const navigation = useNavigation();
  const livesThere = !stay.closedAt && stay.phase !== 'upcoming';
  const half = useRoomForText(136);
  const tile = (icon, tone, label, ...destination) => (
    <Card dense onPress={() => navigation.navigate(...destination)} style={[TILE, !livesThere && half]}>
      <RoundIcon icon={icon} tone={tone} size={34} />
      <Text variant="pill" align="center">
        {label}
      </Text>
    </Card>
  );

  return (
    <Row wrap align="stretch">
      {livesThere &&
        tile('broom', 'blue', t('home.actions.service'), 'RequestService', { roomId: stay.roomId })}
      {tile('file-document-outline', 'purple', t('home.actions.documents'), 'Documents')}
      {livesThere && tile('logout', 'amber', t('home.actions.moveOut'), 'MoveOut', { stayId: stay.id })}
      {!livesThere && tile('message-text-outline', 'blue', t('home.writeToOperator'), 'Messages')}
    </Row>
  );
}
