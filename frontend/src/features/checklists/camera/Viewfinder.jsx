import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner, Icon, IconButton, Text, Touchable } from '../../../components';
import { Photo, PickerProblem } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles, useTheme } from '../../../contexts/ThemeContext';
import { Caption } from '../../../components/photoViewer/Caption';
import { useLiveCamera } from './useLiveCamera';

const SENSOR_RATIO = 4 / 3;
const SHUTTER = 72;

/** The largest frame in the shape of the camera's picture, so that the view shows all that is taken. */
function frameWithin({ width, height }, isSideways) {
  const ratio = isSideways ? SENSOR_RATIO : 1 / SENSOR_RATIO;
  const frameWidth = Math.min(width, height * ratio);
  return { width: frameWidth, height: frameWidth / ratio };
}

/** A labelled control beside the shutter. */
export function SideButton({ icon, label, ...props }) {
  const styles = useStyles(makeStyles);
  return (
    <Touchable {...props} style={styles.side}>
      <Icon name={icon} size={26} color="text" />
      <Text variant="pill" align="center" maxFontSizeMultiplier={1.25}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * The live view under a half transparent `reference`, with its shutter. `picker` is a `usePhotoPicker`,
 * `children` go between view and shutter, and `trailing` is a `SideButton`. For a dark theme.
 */
export function Viewfinder({ reference, picker, onPhoto, trailing, children }) {
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  const { t } = useText();
  const screen = useWindowDimensions();
  const { status, shoot, isBusy, error, frame, viewProps } = useLiveCamera({ picker, onPhoto });
  const [space, setSpace] = useState({ width: 0, height: 0 });
  const [showsReference, setShowsReference] = useState(true);
  const isSideways = screen.width > screen.height;
  const isWaiting = status === 'asking' || status === 'starting';
  const hasView = status === 'starting' || status === 'live';
  const problem = error ?? (status === 'denied' && { code: 'camera_denied' });

  return (
    <View style={[styles.viewfinder, isSideways && styles.row]}>
      <View style={styles.fill}>
        <View style={styles.stage} onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}>
          <View ref={frame} style={[styles.frame, frameWithin(space, isSideways)]}>
            {hasView && <CameraView {...viewProps} facing="back" style={StyleSheet.absoluteFill} />}
            {isWaiting && <ActivityIndicator aria-label={t('ui.loading')} color={colors.text} />}
            {Boolean(reference) && showsReference && (
              <Photo
                photo={reference}
                size="full"
                fit="contain"
                label={t('checklists.referencePhoto')}
                style={[styles.reference, hasView && styles.halfTransparent]}
              />
            )}
            {Boolean(reference) && hasView && (
              <IconButton
                icon={showsReference ? 'eye-off-outline' : 'eye-outline'}
                label={showsReference ? t('checklists.camera.hide') : t('checklists.camera.show')}
                color="text"
                onPress={() => setShowsReference(!showsReference)}
                style={styles.toggle}
              />
            )}
            {Boolean(reference) && hasView && showsReference && (
              <Caption text={t('checklists.camera.lineUp')} />
            )}
          </View>
          {(problem || status === 'failed') && (
            <ScrollView style={styles.problems}>
              {problem ? (
                <PickerProblem picker={{ ...picker, error: problem }} />
              ) : (
                <Banner tone="amber" icon="camera-off-outline" message={t('checklists.camera.noLiveView')} />
              )}
            </ScrollView>
          )}
        </View>
        {children}
      </View>
      <View style={[styles.controls, isSideways ? styles.upright : styles.row]}>
        <SideButton
          icon="image-multiple-outline"
          label={t('checklists.camera.library')}
          disabled={isBusy}
          onPress={picker.fromLibrary}
        />
        <Touchable
          aria-label={t('outbox.photos.take')}
          aria-busy={isBusy}
          disabled={isWaiting}
          onPress={isBusy ? undefined : shoot}
          style={styles.shutter}
        >
          <View style={styles.release}>
            {isBusy && <ActivityIndicator aria-hidden color={colors.hero} />}
          </View>
        </Touchable>
        {trailing ?? <View style={styles.side} />}
      </View>
    </View>
  );
}

const makeStyles = ({ colors, radius }) => ({
  viewfinder: { flex: 1, backgroundColor: colors.hero },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: { position: 'absolute', justifyContent: 'center', backgroundColor: colors.card },
  reference: { position: 'absolute', inset: 0, borderRadius: 0, backgroundColor: 'transparent' },
  halfTransparent: { opacity: 0.5 },
  toggle: { position: 'absolute', right: 8, bottom: 8, backgroundColor: colors.hero },
  problems: { position: 'absolute', maxHeight: '100%', width: '100%', maxWidth: 480, padding: 16 },
  controls: { alignItems: 'center', justifyContent: 'space-evenly', paddingVertical: 14 },
  upright: { paddingHorizontal: 16, paddingVertical: 0 },
  side: {
    width: 108,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
  },
  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    padding: 4,
    borderWidth: 3,
    borderColor: colors.onBrand,
    borderRadius: radius.round,
  },
  release: { flex: 1, justifyContent: 'center', borderRadius: radius.round, backgroundColor: colors.onBrand },
});
