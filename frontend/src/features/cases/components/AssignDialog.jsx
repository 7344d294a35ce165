import { Avatar, Dialog, ErrorBanner, Icon, ListCard, ListRow, QueryState } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useAssign, useAssignees } from '../../../services/cases';

/** A choice of staff member. `assign` is a write that takes their id, or null for nobody. */
export function StaffDialog({ assigneeId, assign: { run, isPending, error }, onClose }) {
  const { t } = useText();
  const { user } = useSession();
  const query = useAssignees();

  const choice = (id) => ({
    chevron: false,
    disabled: isPending,
    'aria-current': id === assigneeId || undefined,
    trailing: id === assigneeId && <Icon name="check" color="link" />,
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

export const AssignDialog = ({ record, onClose }) => (
  <StaffDialog assigneeId={record.assigneeId} assign={useAssign(record)} onClose={onClose} />
);
