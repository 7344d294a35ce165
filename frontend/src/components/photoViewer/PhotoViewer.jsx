import { useState } from 'react';
import { Button } from '../controls/Button';
import { useIsWide } from '../../styles/layout';
import { useText } from '../../contexts/LanguageContext';
import { Caption } from './Caption';
import { Darkroom } from './Darkroom';
import { useZoom } from './useZoom';
import { ViewerControls } from './ViewerControls';
import { within } from './zoom';
import { ZoomedPhoto, ZoomPane } from './ZoomPane';

function OpenViewer({ title, photos, initialIndex = 0, action, onClose }) {
  const { t } = useText();
  const [chosen, setChosen] = useState(initialIndex);
  const index = within(chosen, 0, photos.length - 1);
  const turn = (by) => setChosen(index + by);
  const { photo, caption } = photos[index];
  const zoom = useZoom([photo], turn);
  const place = t('checklists.viewer.photoOf', { number: index + 1, total: photos.length });

  function choose(next) {
    zoom.reset();
    setChosen(next);
  }

  return (
    <Darkroom
      title={photos[index].title ?? title}
      subtitle={photos.length > 1 && place}
      onClose={onClose}
      onKeyDown={zoom.onKeyDown}
    >
      <ZoomPane zoom={zoom} onSwipe={turn} overlay={<Caption text={caption} />}>
        <ZoomedPhoto photo={photo} label={caption ?? place} zoom={zoom} />
      </ZoomPane>
      <ViewerControls
        hint={useIsWide() ? t('checklists.viewer.wheelHint') : t('checklists.viewer.pinchHint')}
        photos={photos}
        index={index}
        onChoose={choose}
        zoom={zoom}
      >
        {action && <Button grow {...action(index)} />}
      </ViewerControls>
    </Darkroom>
  );
}

/**
 * `photos`, a list of `{ photo, caption, title }`, one at a time on the whole screen, with zoom.
 * `action(index)` gives the props of a button for the one on show.
 */
export function PhotoViewer({ visible, ...props }) {
  return visible && props.photos.length > 0 ? <OpenViewer {...props} /> : null;
}
