import { useStyles } from '../../contexts/ThemeContext';
import { tooltip } from '../../platform/inputs/tooltip';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { useControlHeight } from './density';
import { Touchable } from './Touchable';

/** `label` is its only name for a screen reader, so it should also tell the `badge` count. A browser shows it under the mouse. */
export function IconButton({ icon, label, color = 'secondary', badge, outlined, style, ...props }) {
  const styles = useStyles(makeStyles);
  const size = useControlHeight();
  return (
    <Touchable
      aria-label={label}
      {...tooltip(label)}
      {...props}
      style={[styles.button, { minWidth: size, minHeight: size }, outlined && styles.outlined, style]}
    >
      <Icon name={icon} size={Math.min(24, size - 8)} color={color} />
      <Badge count={badge} ring="onBrand" style={styles.badge} />
    </Touchable>
  );
}

const makeStyles = ({ colors, radius }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  outlined: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  badge: { position: 'absolute', top: 0, right: -2 },
});
