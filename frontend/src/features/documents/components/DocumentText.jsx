import { documentParser } from '@tenant-housing/common/text/markdown';
import { useMemo } from 'react';
import { Linking, View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { Text } from '../../../components';
import { useTheme } from '../../../contexts/ThemeContext';
import { weights } from '../../../styles/type';

const parser = documentParser(MarkdownIt);

const HEADING_LEVELS = [1, 2, 3, 4, 5, 6];

const RULES = {
  ...Object.fromEntries(
    HEADING_LEVELS.map((level) => [
      `heading${level}`,
      (node, children, parents, styles) => (
        <View
          key={node.key}
          accessible
          role="heading"
          aria-level={Math.min(level + 1, 6)}
          style={styles.heading}
        >
          {children}
        </View>
      ),
    ]),
  ),
  link: (node, children) => (
    <Text key={node.key} role="link" onPress={() => Linking.openURL(node.attributes.href).catch(() => {})}>
      {children}
    </Text>
  ),
};

export function DocumentText({ markdown, language }) {
  const theme = useTheme();
  // The library parses the text again whenever it is given new styles.
  const styles = useMemo(() => makeStyles(theme), [theme]);
  return (
    <View lang={language}>
      <Markdown markdownit={parser} rules={RULES} style={styles}>
        {markdown}
      </Markdown>
    </View>
  );
}

function makeStyles({ colors, tones, type }) {
  const shaded = { backgroundColor: tones.neutral.bg, borderColor: colors.divider };
  const headingType = (level) => [type.title, type.header][level - 1] ?? type.section;
  return {
    body: { ...type.input, lineHeight: 1.5 * type.input.fontSize, color: colors.text },
    heading: { marginTop: 10, marginBottom: 2 },
    ...Object.fromEntries(HEADING_LEVELS.map((level) => [`heading${level}`, headingType(level)])),
    paragraph: { marginTop: 6, marginBottom: 6 },
    textgroup: { flexShrink: 1 },
    strong: { ...weights.bold, fontWeight: 'normal' },
    link: { color: colors.link },
    list_item: { marginVertical: 2 },
    bullet_list_icon: { marginLeft: 4 },
    ordered_list_icon: { marginLeft: 4 },
    hr: { backgroundColor: colors.divider, marginVertical: 12 },
    blockquote: {
      ...shaded,
      borderColor: colors.outline,
      marginLeft: 0,
      marginVertical: 6,
      paddingHorizontal: 12,
    },
    code_inline: { ...shaded, borderWidth: 0, padding: 0 },
    code_block: shaded,
    fence: shaded,
    table: { borderColor: colors.divider, marginVertical: 6 },
    tr: { borderColor: colors.divider },
    th: weights.semibold,
  };
}
