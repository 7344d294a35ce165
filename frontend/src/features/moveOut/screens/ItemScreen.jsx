import { answerInput } from '@tenant-housing/common/rules/inputs/moveOuts';
import { lacksPhoto } from '@tenant-housing/common/rules/moveOuts';
import { useState } from 'react';
import { Banner, TextField } from '../../../components';
import { checkForm } from '../../../utils/checkForm';
import { ConditionChoice, ItemStep } from '../components/ItemStep';
import { AnswerNote, MoveInNotes } from '../components/Note';
import { PhotoEditor } from '../components/PhotoEditor';
import { ReturnNote } from '../components/ReturnNote';
import { WithMoveOut } from '../components/WithMoveOut';
import { useAnswers } from '../useAnswers';
import { useMoveOutText } from '../useMoveOutText';

/** The next item that is flagged or unanswered, else an unanswered one that was skipped. */
function itemAfter(item, { items, flaggedItemIds }, unanswered) {
  const needsWork = (other) => unanswered.includes(other) || flaggedItemIds.includes(other.id);
  return items.slice(items.indexOf(item) + 1).find(needsWork) ?? unanswered.find((other) => other !== item);
}

function Item({ moveOut, item, navigation }) {
  const { t } = useMoveOutText();
  const { stayId, items, status, returnNote, flaggedItemIds } = moveOut;
  const { ownAnswerOf, edit, save, unanswered } = useAnswers(moveOut);
  const [isAddingPhoto, setAddingPhoto] = useState(false);
  const answer = ownAnswerOf(item);
  const { condition, comment, photoKeys } = answer;
  const ofItem = (entry) => entry.itemId === item.id;
  const lacksWantedPhoto = lacksPhoto(item, answer);
  const problems = (comment || answer.dispute) && checkForm(answerInput, answer).fields;
  const hasProblem = Boolean(problems?.comment || problems?.dispute);
  const isUnexplained = Boolean(condition) && condition !== 'ok' && (!comment || photoKeys.length === 0);

  const textField = (name) => ({
    value: answer[name],
    problem: problems?.[name],
    onChange: (value) => edit(item, { [name]: value }),
    onBlur: () => !hasProblem && save(item),
  });

  function goTo(other, changes) {
    if (hasProblem || isAddingPhoto) return;
    save(item, changes);
    if (other) navigation.setParams({ itemId: other.id });
    else navigation.replace('MoveOutSummary', { stayId });
  }

  const next = {
    busy: isAddingPhoto,
    variant: lacksWantedPhoto ? 'outline' : 'primary',
    onPress: () => goTo(itemAfter(item, moveOut, unanswered), condition ? undefined : { condition: 'ok' }),
  };

  return (
    <ItemStep {...{ item, items, next }} isAnswered={Boolean(condition)} onBackTo={goTo}>
      {status === 'returned' && (
        <ReturnNote
          key={`note:${item.id}`}
          note={returnNote}
          isFlagged={flaggedItemIds.includes(item.id)}
          dispute={textField('dispute')}
        />
      )}
      {lacksWantedPhoto && <Banner icon="camera-outline" message={t('moveOut.item.pleasePhotograph')} />}
      <PhotoEditor
        key={item.id}
        item={item}
        photos={photoKeys}
        onBusyChange={setAddingPhoto}
        photoDates={moveOut.photoDates}
        owner={`moveOut:${stayId}:${item.id}`}
        onChange={(photos) => save(item, { photoKeys: photos })}
      >
        <MoveInNotes item={item} notes={moveOut.moveInNotes.filter(ofItem)} />
        {moveOut.othersAnswers.filter(ofItem).map((other) => (
          <AnswerNote key={other.id} item={item} answer={other} />
        ))}
      </PhotoEditor>
      <ConditionChoice
        value={condition}
        onChange={(value) => save(item, { condition: value })}
        hint={isUnexplained && t('moveOut.item.pleaseExplain')}
      />
      <TextField multiline optional label={t('moveOut.item.comment')} {...textField('comment')} />
    </ItemStep>
  );
}

export function ItemScreen(props) {
  return <WithMoveOut {...props} forEditing screen={Item} />;
}
