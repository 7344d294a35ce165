import { needsPhoto } from '@tenant-housing/common/rules/checklists';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Banner, Button, EmptyState, IconButton, QueryState, Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRoomChecklist } from '../../../services/checklists';
import { CaptureRun } from '../camera/CaptureRun';
import { ItemsByArea } from '../components/ItemsByArea';
import { PhotoProgress } from '../components/PhotoProgress';
import { placeOf } from '../placeOf';

/** A room's reference photos, from where the camera runs through those that are lacking, all, or one. */
export function ReferenceCaptureScreen({ route, navigation }) {
  const { t } = useText();
  const { roomId } = route.params;
  const { query, items } = useRoomChecklist(roomId);
  const [runIds, setRunIds] = useState(null);
  const isFocused = useIsFocused();
  const place = placeOf(t, query.data);
  const lacking = items.filter(needsPhoto);
  const photograph = (chosen) => setRunIds(chosen.map(({ id }) => id));
  const editChecklist = () => navigation.navigate('RoomChecklist', { roomId });

  const footer =
    lacking.length > 0 ? (
      <Button
        size="large"
        icon="camera"
        label={t('checklists.capture.start', { count: lacking.length })}
        onPress={() => photograph(lacking)}
      />
    ) : (
      <Button
        size="large"
        variant="outline"
        icon="camera-retake-outline"
        label={t('checklists.capture.retakeAll')}
        onPress={() => photograph(items)}
      />
    );

  return (
    <Screen
      title={t('checklists.capture.title')}
      subtitle={place}
      right={
        <IconButton
          icon="playlist-edit"
          color="onBrand"
          label={t('checklists.room.edit')}
          onPress={editChecklist}
        />
      }
      top={items.length > 0 && <PhotoProgress items={items} />}
      footer={items.length > 0 && footer}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() =>
          items.length === 0 ? (
            <EmptyState
              icon="format-list-checks"
              title={t('checklists.room.empty')}
              message={t('checklists.room.emptyHint')}
              action={{ label: t('checklists.room.edit'), onPress: editChecklist }}
            />
          ) : (
            <>
              {lacking.length === 0 && (
                <Banner
                  tone="green"
                  title={t('checklists.capture.complete')}
                  message={t('checklists.capture.completeHint')}
                />
              )}
              <ItemsByArea items={items} onPress={(item) => photograph([item])} />
            </>
          )
        }
      </QueryState>
      {runIds && isFocused && (
        <CaptureRun items={items} itemIds={runIds} place={place} onClose={() => setRunIds(null)} />
      )}
    </Screen>
  );
}
