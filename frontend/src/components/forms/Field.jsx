import { useId, useState } from 'react';
import { useText } from '../../contexts/LanguageContext';
import { useStyles } from '../../contexts/ThemeContext';
import { TARGET } from '../../styles/layout';
import { Icon } from '../Icon';
import { Row, Stack } from '../screen/Layout';
import { Text } from '../Text';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Conflict } from './Conflict';

/** The look and wiring that every boxed input shares. Hand `noteId` to its `Field`. */
export function useControl({ problem, error, hint }) {
  const styles = useStyles(makeStyles);
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const isRefused = Boolean(problem || error);
  return {
    noteId,
    style: [styles.box, isFocused && styles.focused, isRefused && styles.refused],
    textStyle: styles.text,
    inputProps: {
      'aria-invalid': isRefused,
      'aria-describedby': isRefused || hint ? noteId : undefined,
      onFocus: () => setFocused(true),
      onBlur: () => setFocused(false),
    },
  };
}

export const labelIn = (options) => (value) => options.find((option) => option.value === value)?.label;

/** A label above its control, and under it the `problem` (`{ code, count? }`), an `error` text, or the `hint`. */
export function Field({ label, optional, hint, problem, error, noteId, showValue, style, children }) {
  const { t } = useText();
  const isConflict = problem?.code === 'changed_meanwhile';
  const refusal = error || (problem && !isConflict && t(`problems.${problem.code}`, problem));
  useAnnouncement(refusal);
  return (
    <Stack gap={6} style={style}>
      {Boolean(label) && (
        <Row justify="space-between" align="baseline" wrap style={{ rowGap: 0 }}>
          <Text weight="semibold">{label}</Text>
          {optional && <Text variant="secondary">{t('ui.optional')}</Text>}
        </Row>
      )}
      {children}
      {isConflict && <Conflict problem={problem} showValue={showValue} />}
      {refusal ? (
        <Row id={noteId} role="alert" gap={4} align="flex-start">
          <Icon name="alert-circle" size={18} tone="red" />
          <Text variant="secondary" weight="medium" tone="red">
            {refusal}
          </Text>
        </Row>
      ) : (
        Boolean(hint) && (
          <Text id={noteId} variant="secondary">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

const makeStyles = ({ colors, tones, radius, type }) => ({
  box: {
    minHeight: TARGET,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  text: { ...type.input, color: colors.text },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -1, outlineColor: colors.link },
  refused: { borderColor: tones.red.fg, outlineColor: tones.red.fg },
});
