import { projectInput } from '@tenant-housing/common/rules/inputs/stays';
import { FormDialog } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useEditForm } from '../../../services/forms/useEditForm';
import { useChangeStay } from '../../../services/stays';
import { ProjectField } from '../../invites';

export function ProjectDialog({ title, stay, onClose }) {
  const { t } = useText();
  const form = useEditForm({ schema: projectInput, stored: stay, draftKey: `project:${stay.id}` });
  return (
    <FormDialog
      {...{ title, form, onClose }}
      send={useChangeStay(stay.id).run}
      done={t('stays.history.project')}
    >
      <ProjectField
        companyId={stay.companyId ?? 'none'}
        hint={t('stays.project.hint')}
        {...form.field('project')}
      />
    </FormDialog>
  );
}
