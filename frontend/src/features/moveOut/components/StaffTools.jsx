import { useNavigation } from '@react-navigation/native';
import { itemDefectInput } from '@tenant-housing/common/rules/inputs/moveOuts';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { mayStartMoveOut } from '@tenant-housing/common/rules/moveOuts';
import { useState } from 'react';
import { Button, Dialog, ErrorBanner, Row, TextField, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useMoveOutStep } from '../../../services/moveOuts';
import { useForm } from '../../../services/forms/useForm';
import { useToday } from '../../../services/server/useToday';
import { useIsRoomy } from '../useIsRoomy';

export function StaffTools({ moveOut: { stayId, stay, isEditable } }) {
  const { t } = useText();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const start = useMoveOutStep(stayId, 'start');
  const isRoomy = useIsRoomy();
  const isShutToResident = !mayStartMoveOut('resident', stay, useToday());
  const tool = (icon, label, onPress, busy) => (
    <Button grow={!isRoomy} variant="tonal" {...{ icon, label, onPress, busy }} />
  );
  const openEarly = () => attempt(start.run({}));

  return (
    <Row wrap>
      {isEditable &&
        isShutToResident &&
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
export function DefectButton({ moveOut: { stayId, defects }, row: { item, answer } }) {
  const { t } = useText();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const create = useMoveOutStep(stayId, 'defects');
  const suggestion = `${item.label}: ${answer.comment || t(`status.${answer.condition}`)}`;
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
      <Dialog
        visible={isOpen}
        title={label}
        onClose={() => setOpen(false)}
        footer={
          <Button
            size="large"
            label={label}
            busy={form.isSubmitting}
            onPress={() => form.submit(create.run)}
          />
        }
      >
        <TextField
          label={t('moveOut.staff.defectText')}
          hint={t('moveOut.staff.defectHint')}
          {...form.field('text')}
        />
        <ErrorBanner error={form.error} />
      </Dialog>
    </>
  );
}
