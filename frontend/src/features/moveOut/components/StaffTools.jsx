import { useNavigation } from '@react-navigation/native';
import { damageOf } from '@tenant-housing/common/rules/evidence';
import { itemDefectInput } from '@tenant-housing/common/rules/inputs/moveOuts';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { firstMoveOutDay } from '@tenant-housing/common/rules/moveOuts';
import { useState } from 'react';
import { Button, FormDialog, Row, TextField, useAttempt, useConfirm } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useMoveOutStep } from '../../../services/moveOuts';
import { useForm } from '../../../services/forms/useForm';
import { useToday } from '../../../services/server/useToday';
import { useIsRoomy } from '../useIsRoomy';

export function StaffTools({ moveOut: { stayId, stay, isEditable } }) {
  const { t, format } = useText();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const start = useMoveOutStep(stayId, 'start');
  const cancel = useMoveOutStep(stayId, 'cancel');
  const isRoomy = useIsRoomy();
  const isEarly = useToday() < firstMoveOutDay(stay) && isEditable;
  const tool = (icon, label, onPress, busy) => (
    <Button grow={!isRoomy} variant="tonal" {...{ icon, label, onPress, busy }} />
  );

  async function openEarly() {
    const isConfirmed = await confirm({
      title: t('moveOut.staff.startTitle'),
      message: t('moveOut.staff.startEffect', {
        name: stay.userName,
        date: format.date(firstMoveOutDay(stay)),
      }),
      confirmLabel: t('moveOut.staff.startConfirm'),
    });
    if (isConfirmed) await attempt(start.run({}));
  }

  return (
    <Row wrap>
      {isEarly &&
        stay.moveOutStatus === 'draft' &&
        tool('lock-outline', t('moveOut.staff.cancel'), () => attempt(cancel.run({})), cancel.isPending)}
      {isEarly &&
        !stay.moveOutStatus &&
        tool('lock-open-outline', t('moveOut.staff.start'), openEarly, start.isPending)}
      {isEditable &&
        tool('clipboard-edit-outline', t('moveOut.staff.fillIn'), () =>
          navigation.navigate('MoveOutChecklist', { stayId }),
        )}
      {tool('clipboard-search-outline', t('moveOut.inspection.add'), () =>
        navigation.navigate('Inspection', { stayId }),
      )}
    </Row>
  );
}

/** Turns a damaged or missing item into a defect, and from then on leads to it. */
export function DefectButton({ moveOut: { stayId, defects }, row }) {
  const { t } = useText();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const create = useMoveOutStep(stayId, 'defects');
  const { item } = row;
  const { comment, condition } = damageOf(row);
  const suggestion = `${item.label}: ${comment || t(`status.${condition}`)}`;
  const form = useForm({
    schema: itemDefectInput,
    initial: { itemId: item.id, text: suggestion.replace(/\s+/g, ' ').slice(0, LIMITS.defectText.max) },
    draftKey: `moveOutDefect:${stayId}:${item.id}`,
  });

  const made = defects.find((defect) => defect.itemId === item.id);
  if (made) {
    const open = () => navigation.navigate('Case', { id: made.defectId });
    return (
      <Button
        grow
        variant="tonal"
        icon="wrench-outline"
        label={t('moveOut.staff.openDefect')}
        onPress={open}
      />
    );
  }

  const label = t('moveOut.staff.makeDefect');
  return (
    <>
      <Button grow variant="outline" icon="wrench-outline" label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <FormDialog
          title={label}
          submitLabel={label}
          form={form}
          send={create.run}
          onClose={() => setOpen(false)}
        >
          <TextField
            label={t('moveOut.staff.defectText')}
            hint={t('moveOut.staff.defectHint')}
            {...form.field('text')}
          />
        </FormDialog>
      )}
    </>
  );
}
