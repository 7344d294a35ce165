import { dotted } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Checkbox, Chip, Row, SectionHeader, SkeletonList, Stack, Text } from '../../../components';
import { usePageInsets } from '../../../components/screen/scrolling';
import { useText } from '../../../contexts/LanguageContext';
import { LongList } from '../../../platform/layout/LongList';
import { PreviewRow } from './PreviewRow';

// A shorter list shows its faults without a filter.
const LONG_LIST = 6;

const keyByLine = ({ line }) => String(line);
const awaitsChangeover = ({ errors }) => errors.some(({ code }) => code === 'changeover');

function Summary({ list, title, showsFaults, onShowFaults }) {
  const { t } = useText();
  const { rows, ready, faulty, values } = list;
  const unchanged = rows.filter(({ action }) => action === 'unchanged').length;
  const counts = [
    ready.length > 0 && t('crew.list.ready', { count: ready.length }),
    unchanged > 0 && t('crew.list.asBefore', { count: unchanged }),
    faulty.length > 0 && t('crew.list.toFix', { count: faulty.length }),
  ];
  return (
    <>
      {(values.endEarlierStays || rows.some(awaitsChangeover)) && (
        <Checkbox
          label={t('crew.list.endEarlier')}
          hint={t('crew.list.endEarlierHint')}
          value={values.endEarlierStays}
          onChange={(endEarlierStays) => list.set({ endEarlierStays })}
        />
      )}
      <View role="status">
        <SectionHeader title={title} detail={dotted(counts)} />
      </View>
      {faulty.length > 0 && rows.length > LONG_LIST && (
        <Row>
          <Chip
            icon="alert-circle-outline"
            label={t('crew.list.onlyToFix')}
            selected={showsFaults}
            onPress={() => onShowFaults(!showsFaults)}
          />
        </Row>
      )}
    </>
  );
}

/**
 * `children` (the list's source and settings) above its rows. `describe(row)` gives the texts of a `PreviewRow`,
 * and `Editor` is the dialog that corrects one.
 */
export function ListPreview({ list, title, describe, Editor, children }) {
  const { t } = useText();
  const { column } = usePageInsets();
  const [wantsFaults, setWantsFaults] = useState(false);
  const [editedLine, setEditedLine] = useState(null);
  const showsFaults = wantsFaults && list.faulty.length > 0;
  const edited = list.rows.find(({ line }) => line === editedLine);

  function finishEditing(correction) {
    list.correct(editedLine, correction);
    setEditedLine(null);
  }

  return (
    <>
      <LongList
        data={showsFaults ? list.faulty : list.rows}
        keyExtractor={keyByLine}
        renderItem={({ item, index }) => (
          <View style={column}>
            <PreviewRow
              row={item}
              list={list}
              isFirst={index === 0}
              {...describe(item)}
              onEdit={() => setEditedLine(item.line)}
            />
          </View>
        )}
        ListHeaderComponent={
          <Stack style={[column, { paddingTop: 12, paddingBottom: 4 }]}>
            {children}
            {list.rows.length > 0 && (
              <Summary {...{ list, title, showsFaults }} onShowFaults={setWantsFaults} />
            )}
          </Stack>
        }
        ListFooterComponent={
          <View style={[column, { paddingVertical: 12 }]}>
            {list.rows.length === 0 && list.isUpdating && list.hasSource && <SkeletonList rows={3} />}
            {list.leftOutCount > 0 && (
              <Row justify="space-between" wrap>
                <Text variant="secondary">{t('crew.list.takenOut', { count: list.leftOutCount })}</Text>
                <Button variant="text" label={t('crew.list.putBack')} onPress={list.putBack} />
              </Row>
            )}
          </View>
        }
      />
      {edited && (
        <Editor row={edited} list={list} onFinish={finishEditing} onClose={() => setEditedLine(null)} />
      )}
    </>
  );
}
