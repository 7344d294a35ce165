import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Button } from '../controls/Button';
import { useIsWide } from '../../styles/layout';
import { useText } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { Caption } from './Caption';
import { Darkroom } from './Darkroom';
import { DividerHandle } from './DividerHandle';
import { PhotoViewer } from './PhotoViewer';
import { useDivider } from './useDivider';
import { useZoom } from './useZoom';
import { ViewerControls } from './ViewerControls';
import { within } from './zoom';
import { ZoomedPhoto, ZoomPane } from './ZoomPane';

function Divided({ before, after, zoom, divider }) {
  const backgroundColor = useTheme().colors.hero;
  const width = zoom.size?.width ?? 0;
  const { position } = divider;
  const upToDivider = useAnimatedStyle(() => ({ width: position.get() * width }));
  const overlay = (
    <>
      <DividerHandle divider={divider} width={width} />
      <Caption text={before.caption} />
      <Caption text={after.caption} side="right" />
    </>
  );
  return (
    <ZoomPane zoom={zoom} divider={divider} overlay={overlay}>
      <ZoomedPhoto photo={after.photo} label={after.caption} zoom={zoom} />
      <Animated.View style={[styles.revealed, { backgroundColor }, upToDivider]}>
        <ZoomedPhoto photo={before.photo} label={before.caption} zoom={zoom} />
      </Animated.View>
    </ZoomPane>
  );
}

/** On an upright phone the two lie one above the other, where each has twice the room. */
function SideBySide({ before, after, zoom }) {
  const { width, height } = useWindowDimensions();
  return (
    <View style={[styles.pair, { flexDirection: width > height ? 'row' : 'column' }]}>
      {[before, after].map(({ photo, caption }, side) => (
        <ZoomPane key={side} zoom={zoom} overlay={<Caption text={caption} />}>
          <ZoomedPhoto photo={photo} label={caption} zoom={zoom} />
        </ZoomPane>
      ))}
    </View>
  );
}

function ModeButton({ icon, isOn, ...props }) {
  const { colors } = useTheme();
  return (
    <Button
      grow
      {...props}
      variant={isOn ? 'tonal' : 'outline'}
      icon={isOn ? 'check' : icon}
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      style={[styles.mode, isOn && { borderColor: colors.link }]}
    />
  );
}

function OpenComparison({ title, reference, photos, initialIndex = 0, onClose }) {
  const { t } = useText();
  const [chosen, setChosen] = useState(initialIndex);
  const [hasDivider, setHasDivider] = useState(true);
  const index = within(chosen, 0, photos.length - 1);
  const divider = useDivider();
  const shown = [reference.photo, photos[index].photo];
  const zoom = useZoom(shown, hasDivider ? divider.step : (by) => setChosen(index + by));
  const pictures = { before: reference, after: photos[index], zoom };
  const zoomHint = useIsWide() ? t('checklists.viewer.wheelHint') : t('checklists.viewer.pinchHint');

  return (
    <Darkroom
      title={title}
      subtitle={t('checklists.viewer.photoOf', { number: index + 1, total: photos.length })}
      onClose={onClose}
      onKeyDown={zoom.onKeyDown}
    >
      {hasDivider ? <Divided {...pictures} divider={divider} /> : <SideBySide {...pictures} />}
      <ViewerControls
        hint={hasDivider ? `${t('checklists.viewer.dividerHint')} ${zoomHint}` : zoomHint}
        photos={photos}
        index={index}
        onChoose={setChosen}
        zoom={zoom}
      >
        <ModeButton
          icon="compare"
          label={t('checklists.viewer.divider')}
          isOn={hasDivider}
          onPress={() => setHasDivider(true)}
        />
        <ModeButton
          icon="view-column-outline"
          label={t('checklists.viewer.sideBySide')}
          isOn={!hasDivider}
          onPress={() => setHasDivider(false)}
        />
      </ViewerControls>
    </Darkroom>
  );
}

/**
 * A `reference` against one of `photos`, each `{ photo, caption }`, under one zoom.
 * With either side lacking, it shows the other alone.
 */
export function Comparison({ visible, ...props }) {
  if (!visible) return null;
  const { reference, photos } = props;
  if (reference?.photo && photos.length > 0) return <OpenComparison {...props} />;
  return <PhotoViewer visible {...props} photos={reference?.photo ? [reference] : photos} />;
}

const styles = StyleSheet.create({
  revealed: { height: '100%', overflow: 'hidden' },
  pair: { flex: 1, gap: 4 },
  mode: { flexBasis: 0, borderWidth: 1 },
});
