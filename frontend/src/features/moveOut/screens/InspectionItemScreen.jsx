import { isStanding } from '@tenant-housing/common/rules/evidence';
import { findingInput } from '@tenant-housing/common/rules/inputs/moveOuts';
import { useState } from 'react';
import { Card, TextField, useConfirm } from '../../../components';
import { checkForm } from '../../../utils/checkForm';
import { ConditionChoice, ItemStep } from '../components/ItemStep';
import { ItemViewer } from '../components/ItemViewer';
import { AnswerNote, MoveInNotes } from '../components/Note';
import { PhotoEditor } from '../components/PhotoEditor';
import { PhotoPair } from '../components/PhotoPair';
import { WithMoveOut } from '../components/WithMoveOut';
import { isDamage, useFindingsDraft } from '../findings/useFindingsDraft';
import { rowsOf } from '../useMoveOut';
import { useMoveOutText } from '../useMoveOutText';

/** The reference beside the photo from the move-out, until there is damage to photograph. */
function AsHandedBack({ row: { item, answers, photoKeys }, photoDates, children }) {
  const { photoDate, authorOf } = useMoveOutText();
  const [isViewing, setViewing] = useState(false);
  const title = authorOf(answers[0]);
  return (
    <Card dense>
      <PhotoPair
        {...{ item, title }}
        photos={photoKeys}
        date={photoDate(photoDates, photoKeys[0])}
        onOpen={() => setViewing(true)}
      />
      {children}
      {isViewing && (
        <ItemViewer
          item={item}
          photos={photoKeys.map((photo) => ({ photo, caption: title }))}
          onClose={() => setViewing(false)}
        />
      )}
    </Card>
  );
}

function InspectionItem({ moveOut, item, navigation }) {
  const { t } = useMoveOutText();
  const confirm = useConfirm();
  const { stayId, items, photoDates } = moveOut;
  const { seenOf, note } = useFindingsDraft(moveOut);
  const [isAddingPhoto, setAddingPhoto] = useState(false);
  const [row] = rowsOf({ ...moveOut, items: [item] });
  const seen = seenOf(item);
  const problem = seen.comment && checkForm(findingInput, seen).fields?.comment;

  async function choose(condition) {
    if (condition !== 'ok') return note(item, { condition });
    const question = {
      title: t('moveOut.inspection.discard'),
      confirmLabel: t('ui.edit.discard'),
      danger: true,
    };
    const hasWords = Boolean(seen.comment) || seen.photoKeys.length > 0;
    return (!hasWords || (await confirm(question))) && note(item, { condition, comment: '', photoKeys: [] });
  }

  function goTo(other) {
    if (problem || isAddingPhoto) return;
    if (other) navigation.setParams({ itemId: other.id });
    else navigation.popTo('Inspection', { stayId });
  }

  function goOn() {
    if (!seen.condition) note(item, { condition: 'ok' });
    goTo(items[items.indexOf(item) + 1]);
  }

  const said = (
    <>
      <MoveInNotes item={item} notes={row.moveInNotes} />
      {row.answers.map((answer) => (
        <AnswerNote
          key={answer.id}
          item={item}
          answer={isDamage(seen) ? answer : { ...answer, photoKeys: [] }}
        />
      ))}
      {row.findings.filter(isStanding).map((finding) => (
        <AnswerNote
          key={finding.id}
          item={item}
          answer={finding}
          label={t('moveOut.findings.foundByStaff')}
        />
      ))}
    </>
  );

  return (
    <ItemStep
      {...{ item, items }}
      isAnswered={Boolean(seen.condition)}
      next={{ busy: isAddingPhoto, onPress: goOn }}
      onBackTo={goTo}
    >
      <ConditionChoice value={seen.condition} disabled={isAddingPhoto} onChange={choose} />
      {isDamage(seen) ? (
        <>
          <PhotoEditor
            key={item.id}
            {...{ item, photoDates }}
            photos={seen.photoKeys}
            owner={`findings:${stayId}:${item.id}`}
            onBusyChange={setAddingPhoto}
            onChange={(photoKeys) => note(item, { photoKeys })}
          />
          <TextField
            multiline
            label={t('moveOut.inspection.findings')}
            hint={t('moveOut.inspection.findingHint')}
            value={seen.comment}
            problem={problem || undefined}
            onChange={(comment) => note(item, { comment })}
          />
          {said}
        </>
      ) : (
        <AsHandedBack row={row} photoDates={photoDates}>
          {said}
        </AsHandedBack>
      )}
    </ItemStep>
  );
}

export function InspectionItemScreen(props) {
  return <WithMoveOut {...props} screen={InspectionItem} />;
}
