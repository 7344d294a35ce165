import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, PagedList, Row, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { Grid, Legend, Weeks } from './Frame';
import { RoomRow } from './RoomRow';
import { createScale } from './scale';
import { TimelineSkeleton } from './TimelineSkeleton';

const typeOf = (row) => (row.isHeading ? 'heading' : 'room');

const withHeadings = (rooms) =>
  rooms.flatMap((room, index) =>
    room.propertyId === rooms[index - 1]?.propertyId
      ? [room]
      : [{ isHeading: true, id: room.propertyId, name: room.propertyName }, room],
  );

function PropertyHeading({ name, counts, todayAt }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  return (
    <Row justify="space-between" style={styles.heading}>
      <View style={[StyleSheet.absoluteFill, styles.shade]} />
      <Text variant="secondary" weight="semibold" color="text" heading={2} numberOfLines={1}>
        {name}
      </Text>
      {counts && <Text variant="caption">{`${counts.city} · ${t('portfolio.occupancy', counts)}`}</Text>}
      {todayAt && (
        <View style={[styles.todayAnchor, { left: todayAt - 60 }]}>
          <Text variant="pill" color="card" style={styles.today}>
            {t('portfolio.timeline.today')}
          </Text>
        </View>
      )}
    </Row>
  );
}

/** Rooms by weeks. Only the rows in sight are drawn, and more are fetched on the way down. */
export function RoomTimeline({ rooms, summary, firstDay, today, period, proposals, selection, empty }) {
  const styles = useStyles(makeStyles);
  const { t, format } = useText();
  const [width, setWidth] = useState(0);
  const scale = useMemo(() => createScale(firstDay, width), [firstDay, width]);
  const rows = useMemo(() => withHeadings(rooms.items), [rooms.items]);
  const counts = useMemo(
    () => new Map(summary?.properties.map((property) => [property.id, property])),
    [summary],
  );
  const todaysPlace = scale.place({ start: today, end: today });
  const todayAt = todaysPlace && todaysPlace.left + todaysPlace.width / 2;

  const renderItem = ({ item, index }) =>
    item.isHeading ? (
      <PropertyHeading name={item.name} counts={counts.get(item.id)} todayAt={index === 0 && todayAt} />
    ) : (
      <RoomRow room={item} {...{ scale, today, period, proposals, selection }} />
    );
  // A screen that is covered by another measures as nothing.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);

  return (
    <Card flush style={styles.fill}>
      <View style={styles.fill} onLayout={measure}>
        {width > 0 && (
          <>
            <Weeks {...{ scale, period, today }} />
            <View style={styles.fill}>
              {rows.length > 0 && <Grid {...{ scale, period, todayAt }} />}
              <PagedList
                flush
                fullWidth
                skeleton={<TimelineSkeleton />}
                gap={0}
                query={rooms}
                items={rows}
                getItemType={typeOf}
                {...{ renderItem, empty }}
              />
            </View>
          </>
        )}
      </View>
      <Legend hasProposals={proposals.length > 0}>
        {period && summary
          ? t('portfolio.free.count', {
              count: summary.free,
              period: format.period(period.start, period.end),
            })
          : t('portfolio.timeline.hint')}
      </Legend>
    </Card>
  );
}

const makeStyles = ({ colors }) => ({
  fill: { flex: 1 },
  heading: { minHeight: 30, paddingHorizontal: 16 },
  shade: { backgroundColor: colors.text, opacity: 0.05 },
  todayAnchor: { position: 'absolute', width: 120, alignItems: 'center' },
  today: {
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 10,
    backgroundColor: colors.text,
  },
});
