import { dotted } from '@tenant-housing/common/text/names';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Card, Dense, Icon, IconButton, PagedList, Text, Touchable } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { useTextScale } from '../../../platform/layout/textScale';
import { Axis, Grid, TodayLine } from './Axis';
import { DraftCaption } from './DraftPreview';
import { Help } from './Help';
import { RoomRow } from './RoomRow';
import { createScale } from './scale';
import { TimelineSkeleton } from './TimelineSkeleton';
import { useEditor } from './useEditor';

const typeOf = (row) => (row.isHeading ? 'heading' : 'room');

function PropertyHeading({ name, isFolded, counts, height, onPress }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  return (
    <View role="heading" aria-level={2}>
      <Touchable aria-expanded={!isFolded} onPress={onPress} style={[styles.heading, { minHeight: height }]}>
        <Icon name={isFolded ? 'menu-right' : 'menu-down'} color="text" style={styles.arrow} />
        <Text variant="secondary" weight="semibold" color="text" numberOfLines={1}>
          {name}
        </Text>
        {counts && (
          <Text variant="secondary" numberOfLines={1}>
            {dotted([counts.city, t('portfolio.occupancy', counts)])}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

/** Rooms by days. Only the rows in sight are rendered, and more are fetched on the way down. */
export function RoomTimeline({ portfolio, proposals, selection, empty }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const isStaff = useSession().user.role === 'staff';
  const textScale = useTextScale();
  const {
    summary,
    firstDay,
    zoom,
    today,
    period,
    scope: { project },
  } = portfolio;
  const [width, setWidth] = useState(0);
  const scale = useMemo(
    () => createScale({ start: firstDay, zoom, width, textScale }),
    [firstDay, zoom, width, textScale],
  );
  const { rows, unfoldedRooms, query, areAllFolded, toggle, toggleAll } = portfolio.folding;
  const [editor, dialog] = useEditor(unfoldedRooms);

  const renderItem = ({ item }) =>
    item.isHeading ? (
      <PropertyHeading
        {...item}
        counts={summary.data?.properties.find(({ id }) => id === item.id)}
        height={scale.headingHeight}
        onPress={() => toggle(item.id)}
      />
    ) : (
      <RoomRow room={item} {...{ scale, today, period, project, proposals, selection, isStaff, editor }} />
    );
  // A screen that is covered by another measures as nothing.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);

  return (
    <View style={styles.fill}>
      <Card flush style={styles.fill}>
        <View style={styles.fill} onLayout={measure}>
          {width > 0 && (
            <>
              <Axis {...{ scale, period, today }}>
                <Dense>
                  <IconButton
                    icon={areAllFolded ? 'unfold-more-horizontal' : 'unfold-less-horizontal'}
                    label={areAllFolded ? t('portfolio.timeline.unfoldAll') : t('portfolio.timeline.foldAll')}
                    disabled={!toggleAll}
                    onPress={toggleAll}
                  />
                  <Help />
                </Dense>
              </Axis>
              <View style={styles.fill}>
                {rows.length > 0 && <Grid {...{ scale, period }} />}
                <PagedList
                  flush
                  fullWidth
                  skeleton={<TimelineSkeleton />}
                  gap={0}
                  items={rows}
                  getItemType={typeOf}
                  {...{ query, renderItem, empty }}
                />
                {rows.length > 0 && <TodayLine {...{ scale, today }} />}
              </View>
            </>
          )}
        </View>
      </Card>
      <DraftCaption editor={editor} />
      {dialog}
    </View>
  );
}

const makeStyles = ({ tones }) => ({
  fill: { flex: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 8,
    backgroundColor: tones.neutral.bg,
    outlineOffset: -2,
  },
  arrow: { marginRight: -10 },
});
