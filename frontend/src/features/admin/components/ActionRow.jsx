import { ListRow, useAttempt, useConfirm } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSaveRecord } from '../../../services/admin';

/** A row that does something at once, after asking `question` if there is one. `done` is said afterwards. */
export function ActionRow({ title, question, danger, run, done, ...row }) {
  const attempt = useAttempt();
  const confirm = useConfirm();

  async function act() {
    if (question && !(await confirm({ title, message: question, confirmLabel: title, danger }))) return;
    await attempt(run(), done);
  }
  return <ListRow title={title} tone={danger ? 'red' : 'neutral'} chevron={false} onPress={act} {...row} />;
}

export function ArchiveRow({ resource, record }) {
  const { t } = useText();
  const save = useSaveRecord(resource, record.id);
  const archived = !record.archivedAt;
  return (
    <ActionRow
      icon={archived ? 'archive-arrow-down-outline' : 'archive-arrow-up-outline'}
      title={archived ? t('admin.archive') : t('admin.unarchive')}
      question={archived && t('admin.archiveQuestion')}
      run={() => save.run({ archived })}
      done={t('admin.saved')}
    />
  );
}
