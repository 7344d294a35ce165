import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useText } from '../../contexts/LanguageContext';
import { useConfirm } from '../dialogs/Confirm';

export const discardQuestion = (t) => ({
  title: t('ui.edit.leaveTitle'),
  message: t('ui.edit.leaveMessage'),
  confirmLabel: t('ui.edit.discard'),
  cancelLabel: t('ui.edit.keepEditing'),
  danger: true,
});

/** For a screen that edits a stored record: leaving it discards the changes, after a question. */
export function useDiscardOnLeave(form) {
  const { t } = useText();
  const navigation = useNavigation();
  const confirm = useConfirm();
  // A screen that leaves right after saving does so before it has rendered as saved.
  usePreventRemove(form.isChanged && !form.isSubmitting, async ({ data }) => {
    if (!(await confirm(discardQuestion(t)))) return;
    form.reset();
    navigation.dispatch(data.action);
  });
}
