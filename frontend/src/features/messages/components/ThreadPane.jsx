import { Avatar, Divider, Row, Stack, Text } from '../../../components';
import { usePageInsets } from '../../../components/screen/scrolling';
import { useTheme } from '../../../contexts/ThemeContext';

/** Frames a conversation beside the list of threads, as `Screen` does when it stands alone. */
export function ThreadPane({ title, subtitle, right, top, footer, children }) {
  const bar = { backgroundColor: useTheme().colors.card };
  const content = [usePageInsets().column, { paddingVertical: 12 }];
  return (
    <Stack grow gap={0}>
      <Stack gap={0} style={bar}>
        <Stack style={content}>
          <Row gap={12}>
            <Avatar name={title} />
            <Stack grow gap={0}>
              <Text variant="header" heading={2}>
                {title}
              </Text>
              {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
            </Stack>
            {right}
          </Row>
          {top}
        </Stack>
        <Divider />
      </Stack>
      {children}
      {footer && (
        <Stack gap={0} style={bar}>
          <Divider />
          <Stack gap={8} style={content}>
            {footer}
          </Stack>
        </Stack>
      )}
    </Stack>
  );
}
