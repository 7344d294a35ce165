import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Photo } from '../photos/Photo';
import { useWheel } from '../../platform/inputs/useWheel';
import { panned, within, zoomed } from './zoom';

const WHEEL_SPEED = 0.002;
const WHEEL_REST = 100;
const SWIPE_DISTANCE = 60;
const TAP_SLACK = 16;

function pointIn(size, x, y) {
  'worklet';
  return { x: x / size.width - 0.5, y: y / size.height - 0.5 };
}

/** A photo as `zoom` shows it. */
export function ZoomedPhoto({ photo, label, zoom: { view, size, noteShape } }) {
  const inView = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    return { transform: [{ translateX: x * size.width }, { translateY: y * size.height }, { scale }] };
  });
  return (
    <Animated.View style={[styles.layer, size, inView]}>
      <Photo
        photo={photo}
        size="full"
        fit="contain"
        onLoad={({ source }) => noteShape(photo, source)}
        label={label}
        style={styles.photo}
      />
    </Animated.View>
  );
}

/**
 * Turns pinches, drags, double taps and the wheel into `zoom`.
 * While the picture is whole, a drag or a tap moves the `divider`, and a swipe goes to `onSwipe(±1)`.
 * `overlay` lies over the pane and takes its own touches.
 */
export function ZoomPane({ zoom, divider = {}, onSwipe, overlay, children }) {
  const pane = useRef(null);
  const wheelTimer = useRef(null);
  const { view, cover, size, setSize, setRestingScale } = zoom;
  const { position, restAt } = divider;

  useWheel(pane, ({ distance, x, y }) => {
    view.set(zoomed(view.get(), Math.exp(-distance * WHEEL_SPEED), pointIn(size, x, y), cover));
    clearTimeout(wheelTimer.current);
    wheelTimer.current = setTimeout(() => setRestingScale(view.get().scale), WHEEL_REST);
  });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      view.set(zoomed(view.get(), scaleChange, pointIn(size, focalX, focalY), cover)),
    )
    .onEnd(() => scheduleOnRN(setRestingScale, view.get().scale));
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ x, changeX, changeY, numberOfPointers }) => {
      const by = { x: changeX / size.width, y: changeY / size.height };
      if (view.get().scale > 1) view.set(panned(view.get(), by, cover));
      else if (numberOfPointers === 1) position?.set(within(x / size.width, 0, 1));
    })
    .onEnd(({ translationX }) => {
      const isSwipe = view.get().scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (position) scheduleOnRN(restAt, position.get());
      else if (onSwipe && isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const taps = Gesture.Exclusive(
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TAP_SLACK)
      .numberOfTaps(2)
      .onStart(({ x, y }) => zoom.toggleAt(pointIn(size, x, y))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TAP_SLACK)
      .onStart(({ x }) => restAt?.(x / size.width)),
  );

  return (
    <View
      ref={pane}
      testID="zoomPane"
      style={styles.pane}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {size && (
        <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, taps)}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <View style={styles.content}>{children}</View>
          </View>
        </GestureDetector>
      )}
      {size && overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden' },
  // Out of the pointer's reach, or a mouse would drag the picture out of the page.
  content: { flex: 1, pointerEvents: 'none' },
  layer: { position: 'absolute' },
  photo: { flex: 1, borderRadius: 0, backgroundColor: 'transparent' },
});
