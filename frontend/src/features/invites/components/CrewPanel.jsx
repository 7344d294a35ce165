import { useEffect } from 'react';
import { View } from 'react-native';
import { IconButton, Row, Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { isReady } from '../lists/rows';
import { CrewFooter, CrewList, useCrewList } from './CrewList';

/**
 * Inviting a crew beside the timeline. `period` and `companyId` are starting values, and `onProposals` hears of
 * the stays that confirming would book or change.
 */
export function CrewPanel({ period, companyId, onClose, onProposals }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const list = useCrewList({ ...period, companyId: companyId === 'none' ? null : companyId });
  const { rows } = list;

  useEffect(() => {
    onProposals(
      rows
        .filter((row) => isReady(row) && (row.action !== 'changed' || row.previous))
        .map(({ line, roomId, name, start, end }) => ({ line, roomId, name, start, end })),
    );
    return () => onProposals([]);
  }, [rows, onProposals]);

  return (
    <View role="complementary" aria-label={t('crew.crew.title')} style={styles.panel}>
      <Row style={styles.heading}>
        <Stack gap={0} grow>
          <Text variant="header" heading={2}>
            {t('crew.crew.title')}
          </Text>
          <Text variant="secondary">{t('crew.crew.promise')}</Text>
        </Stack>
        <IconButton icon="close" label={t('ui.close')} onPress={onClose} />
      </Row>
      <CrewList list={list} autoFocus />
      <Stack gap={8} style={styles.footer}>
        <CrewFooter list={list} onFinished={onClose} />
      </Stack>
    </View>
  );
}

const makeStyles = ({ colors }) => ({
  panel: { flex: 1, backgroundColor: colors.card },
  heading: { paddingTop: 16, paddingLeft: 20, paddingRight: 10 },
  footer: { paddingHorizontal: 20, paddingVertical: 14, borderTopWidth: 1, borderColor: colors.divider },
});
