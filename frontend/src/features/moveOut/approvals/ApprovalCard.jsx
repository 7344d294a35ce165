import { useNavigation } from '@react-navigation/native';
import { dotted, placeName } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import { Button, Card, Checkbox, Pill, Row, Stack, Text, Touchable, useIsWide } from '../../../components';
import { Photo } from '../../../components/photos';
import { ItemViewer } from '../components/ItemViewer';
import { Counter } from '../components/PhotoPair';
import { Inspections } from '../findings/Findings';
import { answerPills, RowFacts } from '../rowMarks';
import { useMoveOutText } from '../useMoveOutText';

const HALF = { flex: 1, aspectRatio: 1.1 };

function Pair({ answer }) {
  const { authorOf } = useMoveOutText();
  const [isViewing, setViewing] = useState(false);
  const { item, photoKeys } = answer;
  return (
    <Stack style={{ width: useIsWide() ? '32%' : '48%' }}>
      <Touchable onPress={() => setViewing(true)} style={{ gap: 2 }}>
        <Row gap={2}>
          <Photo photo={item.referencePhotoKey} style={HALF} />
          <Photo photo={photoKeys[0]} style={HALF}>
            <Counter index={0} total={photoKeys.length} />
          </Photo>
        </Row>
        <Text variant="caption">{item.label}</Text>
      </Touchable>
      {isViewing && (
        <ItemViewer
          item={item}
          photos={photoKeys.map((photo) => ({ photo, caption: authorOf(answer) }))}
          onClose={() => setViewing(false)}
        />
      )}
    </Stack>
  );
}

/** A clean move-out to tick, with each of its photos beside the reference, and all that was written. */
export function ApprovalCard({ moveOut, isChosen, onChange }) {
  const { t, quote } = useMoveOutText();
  const navigation = useNavigation();
  const { id, stay, round, answers, inspections } = moveOut;
  const pictured = answers.filter(({ photoKeys }) => photoKeys.length > 0);
  return (
    <Card dense role="group" aria-label={stay.userName}>
      <Row wrap>
        <Stack needs={150}>
          <Checkbox
            label={stay.userName}
            hint={dotted([placeName(stay), round > 1 && t('moveOut.history.resubmitted')])}
            value={isChosen}
            onChange={onChange}
          />
        </Stack>
        <Button
          variant="text"
          label={t('moveOut.together.open')}
          aria-label={`${t('moveOut.together.open')}: ${stay.userName}`}
          onPress={() => navigation.navigate('Case', { id })}
        />
      </Row>
      <Row wrap>
        {answerPills(moveOut, t).map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
        <RowFacts record={moveOut} />
      </Row>
      {pictured.length > 0 && (
        <Row wrap align="flex-start">
          {pictured.map((answer) => (
            <Pair key={answer.id} answer={answer} />
          ))}
        </Row>
      )}
      {answers
        .filter(({ comment }) => comment)
        .map((answer) => (
          <Text key={answer.id}>{`${answer.item.label}: ${quote(answer.comment)} – ${answer.byName}`}</Text>
        ))}
      <Inspections moveOut={{ inspections, findings: [] }} />
    </Card>
  );
}
