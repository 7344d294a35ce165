import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/screen/Layout';
import { Photo } from '../../../components/photos/Photo';
import { Text } from '../../../components/Text';
import { useText } from '../../../contexts/LanguageContext';
import { describePhase } from '../phases';

export function PhaseCard({ stay }) {
  const text = useText();
  const navigation = useNavigation();
  const card = describePhase(text, stay);
  if (!card) return null;
  const { tone, icon, label, title, titleLines, detail, photo, step } = card;

  return (
    <Card tone={tone} style={{ gap: 4 }}>
      <Row gap={6}>
        <Icon name={icon} size={18} tone={tone} />
        <Text weight="semibold" tone={tone} heading={3}>
          {label}
        </Text>
      </Row>
      <Row gap={12} align="flex-start" style={{ marginBottom: 8 }}>
        <Stack gap={4} grow>
          <Text variant="header" numberOfLines={titleLines}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant="secondary" tone={tone}>
              {detail}
            </Text>
          )}
          {!stay.hasCode && (
            <Text variant="secondary" tone={tone}>
              {text.t('home.phases.codeEnded')}
            </Text>
          )}
        </Stack>
        {Boolean(photo) && <Photo photo={photo} style={{ width: 56, height: 56 }} />}
      </Row>
      <Button
        variant={step.isQuiet ? 'outline' : 'primary'}
        label={step.label}
        onPress={() => navigation.navigate(step.screen, step.stayId && { stayId: step.stayId })}
      />
    </Card>
  );
}
