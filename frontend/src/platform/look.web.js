// Turns a React Native style into CSS, with the part of react-native-web that knows how.
// Its own StyleSheet makes a rule for each property, which took an eighth of the app's start.
import createReactDOMStyle from 'react-native-web/dist/exports/StyleSheet/compiler/createReactDOMStyle';
import hyphenate from 'react-native-web/dist/exports/StyleSheet/compiler/hyphenateStyleName';
import { preprocess } from 'react-native-web/dist/exports/StyleSheet/preprocess';

const MOST_LOOKS = 2000;
// These may be worked out from data, and take any value. In a rule, each value would stay for good.
const INLINE = /^((min|max)?(width|height)|top|right|bottom|left|transform|opacity|flex|flexGrow)$/i;

const { sheet } = document.head.appendChild(document.createElement('style'));
const classNames = new Map();
const looks = new Map();

/** As in React Native, `flexGrow` outranks `flex` and `rowGap` outranks `gap`, whichever is written first. */
function flatten(style) {
  const flat = { flex: null, gap: null };
  for (const part of [style].flat(Infinity)) {
    for (const name in part || {}) if (part[name] !== undefined) flat[name] = part[name];
  }
  return flat;
}

function classOf(declarations) {
  if (!classNames.has(declarations)) {
    const name = `look${classNames.size}`;
    sheet.insertRule(`.${name} {${declarations}}`, classNames.size);
    classNames.set(declarations, name);
  }
  return classNames.get(declarations);
}

function compile(base, style) {
  const css = createReactDOMStyle(preprocess(flatten(style)), true);
  const inline = {};
  let declarations = '';
  for (const name in css) {
    if (INLINE.test(name)) inline[name] = css[name];
    else declarations += `${hyphenate(name)}: ${css[name]};`;
  }
  return { className: `${base} ${classOf(declarations)}`, style: inline };
}

/** The `className` and `style` of an element. `base` names its classes in index.html. */
export function lookOf(base, style) {
  const key = base + JSON.stringify(style);
  if (!looks.has(key)) {
    if (looks.size === MOST_LOOKS) looks.clear();
    looks.set(key, compile(base, style));
  }
  return looks.get(key);
}
