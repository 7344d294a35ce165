import { phoneNumbersInput } from '@tenant-housing/common/rules/inputs/accounts';
import { projectInput } from '@tenant-housing/common/rules/inputs/stays';
import { useState } from 'react';
import { Checkbox, FormDialog, QueryState, SkeletonList, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useEditForm } from '../../../services/forms/useEditForm';
import { useForm } from '../../../services/forms/useForm';
import { usePhoneNumbers, useSetPhoneNumbers } from '../../../services/people';
import { useSetProject } from '../../../services/stays';
import { PhoneField, ProjectField } from '../../invites';

const namedProject = projectInput.refine(({ project }) => project, { path: ['project'], error: 'required' });

export function BulkProjectDialog({ stayIds, onClose, onChanged }) {
  const { t } = useText();
  const { run } = useSetProject();
  const [isClearing, setClearing] = useState(false);
  const form = useForm({ schema: isClearing ? projectInput : namedProject, initial: { project: '' } });
  const count = stayIds.length;
  return (
    <FormDialog
      {...{ form, onClose }}
      title={t('stays.project.title')}
      submitLabel={t('stays.bulk.submit', { count })}
      send={({ project }) => run({ stayIds, project: isClearing ? null : project }).then(onChanged)}
      done={t('stays.bulk.done', { count })}
    >
      <Text color="secondary">{t('stays.select.count', { count })}</Text>
      {!isClearing && (
        <ProjectField optional={false} hint={t('stays.project.hint')} {...form.field('project')} />
      )}
      <Checkbox label={t('stays.project.clear')} value={isClearing} onChange={setClearing} />
    </FormDialog>
  );
}

export function PhoneNumbersDialog({ stayIds, onClose, onChanged }) {
  const { t } = useText();
  const { run } = useSetPhoneNumbers();
  const query = usePhoneNumbers(stayIds);
  const stored = Object.fromEntries(query.data?.items.map(({ id, phone }) => [id, phone]) ?? []);
  const form = useEditForm({ schema: phoneNumbersInput.shape.phones, stored });
  return (
    <FormDialog
      {...{ form, onClose }}
      title={t('stays.person.phones')}
      send={({ base, ...phones }) => run({ phones, base }).then(onChanged)}
      done={t('admin.saved')}
    >
      <QueryState query={query} skeleton={<SkeletonList rows={2} />}>
        {({ items }) => items.map(({ id, name }) => <PhoneField key={id} label={name} {...form.field(id)} />)}
      </QueryState>
    </FormDialog>
  );
}
