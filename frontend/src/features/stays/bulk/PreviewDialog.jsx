import { useState } from 'react';
import {
  Button,
  Dialog,
  ErrorBanner,
  QueryState,
  SectionHeader,
  showToast,
  SkeletonList,
  Text,
  useAskFirst,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useApplyChanges, useChangePreview } from '../../../services/stays';
import { PreviewRow } from './PreviewRow';

const countBookings = (rows) => new Set(rows.map(({ bookingId }) => bookingId)).size;
const needsALook = ({ problem, warnings }) => (problem ? 2 : Math.min(warnings.length, 1));

/** Shows what `plan` would do to many stays, and does it when confirmed. `children` are the plan's fields. */
export function PreviewDialog({ title, plan, onClose, onChanged, children }) {
  const { t } = useText();
  const preview = useChangePreview(plan);
  const change = useApplyChanges();
  const [send, question] = useAskFirst(change.run);
  const planKey = JSON.stringify(plan);
  const [chosen, setChosen] = useState({});
  const { remedies = {}, sentRows } = chosen.planKey === planKey ? chosen : {};

  // After a lost reply, a fresh preview would build on the change that was made. So the rows that were sent stay.
  const rows = sentRows ?? (plan && preview.data?.rows) ?? [];
  const takesRemedy = (row) => Boolean(row.remedy && remedies[row.id]);
  const going = rows.filter((row) => !row.problem || takesRemedy(row));
  const count = countBookings(going);
  const conflicts = countBookings(rows.filter(({ problem }) => problem));
  const leftOut = countBookings(rows) - count;

  async function confirm() {
    const changes = going.map(({ id, start, end, oldStart, oldEnd, remedy }) => ({
      id,
      start,
      end,
      oldStart,
      oldEnd,
      ...remedy,
    }));
    setChosen({ planKey, remedies, sentRows: rows });
    try {
      await send({ changes, rotation: plan.rotation });
    } catch ({ status }) {
      if (status >= 400 && status < 500) setChosen({ planKey, remedies });
      return;
    }
    showToast(t('stays.bulk.done', { count }));
    onChanged();
  }

  return (
    <Dialog
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={chosen.planKey === planKey && change.error} />
          <Text variant="caption" align="center">
            {leftOut > 0 ? t('stays.bulk.leftOut', { count: leftOut }) : t('stays.bulk.promise')}
          </Text>
          <Button
            size="large"
            label={t('stays.bulk.submit', { count })}
            disabled={count === 0}
            busy={change.isPending || (Boolean(plan) && preview.isPlaceholderData)}
            onPress={confirm}
          />
        </>
      }
    >
      {children}
      {plan && (
        <QueryState query={preview} skeleton={<SkeletonList rows={2} />}>
          {() => (
            <>
              <SectionHeader
                title={t('stays.bulk.preview')}
                detail={conflicts > 0 && t('stays.bulk.conflicts', { count: conflicts })}
              />
              {[...rows]
                .sort((one, other) => needsALook(other) - needsALook(one))
                .map((row) => (
                  <PreviewRow
                    key={row.id}
                    row={row}
                    takesRemedy={takesRemedy(row)}
                    onTakeRemedy={(takes) =>
                      setChosen({ planKey, sentRows, remedies: { ...remedies, [row.id]: takes } })
                    }
                  />
                ))}
            </>
          )}
        </QueryState>
      )}
      {question}
    </Dialog>
  );
}
