import { needsPhoto } from '@tenant-housing/common/rules/checklists';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Banner, Button, EmptyState, IconButton, QueryState, Screen } from '../../../components';
import { DarkroomModal } from '../../../components/photoViewer/Darkroom';
import { useText } from '../../../contexts/LanguageContext';
import { useRoomChecklist } from '../../../services/checklists';
import { usePhotosAhead } from '../../../services/photos/usePhotosAhead';
import { CaptureRun } from '../camera/CaptureRun';
import { NextRoomButton } from '../components/NextRoomButton';
import { PhotoGrid } from '../components/PhotoGrid';
import { PhotoProgress } from '../components/PhotoProgress';
import { placeOf } from '../placeOf';
import { PhotoViewer } from '../../../components/gestures';

/** A room's reference photos, from where the camera runs through those that are lacking, all, or one. */
export function ReferenceCaptureScreen({ route, navigation }) {
  const { t, format } = useText();
  const { roomId } = route.params;
  const { query, items } = useRoomChecklist(roomId);
  const [runIds, setRunIds] = useState(null);
  const [viewedId, setViewedId] = useState(null);
  const isFocused = useIsFocused();
  const place = placeOf(t, query.data);
  const lacking = items.filter(needsPhoto);
  // The camera lays these over its view, also where there is no signal.
  usePhotosAhead(lacking.map((item) => item.referencePhotoKey));
  const photographed = items.filter((item) => item.referencePhotoKey);
  const isViewing = viewedId !== null && photographed.length > 0;
  const isCapturing = runIds !== null;
  const open = (item) => (needsPhoto(item) ? photograph([item]) : setViewedId(item.id));
  const editChecklist = () => navigation.navigate('RoomChecklist', { roomId });

  function photograph(chosen) {
    setViewedId(null);
    setRunIds(chosen.map(({ id }) => id));
  }

  function close() {
    setViewedId(null);
    setRunIds(null);
  }

  const footer =
    lacking.length > 0 ? (
      <Button
        size="large"
        icon="camera"
        label={t('checklists.capture.start', { count: lacking.length })}
        onPress={() => photograph(lacking)}
      />
    ) : (
      <NextRoomButton roomId={roomId} propertyName={query.data?.propertyName} />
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
              <PhotoGrid items={items} onPress={open} />
              {photographed.length > 0 && (
                <Button
                  variant="outline"
                  icon="camera-retake-outline"
                  label={t('checklists.capture.retakeAll')}
                  onPress={() => photograph(items)}
                />
              )}
            </>
          )
        }
      </QueryState>
      {isFocused && (isViewing || isCapturing) && (
        <DarkroomModal onClose={close}>
          <PhotoViewer
            visible={isViewing}
            photos={photographed.map((item) => ({
              photo: item.referencePhotoKey,
              title: item.label,
              caption: format.date(item.referenceTakenAt),
            }))}
            initialIndex={photographed.findIndex(({ id }) => id === viewedId)}
            action={(index) => ({
              icon: 'camera-retake-outline',
              label: t('checklists.capture.retake'),
              onPress: () => photograph([photographed[index]]),
            })}
            onClose={close}
          />
          {isCapturing && <CaptureRun items={items} itemIds={runIds} place={place} onClose={close} />}
        </DarkroomModal>
      )}
    </Screen>
  );
}
