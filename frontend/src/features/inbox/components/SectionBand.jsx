import { Row, SectionHeader, Text, useIsWide } from '../../../components';
import { useStyles } from '../../../contexts/ThemeContext';

/** The heading of a section of the inbox: above its card on a phone, and a band across the pane when wide. */
export function SectionBand({ title, count, isFirst }) {
  const styles = useStyles(makeStyles);
  if (!useIsWide())
    return (
      <SectionHeader title={title} detail={count} style={{ marginTop: isFirst ? 0 : 16, marginBottom: 8 }} />
    );
  return (
    <Row justify="space-between" style={styles.band}>
      <Text variant="label" heading={2}>
        {title}
      </Text>
      {Boolean(count) && <Text variant="label">{count}</Text>}
    </Row>
  );
}

const makeStyles = ({ tones }) => ({
  band: { paddingHorizontal: 12, paddingVertical: 8, backgroundColor: tones.neutral.bg },
});
