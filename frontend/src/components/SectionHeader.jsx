import { Row } from './Layout';
import { Text } from './Text';

export function SectionHeader({ title, detail, children, style }) {
  return (
    <Row justify="space-between" wrap style={[{ marginTop: 4, rowGap: 0 }, style]}>
      <Text variant="section" heading={2}>
        {title}
      </Text>
      {Boolean(detail) && <Text variant="secondary">{detail}</Text>}
      {children}
    </Row>
  );
}
