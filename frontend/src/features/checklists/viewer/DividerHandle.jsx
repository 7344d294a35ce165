import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';

const KNOB = 48;
const KEY_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, Home: -Infinity, End: Infinity };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The line between two pictures, `position` of the way across. It calls `onDrag(fraction)` and `onStep(steps)`. */
export function DividerHandle({ position, width, onDrag, onStep }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX }) => onDrag(changeX / width));

  function stepWithKey(event) {
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    event.stopPropagation();
    onStep(KEY_STEPS[event.key]);
  }

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={[styles.divider, { left: position * width - KNOB / 2 }]}>
        <View style={styles.line} />
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={t('checklists.viewer.divider')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(position * 100)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
          onKeyDown={stepWithKey}
          style={styles.knob}
        >
          <Icon name="unfold-more-vertical" size={28} color="hero" />
        </View>
      </View>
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
