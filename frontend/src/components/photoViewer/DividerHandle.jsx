import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../Icon';
import { useText } from '../../contexts/LanguageContext';
import { useStyles } from '../../contexts/ThemeContext';
import { within } from './zoom';

const KNOB = 48;
const KEY_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, Home: -Infinity, End: Infinity };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The line between two pictures, in a pane of this `width`. */
export function DividerHandle({ divider: { position, restingPosition, restAt, step }, width }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const drag = Gesture.Pan()
    .minDistance(0)
    .onChange(({ changeX }) => position.set(within(position.get() + changeX / width, 0, 1)))
    .onEnd(() => scheduleOnRN(restAt, position.get()));
  const across = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * width }] }));

  function stepWithKey(event) {
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    event.stopPropagation();
    step(KEY_STEPS[event.key]);
  }

  return (
    <GestureDetector gesture={drag}>
      <Animated.View collapsable={false} style={[styles.divider, across]}>
        <View style={styles.line} />
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={t('checklists.viewer.divider')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(restingPosition * 100)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
          onKeyDown={stepWithKey}
          style={styles.knob}
        >
          <Icon name="unfold-more-vertical" size={28} color="hero" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const makeStyles = ({ colors, radius }) => {
  const raised = { backgroundColor: colors.onBrand, boxShadow: `0 0 6px ${colors.scrim}` };
  return {
    divider: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: -KNOB / 2,
      width: KNOB,
      alignItems: 'center',
      justifyContent: 'center',
      cursor: 'pointer',
    },
    line: { ...raised, position: 'absolute', top: 0, bottom: 0, width: 2 },
    knob: {
      ...raised,
      width: KNOB,
      height: KNOB,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
    },
  };
};
