import { View } from 'react-native';
import { useText } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { Card } from '../Card';
import { Row, Stack } from '../screen/Layout';

export function Skeleton({ width, height = 14, radius = 7, style }) {
  const backgroundColor = useTheme().colors.divider;
  return <View style={[{ width, height, borderRadius: radius, backgroundColor }, style]} />;
}

export function SkeletonList({ rows = 4 }) {
  const { t } = useText();
  return (
    <Stack role="progressbar" aria-busy aria-label={t('ui.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} dense style={{ opacity: 1 - row / (rows + 1) }}>
          <Row gap={12}>
            <Skeleton width={56} height={56} radius={12} />
            <Stack gap={10} grow>
              <Skeleton width="65%" />
              <Skeleton width="40%" height={12} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
