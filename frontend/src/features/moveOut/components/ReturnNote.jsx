import { useState } from 'react';
import { Banner, Button, Row, TextField } from '../../../components';
import { useSession } from '../../../contexts/SessionContext';
import { useMoveOutText } from '../useMoveOutText';

/** Why the move-out came back, above one of its items. The resident can disagree, in the field `dispute`. */
export function ReturnNote({ note, isFlagged, dispute }) {
  const { t, quote } = useMoveOutText();
  const isResident = useSession().user.role === 'resident';
  const [wasWritten] = useState(Boolean(dispute.value));
  const [isOpen, setOpen] = useState(wasWritten);
  return (
    <>
      <Banner
        tone={isFlagged ? 'amber' : 'neutral'}
        icon={isFlagged ? 'flag' : 'undo'}
        title={isFlagged ? t('moveOut.review.flagged') : t('home.phases.returned.label')}
        message={quote(note)}
      >
        {isResident && !isOpen && (
          <Row style={{ marginTop: 6 }}>
            <Button variant="outline" label={t('moveOut.item.disagree')} onPress={() => setOpen(true)} />
          </Row>
        )}
      </Banner>
      {isOpen && (
        <TextField
          multiline
          autoFocus={!wasWritten}
          label={t('moveOut.item.dispute')}
          hint={t('moveOut.item.disputeHint')}
          {...dispute}
        />
      )}
    </>
  );
}
