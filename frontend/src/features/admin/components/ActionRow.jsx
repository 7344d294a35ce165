import { Banner, ListRow, useAttempt, useConfirm } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSaveRecord } from '../../../services/admin';

/** A row that does something at once, after asking any `question` under `heading`. `done` is said afterwards. */
export function ActionRow({ title, heading = title, question, danger, run, done, ...row }) {
  const attempt = useAttempt();
  const confirm = useConfirm();

  async function act() {
    if (question && !(await confirm({ title: heading, message: question, confirmLabel: title, danger })))
      return;
    await attempt(run(), done);
  }
  return <ListRow title={title} tone={danger ? 'red' : 'neutral'} chevron={false} onPress={act} {...row} />;
}

export function ArchivedNotice({ record }) {
  const { t } = useText();
  return (
    Boolean(record.archivedAt) && (
      <Banner tone="amber" icon="archive-outline" message={t('admin.isArchived')} />
    )
  );
}

export function ArchiveRow({ resource, record, name = record.name }) {
  const { t } = useText();
  const save = useSaveRecord(resource, record.id);
  const archived = !record.archivedAt;
  return (
    <ActionRow
      icon={archived ? 'archive-arrow-down-outline' : 'archive-arrow-up-outline'}
      title={archived ? t('admin.archive') : t('admin.unarchive')}
      heading={t('admin.archiveNamed', { name })}
      question={archived && t('admin.archiveQuestion')}
      run={() => save.run({ archived })}
      done={archived ? t('admin.show.archived') : t('admin.unarchived')}
    />
  );
}
