// react-native-web gives each element a dozen hooks for touch and layout, and works out its CSS at every draw.
// Most have only a look and a name. Those are plain elements here, with their base styles in index.html.
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { useImperativeHandle, useRef, useState } from 'react';
import { FullPressable, FullText, FullView } from './fullElements.web';
import { lookOf } from './look.web';

export { ActivityIndicator, StyleSheet } from './fullElements.web';

const PLAIN_PROP = /^(children|role|id|aria-\w+|onFocus)$/;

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

export function Text({
  style,
  numberOfLines: lines,
  selectable = true,
  allowFontScaling,
  adjustsFontSizeToFit,
  maxFontSizeMultiplier,
  ...props
}) {
  if (!arePlain(props)) return <FullText {...props} numberOfLines={lines} style={style} />;
  const Tag = props.role === 'heading' ? `h${props['aria-level']}` : 'span';
  const base = selectable ? 'text' : 'text unselectable';
  const look =
    lines > 1
      ? lookOf(`${base} lines`, [{ WebkitLineClamp: lines }, style])
      : lookOf(lines ? `${base} line` : base, style);
  return <Tag dir="auto" {...props} {...look} />;
}

export function Glyph({ name, size, color, style }) {
  return (
    <span aria-hidden {...lookOf('text glyph unselectable', [{ fontSize: size, color }, style])}>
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

/** For the pointer alone: the keyboard and screen readers need a button beside it. */
const Picture = ({ style, onPress, ...props }) => (
  <div {...props} {...lookOf('view button', style)} onClick={onPress} />
);

export function Pressable(props) {
  const Element = { button: Button, img: Picture }[props.role] ?? FullPressable;
  return <Element {...props} />;
}

/** A browser has no pull to refresh inside a page. A `ScrollView` draws itself as this one's child. */
export const RefreshControl = ({ children }) => children;

/** A screen's scrolling part. */
export function PageScroll({ ref, contentContainerStyle, children }) {
  const page = useRef(null);
  useImperativeHandle(ref, () => {
    const scrollTo = ({ y, animated = true }) =>
      page.current.scroll({ top: y, behavior: animated ? 'smooth' : 'auto' });
    return { scrollTo, scrollToEnd: () => scrollTo({ y: page.current.scrollHeight }) };
  }, []);
  return (
    <div ref={page} tabIndex={0} className="view page">
      <div {...lookOf('view', contentContainerStyle)}>{children}</div>
    </div>
  );
}
