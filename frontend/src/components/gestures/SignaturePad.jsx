import { useImperativeHandle, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';
import { useStyles } from '../../contexts/ThemeContext';
import { themes } from '../../styles/themes';
import { INK, PAPER } from './paper';

const pointOf = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

// The first point comes twice, so that a tap leaves a dot.
const pathOf = (strokes) => strokes.map((points) => `M${points[0]}L${points.join('L')}`).join('');

/** `onChange` is a state setter for `strokes`. The `ref` has `toPicture()`, which resolves with a data URI. */
export function SignaturePad({ label, strokes, onChange, ref }) {
  const styles = useStyles(makeStyles);
  const drawing = useRef(null);

  useImperativeHandle(ref, () => ({
    async toPicture() {
      const base64 = await new Promise((resolve) => drawing.current.toDataURL(resolve));
      return `data:image/png;base64,${base64.replace(/\s/g, '')}`;
    },
  }));

  // It takes the touch at the first movement, before the page can begin to scroll.
  const pen = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('signature')
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin((touch) => onChange((drawn) => [...drawn, [pointOf(touch)]]))
        .onUpdate((touch) =>
          onChange((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), pointOf(touch)]]),
        ),
    [onChange],
  );

  return (
    <GestureDetector gesture={pen}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.pad}>
        <Svg ref={drawing} width="100%" height="100%">
          <Rect width="100%" height="100%" fill={PAPER} />
          <Path
            d={pathOf(strokes)}
            fill="none"
            stroke={INK}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <View style={styles.line} />
      </View>
    </GestureDetector>
  );
}

const makeStyles = ({ colors, radius }) => ({
  pad: {
    height: 180,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: PAPER,
  },
  line: {
    position: 'absolute',
    left: 20,
    right: 20,
    bottom: 40,
    height: 1,
    backgroundColor: themes.light.tones.neutral.border,
    pointerEvents: 'none',
  },
});
