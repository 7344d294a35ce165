import { LIMITS } from '@tenant-housing/common/rules/limits';
import { useState } from 'react';
import { Button, Dialog, ErrorBanner, Row, Text, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useIsRoomy } from '../useIsRoomy';

/** Return and Approve. The note stands beside them where there is room, and otherwise in a sheet. */
export function DecisionFooter({ decision, name }) {
  const { t } = useText();
  const isRoomy = useIsRoomy();
  const [isWriting, setWriting] = useState(false);
  const { form, flags } = decision;

  const note = {
    ...form.field('note'),
    label: isRoomy ? t('moveOut.review.eitherNote') : t('moveOut.review.note'),
    hint: t('moveOut.review.noteHint', { name, least: LIMITS.returnNote.min }),
    multiline: true,
  };
  const failure = form.error && !form.problems.note && <ErrorBanner error={form.error} />;
  const giveBack = {
    size: 'large',
    icon: 'undo',
    label:
      flags.length > 0
        ? t('moveOut.review.returnWithFlags', { count: flags.length })
        : t('moveOut.review.return'),
    busy: form.isSubmitting,
    onPress: decision.returnIt,
  };
  const approve = {
    size: 'large',
    // While the resident still lives there, the expected thing is to wait.
    variant: decision.isEarly ? 'outline' : 'primary',
    icon: decision.isEarly ? 'lock-alert-outline' : 'check',
    label: t('moveOut.review.approve'),
    busy: decision.isApproving,
    onPress: decision.approve,
  };

  if (isRoomy) {
    return (
      <>
        {failure}
        <Row justify="space-between">
          <Text weight="semibold">{note.label}</Text>
          <Text variant="caption">{t('moveOut.review.approveEffect')}</Text>
        </Row>
        <Row align="flex-start">
          <TextField
            {...note}
            hint={undefined}
            hideLabel
            style={{ flex: 1 }}
            inputStyle={{ minHeight: 54, height: 54 }}
          />
          <Button variant="outline" {...giveBack} />
          <Button {...approve} />
        </Row>
        <Text variant="caption">{note.hint}</Text>
      </>
    );
  }

  return (
    <Row wrap>
      <Button
        grow
        size="large"
        variant="outline"
        icon="undo"
        label={t('moveOut.review.return')}
        onPress={() => setWriting(true)}
      />
      <Button grow {...approve} />
      <Dialog
        visible={isWriting}
        title={t('moveOut.review.returnTitle')}
        onClose={() => setWriting(false)}
        footer={<Button {...giveBack} />}
      >
        <TextField {...note} autoFocus />
        {failure}
      </Dialog>
    </Row>
  );
}
