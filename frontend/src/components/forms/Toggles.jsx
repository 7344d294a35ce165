import { View } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext';
import { TARGET } from '../../styles/layout';
import { Icon } from '../Icon';
import { Stack } from '../screen/Layout';
import { Text } from '../Text';
import { Touchable } from '../controls/Touchable';
import { Field } from './Field';

/** The whole line is the target, not only the mark. */
function Toggle({ role, before, after, label, hint, value, onChange, disabled, ...field }) {
  const styles = useStyles(makeStyles);
  return (
    <Field {...field}>
      <Touchable
        role={role}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.line}
      >
        {before}
        <Stack gap={0} grow>
          <Text weight="medium">{label}</Text>
          {Boolean(hint) && <Text variant="secondary">{hint}</Text>}
        </Stack>
        {after}
      </Touchable>
    </Field>
  );
}

export function Checkbox(props) {
  const mark = props.value ? (
    <Icon name="checkbox-marked" size={24} color="link" />
  ) : (
    <Icon name="checkbox-blank-outline" size={24} color="outline" />
  );
  return <Toggle role="checkbox" before={mark} {...props} />;
}

export function Switch(props) {
  const styles = useStyles(makeStyles);
  const track = (
    <View style={[styles.track, props.value && styles.on]}>
      <View style={styles.thumb}>{props.value && <Icon name="check" size={16} color="brand" />}</View>
    </View>
  );
  return <Toggle role="switch" after={track} {...props} />;
}

const makeStyles = ({ colors, radius }) => ({
  line: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 4,
    borderRadius: radius.control,
  },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.onBrand,
  },
});
