import { Card } from '../../../components/Card';
import { useStyles } from '../../../contexts/ThemeContext';

/** The outlined card that holds what matters most: the door code, or the day on which it comes. */
export function FeatureCard(props) {
  return <Card {...props} style={useStyles(makeStyles).card} />;
}

const makeStyles = ({ colors, radius }) => ({
  card: { padding: 14, borderWidth: 2, borderColor: colors.progress, borderRadius: radius.feature },
});
