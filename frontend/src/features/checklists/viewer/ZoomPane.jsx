import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Photo } from '../../../components/photos';
import { useWheel } from '../../../platform/inputs/useWheel';

const WHEEL_SPEED = 0.002;
const SWIPE_DISTANCE = 60;

/** A photo as `zoom` shows it. */
export function ZoomedPhoto({ photo, label, zoom: { view, size, noteShape } }) {
  const transform = [
    { translateX: view.x * size.width },
    { translateY: view.y * size.height },
    { scale: view.scale },
  ];
  return (
    <Photo
      photo={photo}
      size="full"
      fit="contain"
      onLoad={({ source }) => noteShape(photo, source)}
      label={label}
      style={[styles.photo, size, { transform }]}
    />
  );
}

/**
 * Turns pinches, drags, double taps and the wheel into `zoom`.
 * While the picture is whole, a drag or a tap goes to `onPoint(fractionOfWidth)` and a swipe to `onSwipe(±1)`.
 * `overlay` lies over the pane and takes its own touches.
 */
export function ZoomPane({ zoom, onPoint, onSwipe, overlay, children }) {
  const pane = useRef(null);
  const { size, setSize } = zoom;
  const pointAt = (x, y) => ({ x: x / size.width - 0.5, y: y / size.height - 0.5 });

  useWheel(pane, ({ distance, x, y }) => zoom.scaleBy(Math.exp(-distance * WHEEL_SPEED), pointAt(x, y)));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => zoom.scaleBy(scaleChange, pointAt(focalX, focalY)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ x, changeX, changeY, numberOfPointers }) => {
      if (zoom.isZoomed) zoom.panBy({ x: changeX / size.width, y: changeY / size.height });
      else if (numberOfPointers === 1) onPoint?.(x / size.width);
    })
    .onEnd(({ translationX }) => {
      if (!zoom.isZoomed && Math.abs(translationX) > SWIPE_DISTANCE) onSwipe?.(-Math.sign(translationX));
    });
  const tap = () => Gesture.Tap().runOnJS(true).maxDistance(16);
  const taps = Gesture.Exclusive(
    tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => zoom.toggleAt(pointAt(x, y))),
    tap().onStart(({ x }) => onPoint?.(x / size.width)),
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
  photo: { position: 'absolute', borderRadius: 0, backgroundColor: 'transparent' },
});
