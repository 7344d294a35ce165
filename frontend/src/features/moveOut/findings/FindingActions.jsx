import { stanceOf } from '@tenant-housing/common/rules/evidence';
import { findingResponseInput, findingWithdrawalInput } from '@tenant-housing/common/rules/inputs/moveOuts';
import { useState } from 'react';
import { Button, ChoiceGroup, FormDialog, TextField } from '../../../components';
import { PhotoField } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useForm } from '../../../services/forms/useForm';
import { useMoveOutStep } from '../../../services/moveOuts';
import { enqueue } from '../../../services/outbox/outbox';
import { STANCE_LOOKS } from '../looks';

export function RespondButtons({ stayId, item, finding }) {
  const { t } = useText();
  const stance = stanceOf(finding, useSession().user.role);
  const [isOpen, setOpen] = useState(false);
  const form = useForm({
    schema: findingResponseInput,
    initial: { agrees: false, comment: '', photoKeys: [] },
    draftKey: `findingResponse:${finding.id}`,
  });
  const choices = [
    { value: true, label: t('moveOut.findings.agree'), ...STANCE_LOOKS.agrees },
    { value: false, label: t('moveOut.item.disagree'), ...STANCE_LOOKS.disagrees },
  ];
  const send = (response) =>
    enqueue('findingResponse', { stayId, findingId: finding.id, ...response }, { label: item.label });

  function open(agrees) {
    form.set({ agrees });
    setOpen(true);
  }

  return (
    <>
      {stance !== 'silent' ? (
        <Button
          grow
          variant="outline"
          label={t('moveOut.findings.respondAgain')}
          onPress={() => open(stance === 'agrees')}
        />
      ) : (
        choices.map(({ value, label, icon }) => (
          <Button key={label} grow variant="outline" icon={icon} label={label} onPress={() => open(value)} />
        ))
      )}
      {isOpen && (
        <FormDialog
          title={item.label}
          submitLabel={t('moveOut.findings.send')}
          form={form}
          send={send}
          onClose={() => setOpen(false)}
        >
          <ChoiceGroup label={t('moveOut.findings.question')} options={choices} {...form.field('agrees')} />
          <TextField
            multiline
            optional
            label={t('moveOut.item.comment')}
            hint={t('moveOut.findings.responseHint')}
            {...form.field('comment')}
          />
          <PhotoField optional label={t('outbox.photos.title')} {...form.photoField('photoKeys')} />
        </FormDialog>
      )}
    </>
  );
}

export function WithdrawButton({ stayId, item, finding }) {
  const { t } = useText();
  const [isOpen, setOpen] = useState(false);
  const withdrawal = useMoveOutStep(stayId, `findings/${finding.id}/withdraw`);
  const form = useForm({
    schema: findingWithdrawalInput,
    initial: { reason: '' },
    draftKey: `findingWithdrawal:${finding.id}`,
  });
  const label = t('moveOut.findings.withdraw');
  return (
    <>
      <Button grow variant="outline" icon="undo" label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <FormDialog
          title={item.label}
          submitLabel={label}
          form={form}
          send={withdrawal.run}
          onClose={() => setOpen(false)}
        >
          <TextField
            multiline
            label={t('moveOut.findings.reason')}
            hint={t('moveOut.findings.reasonHint')}
            {...form.field('reason')}
          />
        </FormDialog>
      )}
    </>
  );
}
