import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { TARGET, useIsWide, useRoomForText } from '../../styles/layout';
import { Icon } from '../Icon';
import { Row, Stack } from '../screen/Layout';
import { Text } from '../Text';
import { Touchable } from '../controls/Touchable';
import { Field, labelIn } from './Field';

function Tile({ label, icon, tone = 'green', isChosen, ...props }) {
  const styles = useStyles(makeStyles);
  const { fg, bg } = useTheme().tones[tone];
  // A label of several words wraps to two lines before its tile takes a row of its own.
  const room = useRoomForText(88);
  const sharesEvenly = useIsWide() || label.includes(' ');
  const ink = isChosen ? fg : 'text';
  const chosen = { backgroundColor: bg, borderColor: fg, boxShadow: `inset 0 0 0 1px ${fg}` };
  return (
    <Touchable
      {...props}
      style={[styles.tile, icon && styles.underIcon, sharesEvenly && room, isChosen && chosen]}
    >
      {icon && <Icon name={icon} size={24} color={ink} />}
      <Text variant="button" color={ink} align="center">
        {label}
      </Text>
      {isChosen && <Icon name="check-circle" size={icon ? 18 : 14} color={ink} style={styles.tick} />}
    </Touchable>
  );
}

function Line({ label, detail, isChosen, role, disabled, onPress }) {
  const styles = useStyles(makeStyles);
  return (
    <Touchable {...{ role, disabled, onPress }} aria-checked={isChosen} style={styles.line}>
      <Icon
        name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        color={isChosen ? 'link' : 'outline'}
      />
      <Stack gap={0} grow>
        <Text weight={isChosen ? 'semibold' : 'regular'}>{label}</Text>
        {Boolean(detail) && <Text variant="secondary">{detail}</Text>}
      </Stack>
    </Touchable>
  );
}

/** One of a few `options`: tiles of `{ value, label, icon?, tone? }`, or a `list` of `{ value, label, detail? }`. */
export function ChoiceGroup({ options, value, onChange, list, disabled, ...field }) {
  const [Group, Choice] = list ? [Stack, Line] : [Row, Tile];
  return (
    <Field {...field} showValue={labelIn(options)}>
      <Group
        role="radiogroup"
        aria-label={field.label}
        align="stretch"
        {...(list ? { gap: 0 } : { wrap: true })}
      >
        {options.map(({ value: own, ...option }) => (
          <Choice
            key={String(own)}
            {...option}
            role="radio"
            aria-checked={own === value}
            isChosen={own === value}
            disabled={disabled}
            onPress={() => onChange(own)}
          />
        ))}
      </Group>
    </Field>
  );
}

const makeStyles = ({ colors, radius }) => ({
  tile: {
    minHeight: TARGET,
    minWidth: '30%',
    maxWidth: '100%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 11,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  underIcon: { justifyContent: 'flex-start' },
  tick: { position: 'absolute', top: 4, right: 4 },
  line: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
});
