import { Row, Skeleton, Stack } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

const BAR_WIDTHS = ['62%', '38%', '74%', '46%', '28%', '56%'];

export function TimelineSkeleton() {
  const { t } = useText();
  return (
    <Stack role="progressbar" aria-busy aria-label={t('ui.loading')} style={{ paddingTop: 12 }}>
      {BAR_WIDTHS.map((width) => (
        <Row key={width} gap={44}>
          <Skeleton width={40} />
          <Skeleton width={width} height={22} radius={8} />
        </Row>
      ))}
    </Stack>
  );
}
