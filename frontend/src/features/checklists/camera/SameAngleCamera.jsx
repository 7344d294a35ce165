import { usePhotoPicker } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { Darkroom } from '../../../components/photoViewer/Darkroom';
import { Viewfinder } from './Viewfinder';

/**
 * Takes one photo from the angle of `reference`, gives it to `onPhoto` once it is stored, and closes.
 * Keep it mounted while it is not `visible`: a picture that Android kept for its `owner` arrives then.
 */
export function SameAngleCamera({ visible, title, reference, owner, onPhoto, onClose }) {
  const { t } = useText();
  function finish(photo) {
    onPhoto(photo);
    onClose();
  }
  const picker = usePhotoPicker({ owner, onPicked: ([photo]) => finish(photo) });
  if (!visible) return null;

  return (
    <Darkroom title={title} subtitle={!reference && t('checklists.noReferencePhoto')} onClose={onClose}>
      <Viewfinder reference={reference} picker={picker} onPhoto={finish} />
    </Darkroom>
  );
}
