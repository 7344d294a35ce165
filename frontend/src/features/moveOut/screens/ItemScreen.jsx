import { answerInput } from '@tenant-housing/common/rules/inputs/moveOuts';
import { CONDITIONS } from '@tenant-housing/common/rules/moveOuts';
import { useRef, useState } from 'react';
import { Button, ChoiceGroup, IconButton, Row, Screen, TextField } from '../../../components';
import { checkForm } from '../../../utils/checkForm';
import { MoveInNotes } from '../components/Note';
import { PhotoEditor } from '../components/PhotoEditor';
import { ReturnNote } from '../components/ReturnNote';
import { WithMoveOut } from '../components/WithMoveOut';
import { CONDITION_LOOKS } from '../looks';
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
  const { answerOf, edit, save, unanswered } = useAnswers(moveOut);
  const [isAddingPhoto, setAddingPhoto] = useState(false);
  const scroll = useRef(null);
  const answer = answerOf(item);
  const { condition, comment, photoKeys } = answer;
  const position = items.indexOf(item);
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
    scroll.current?.scrollTo({ y: 0, animated: false });
    if (other) navigation.setParams({ itemId: other.id });
    else navigation.replace('MoveOutSummary', { stayId });
  }

  const next = itemAfter(item, moveOut, unanswered);
  const footer = (
    <Row align="stretch">
      <IconButton
        outlined
        icon="chevron-left"
        label={t('moveOut.item.previous')}
        disabled={position === 0}
        onPress={() => goTo(items[position - 1])}
        style={{ minWidth: 54 }}
      />
      <Button
        grow
        size="large"
        busy={isAddingPhoto}
        icon={condition ? undefined : 'check'}
        label={condition ? t('moveOut.item.saveAndNext') : t('moveOut.item.okAndNext')}
        onPress={() => goTo(next, condition ? undefined : { condition: 'ok' })}
      />
    </Row>
  );

  return (
    <Screen
      title={item.label}
      subtitle={t('moveOut.item.position', { area: item.area, number: position + 1, total: items.length })}
      footer={footer}
      scrollRef={scroll}
    >
      {status === 'returned' && (
        <ReturnNote
          key={`note:${item.id}`}
          note={returnNote}
          isFlagged={flaggedItemIds.includes(item.id)}
          dispute={textField('dispute')}
        />
      )}
      <PhotoEditor
        key={item.id}
        item={item}
        photos={photoKeys}
        onBusyChange={setAddingPhoto}
        photoDates={moveOut.photoDates}
        owner={`moveOut:${stayId}:${item.id}`}
        onChange={(photos) => save(item, { photoKeys: photos })}
      >
        <MoveInNotes item={item} notes={moveOut.moveInNotes.filter((note) => note.itemId === item.id)} />
      </PhotoEditor>
      <ChoiceGroup
        label={t('moveOut.item.condition')}
        options={CONDITIONS.map((value) => ({
          value,
          label: t(`status.${value}`),
          ...CONDITION_LOOKS[value],
        }))}
        value={condition}
        onChange={(value) => save(item, { condition: value })}
        hint={isUnexplained && t('moveOut.item.pleaseExplain')}
      />
      <TextField multiline optional label={t('moveOut.item.comment')} {...textField('comment')} />
    </Screen>
  );
}

export function ItemScreen(props) {
  return <WithMoveOut {...props} forEditing screen={Item} />;
}
