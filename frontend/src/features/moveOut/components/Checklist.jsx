import { byArea } from '@tenant-housing/common/rules/checklists';
import { Fragment, useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  ProgressBar,
  Row,
  Screen,
  SectionHeader,
  Text,
} from '../../../components';
import { useSession } from '../../../contexts/SessionContext';
import { Findings, Inspections } from '../findings/Findings';
import { useAnswers } from '../useAnswers';
import { rowsOf } from '../useMoveOut';
import { useMoveOutText } from '../useMoveOutText';
import { ItemRow } from './ItemRow';
import { SavedMark, StuckNotice } from './SendingState';
import { THUMBNAIL } from './Thumbnails';
import { frozenWhenCovered } from './WithMoveOut';

const FIRST_ROWS = 8;

function ColumnTitles() {
  const { t } = useMoveOutText();
  return (
    <Row aria-hidden gap={4} style={{ paddingHorizontal: 8, paddingTop: 8, marginBottom: -4 }}>
      {[t('moveOut.checklist.before'), t('moveOut.checklist.now')].map((title) => (
        <Text
          key={title}
          variant="caption"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={{ minWidth: THUMBNAIL.width }}
        >
          {title}
        </Text>
      ))}
    </Row>
  );
}

function List({ moveOut, answers, query, navigation }) {
  const { t, place } = useMoveOutText();
  const { stayId, stay, items, flaggedItemIds } = moveOut;
  const { answerOf, save, unanswered } = answers;
  const answered = items.length - unanswered.length;
  const progress = t('moveOut.checklist.progress', { answered, total: items.length });
  const isResident = useSession().user.role === 'resident';
  // The introduction stays after the first answer, or the rows would move under the thumb.
  const [isFirstVisit] = useState(answered === 0 && items.length > 0);
  const areas = byArea(items);
  // What fills the screen is rendered first, and the rest a moment after it.
  const rendered = new Set(
    areas.flatMap((group) => group.items).slice(0, useDeferredValue(Infinity, FIRST_ROWS)),
  );

  // One function for the life of the list, so that its rows need not re-render.
  const latestSave = useRef(save);
  useEffect(() => {
    latestSave.current = save;
  });
  const markOk = useCallback((item) => latestSave.current(item, { condition: 'ok' }), []);

  const top = items.length > 0 && (
    <>
      <Row justify="space-between" wrap>
        <Text variant="rowTitle">{progress}</Text>
        {answered > 0 && <SavedMark moveOut={moveOut} />}
      </Row>
      <ProgressBar value={answered} max={items.length} label={progress} />
    </>
  );
  const onward =
    unanswered.length > 0
      ? {
          icon: 'arrow-down',
          label: t('moveOut.checklist.nextUnanswered'),
          onPress: () => navigation.navigate('MoveOutItem', { stayId, itemId: unanswered[0].id }),
        }
      : {
          icon: 'check',
          label: t('moveOut.checklist.toSummary'),
          onPress: () => navigation.navigate('MoveOutSummary', { stayId }),
        };

  return (
    <Screen
      title={t('moveOut.title')}
      subtitle={place(stay)}
      top={top}
      footer={<Button size="large" {...onward} />}
      onRefresh={query.refetch}
    >
      <StuckNotice moveOut={moveOut} />
      {isResident && moveOut.findings.length > 0 && <Findings moveOut={moveOut} rows={rowsOf(moveOut)} />}
      {isResident && isFirstVisit && <Text color="secondary">{t('moveOut.checklist.intro')}</Text>}
      {items.length === 0 && (
        <EmptyState
          icon="clipboard-text-off-outline"
          title={t('moveOut.checklist.empty')}
          message={t('moveOut.checklist.emptyHint')}
        />
      )}
      {areas.map((group) => (
        <Fragment key={group.area}>
          <SectionHeader
            title={group.area}
            detail={t('moveOut.countOf', {
              number: group.items.filter((item) => !unanswered.includes(item)).length,
              total: group.items.length,
            })}
          />
          <Card flush>
            <ColumnTitles />
            {group.items
              .filter((item) => rendered.has(item))
              .map((item, index) => (
                <Fragment key={item.id}>
                  {index > 0 && <Divider />}
                  <ItemRow
                    {...{ stayId, item }}
                    answer={answerOf(item)}
                    detail={flaggedItemIds.includes(item.id) && t('moveOut.review.flagged')}
                    onOk={markOk}
                  />
                </Fragment>
              ))}
          </Card>
        </Fragment>
      ))}
      <Inspections moveOut={moveOut} />
    </Screen>
  );
}

const FrozenList = frozenWhenCovered(List);

export function Checklist(props) {
  return <FrozenList {...props} answers={useAnswers(props.moveOut)} />;
}
