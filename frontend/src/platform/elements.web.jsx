// react-native-web gives each element a dozen hooks for touch and layout, and works out its CSS at every draw.
// Most have only a look and a name. Those are plain elements here, with their base styles in index.html.
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { useState } from 'react';
import {
  Pressable as FullPressable,
  Text as FullText,
  View as FullView,
  unstable_createElement as createElement,
} from 'react-native';

const MOST_LOOKS = 2000;
const PLAIN_PROP = /^(children|role|id|aria-\w+|onFocus)$/;

const looks = new Map();

/** The `className` and `style` that react-native-web makes of a style, worked out once. */
function lookOf(base, style) {
  const key = base + JSON.stringify(style);
  if (!looks.has(key)) {
    if (looks.size === MOST_LOOKS) looks.clear();
    const { className = '', style: inline } = createElement('div', { style }).props;
    looks.set(key, { className: `${base} ${className}`, style: inline });
  }
  return looks.get(key);
}

const arePlain = (props) => Object.keys(props).every((name) => PLAIN_PROP.test(name));

export function View({ style, accessible, ...props }) {
  return arePlain(props) ? (
    <div {...props} {...lookOf('view', style)} />
  ) : (
    <FullView {...props} style={style} />
  );
}

/** The browser itself makes room for the keyboard. */
export const KeyboardAvoidingView = ({ behavior, ...props }) => <View {...props} />;

export function Text({ style, numberOfLines: lines, allowFontScaling, maxFontSizeMultiplier, ...props }) {
  if (!arePlain(props)) return <FullText {...props} numberOfLines={lines} style={style} />;
  const Tag = props.role === 'heading' ? `h${props['aria-level']}` : 'span';
  const look =
    lines > 1
      ? lookOf('text lines', [{ WebkitLineClamp: lines }, style])
      : lookOf(lines ? 'text line' : 'text', style);
  return <Tag dir="auto" {...props} {...look} />;
}

export function Glyph({ name, size, color, style }) {
  return (
    <span aria-hidden {...lookOf('text glyph', [{ fontSize: size, color }, style])}>
      {name in glyphs ? String.fromCodePoint(glyphs[name]) : '?'}
    </span>
  );
}

const [AWAY, OVER, DOWN] = [{}, { hovered: true }, { pressed: true }];

function Button({ style, onPress, children, accessibilityState, ...props }) {
  const [pointer, setPointer] = useState(AWAY);
  const hover = ({ pointerType }) => setPointer(pointerType === 'mouse' ? OVER : AWAY);
  return (
    <button
      type="button"
      {...props}
      {...lookOf('view button', style)}
      onClick={onPress}
      onPointerEnter={hover}
      onPointerDown={() => setPointer(DOWN)}
      onPointerUp={hover}
      onPointerLeave={() => setPointer(AWAY)}
    >
      {children(pointer)}
    </button>
  );
}

export const Pressable = (props) =>
  props.role === 'button' ? <Button {...props} /> : <FullPressable {...props} />;
