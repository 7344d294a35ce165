import { useRoomForText } from '../styles/layout';
import { Row } from './screen/Layout';
import { Text } from './Text';

export function SectionHeader({ title, detail, children, style }) {
  const room = useRoomForText(120);
  return (
    <Row wrap style={[{ marginTop: 4, rowGap: 0 }, style]}>
      <Text variant="section" heading={2} style={room}>
        {title}
      </Text>
      {Boolean(detail) && <Text variant="secondary">{detail}</Text>}
      {children}
    </Row>
  );
}
