import { Avatar, Dialog, ErrorBanner, Icon, ListCard, ListRow, QueryState } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useAssign, useAssignees } from '../../../services/cases';

export function AssignDialog({ record, onClose }) {
  const { t } = useText();
  const { user } = useSession();
  const query = useAssignees();
  const { run, isPending, error } = useAssign(record.id);

  const choice = (id) => ({
    chevron: false,
    disabled: isPending,
    'aria-current': id === record.assigneeId || undefined,
    trailing: id === record.assigneeId && <Icon name="check" color="link" />,
    // A refusal shows in the footer.
    onPress: () => run(id).then(onClose, () => {}),
  });

  return (
    <Dialog
      visible
      title={t('inbox.assign')}
      onClose={onClose}
      footer={error && <ErrorBanner error={error} />}
    >
      <QueryState query={query}>
        {({ items }) => (
          <ListCard>
            <ListRow
              leading={<Avatar name={user.name} tone="green" />}
              title={t('inbox.me')}
              {...choice(user.id)}
            />
            {items
              .filter(({ id }) => id !== user.id)
              .map(({ id, name }) => (
                <ListRow key={id} leading={<Avatar name={name} />} title={name} {...choice(id)} />
              ))}
            <ListRow icon="account-off-outline" title={t('inbox.nobody')} {...choice(null)} />
          </ListCard>
        )}
      </QueryState>
    </Dialog>
  );
}
