import { useEffect, useState } from 'react';
import { usePhotoPicker } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { queueReferencePhoto } from '../../../services/checklists';
import { Darkroom } from '../../../components/photoViewer/Darkroom';
import { ItemStrip } from '../components/ItemStrip';
import { SideButton, Viewfinder } from './Viewfinder';

/** Photographs the items with `itemIds` one after another, each over its previous photo, and then closes. */
export function CaptureRun({ items, itemIds, place, onClose }) {
  const { t } = useText();
  const [aheadIds, setAheadIds] = useState(itemIds);
  // A colleague may retire an item meanwhile.
  const ahead = aheadIds.map((id) => items.find((item) => item.id === id)).filter(Boolean);
  const [current, next] = ahead;

  function pass() {
    if (ahead.length > 1) setAheadIds((ids) => ids.filter((id) => id !== current.id));
    else onClose();
  }

  async function keep(photo) {
    await queueReferencePhoto(current.id, photo, `${place} · ${current.label}`);
    pass();
  }

  const picker = usePhotoPicker({
    owner: `reference.${current?.id}`,
    onPicked: ([photo]) => keep(photo),
  });
  // After a retake the run goes on where it was.
  const turnTo = ({ id }) => setAheadIds((ids) => [id, ...ids.filter((other) => other !== id)]);
  useEffect(() => {
    if (!current) onClose();
  }, [current, onClose]);
  if (!current) return null;

  const outlook = next ? t('checklists.capture.then', { name: next.label }) : t('checklists.capture.last');
  const position = t('checklists.partOf', { part: items.indexOf(current) + 1, total: items.length });
  return (
    <Darkroom title={current.label} subtitle={`${current.area} · ${position}`} onClose={onClose}>
      <Viewfinder
        reference={current.referencePhotoKey}
        picker={picker}
        onPhoto={keep}
        trailing={<SideButton icon="skip-next-outline" label={t('checklists.capture.skip')} onPress={pass} />}
      >
        <ItemStrip
          items={items}
          current={current}
          hint={itemIds.length > 1 ? outlook : place}
          onChoose={turnTo}
        />
      </Viewfinder>
    </Darkroom>
  );
}
