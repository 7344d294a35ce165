import { Row } from './Layout';
import { Text } from './Text';

export function SectionHeader({ title, detail, children, style }) {
  return (
    <Row justify="space-between" style={[{ marginTop: 4 }, style]}>
      <Text variant="section" heading={2}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="secondary" align="right">
          {detail}
        </Text>
      )}
      {children}
    </Row>
  );
}
