import { mayBeDoubleTap } from '../../platform/inputs/doubleTap';

// Sooner than anyone can read what has appeared, and nearer than the next row of a list.
const DOUBLE_TAP = { milliseconds: 400, points: 20 };

// Shared by all controls, since the second tap often lands on another one than the first.
let lastTap = {};

function isSecondTap(nativeEvent) {
  const { pageX, pageY, timestamp = nativeEvent.timeStamp } = nativeEvent;
  const isSecond =
    mayBeDoubleTap(nativeEvent) &&
    timestamp - lastTap.timestamp < DOUBLE_TAP.milliseconds &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP.points;
  if (!isSecond) lastTap = { pageX, pageY, timestamp };
  return isSecond;
}

/** `onPress`, but not for the second half of a double tap. */
export const ignoreSecondTap = (onPress) =>
  onPress && ((event) => (event?.nativeEvent && isSecondTap(event.nativeEvent) ? undefined : onPress(event)));
