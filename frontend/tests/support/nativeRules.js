// What React Native's native side demands, and neither a browser nor Jest's renderer checks.

const ROLES =
  `alert alertdialog application article banner button cell checkbox columnheader combobox complementary
  contentinfo definition dialog directory document feed figure form grid group heading img link list listitem log main
  marquee math menu menubar menuitem meter navigation none note option presentation progressbar radio radiogroup region
  row rowgroup rowheader scrollbar searchbox separator slider spinbutton status summary switch tab table tablist
  tabpanel term timer toolbar tooltip tree treegrid treeitem`.split(/\s+/);

const isBoolean = (value) => typeof value === 'boolean';
const isText = (value) => typeof value === 'string';
const isChecked = (value) => isBoolean(value) || value === 'mixed';
const each = (names, rule) => Object.fromEntries(names.split(' ').map((name) => [name, rule]));
const oneOf = (names) => (value) => names.includes(value);

const PROPS = {
  role: oneOf(ROLES),
  ...each('accessible aria-busy aria-disabled aria-expanded aria-hidden aria-selected', isBoolean),
  'aria-checked': isChecked,
  ...each('aria-label accessibilityLabel aria-valuetext', isText),
  ...each('aria-valuemin aria-valuemax aria-valuenow', Number.isInteger),
};

const ACCESSIBILITY = {
  checked: isChecked,
  ...each('busy disabled expanded selected', isBoolean),
  ...each('min max now', Number.isInteger),
};

const STYLES = {
  position: oneOf(['absolute', 'relative', 'static']),
  display: oneOf(['flex', 'none', 'contents']),
  overflow: oneOf(['visible', 'hidden', 'scroll']),
  ...each('fontSize lineHeight letterSpacing opacity flex flexGrow flexShrink zIndex', Number.isFinite),
  ...each('whiteSpace wordBreak overflowWrap overflowX overflowY textOverflow visibility', () => false),
};
const isLength = (value) => !Number.isNaN(value) && !/^-?[\d.]+(px|r?em|v[hw])$|^calc/.test(value);

// Null resets a prop or a style, but inside a state it crashes Android.
const orNull = (rule) => (value) => value === null || rule?.(value);

const broken = (values, ruleOf) =>
  Object.entries(values ?? {})
    .filter(([name, value]) => value !== undefined && ruleOf(name)?.(value) === false)
    .map(([name, value]) => `${name}: ${JSON.stringify(value)}`);

/** The faults in a rendered tree of host elements, as `screen.toJSON()` gives it. */
export function nativeFaults(node, isInText = false) {
  if (Array.isArray(node)) return node.flatMap((child) => nativeFaults(child, isInText));
  if (isText(node)) return isInText || node === '' ? [] : [`text outside <Text>: ${node}`];
  const { accessibilityState, accessibilityValue, style } = node.props;
  const styles = Object.assign({}, ...[style].flat(Infinity));
  return [
    ...broken(node.props, (name) => orNull(PROPS[name])),
    ...broken({ ...accessibilityState, ...accessibilityValue }, (name) => ACCESSIBILITY[name]),
    ...broken(styles, (name) => orNull(STYLES[name] ?? isLength)),
    ...nativeFaults(node.children ?? [], isInText || node.type === 'Text'),
  ];
}
