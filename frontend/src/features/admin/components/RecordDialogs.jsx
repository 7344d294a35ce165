import {
  companyInput,
  propertyInput,
  roomChangeInput,
  roomInput,
} from '@tenant-housing/common/rules/inputs/places';
import { SelectField, TextField } from '../../../components';
import { LANGUAGE_OPTIONS } from '../../../config/languages';
import { useText } from '../../../contexts/LanguageContext';
import { CODE_INPUT } from '../../home';
import { CompanyField } from '../../invites';
import { ContactFields, editInputFor } from '../../people';
import { RecordDialog } from './RecordDialog';

// The server lets a change leave this out, but in a form a blank one is a mistake.
const roomEditInput = roomChangeInput.required({ label: true });

export function CompanyDialog({ company: { id, name = '' } = {}, ...dialog }) {
  const { t } = useText();
  const title = id ? t('admin.edit') : t('admin.company.add');
  return (
    <RecordDialog resource="companies" schema={companyInput} initial={{ name }} {...{ id, title, ...dialog }}>
      {(form) => <TextField label={t('admin.name')} {...form.field('name')} />}
    </RecordDialog>
  );
}

export function PropertyDialog({ property: { id, name = '', city = '' } = {}, ...dialog }) {
  const { t } = useText();
  const title = id ? t('admin.edit') : t('admin.property.add');
  return (
    <RecordDialog
      resource="properties"
      schema={propertyInput}
      initial={{ name, city }}
      {...{ id, title, ...dialog }}
    >
      {(form) => (
        <>
          <TextField label={t('admin.name')} {...form.field('name')} />
          <TextField label={t('admin.property.city')} {...form.field('city')} />
        </>
      )}
    </RecordDialog>
  );
}

/** A new room takes its first door code here. A change of code has its own form, which tells the resident. */
export function RoomDialog({ room: { id, propertyId, label = '', contractCompanyId = null }, ...dialog }) {
  const { t } = useText();
  const initial = { label, contractCompanyId, ...(!id && { propertyId, doorCode: '' }) };
  const title = id ? t('admin.edit') : t('admin.room.add');
  return (
    <RecordDialog
      resource="rooms"
      within={{ propertyId }}
      schema={id ? roomEditInput : roomInput}
      {...{ id, initial, title, ...dialog }}
    >
      {(form) => (
        <>
          <TextField label={t('admin.room.label')} {...form.field('label')} />
          {!id && <TextField label={t('admin.room.doorCode')} {...CODE_INPUT} {...form.field('doorCode')} />}
          <CompanyField
            label={t('admin.room.contract')}
            noneLabel={t('admin.noCompany')}
            {...form.field('contractCompanyId')}
          />
        </>
      )}
    </RecordDialog>
  );
}

export function PersonDialog({ person, onClose }) {
  const { t } = useText();
  const { id, name, phone, email, language, companyId, role } = person;
  const initial = { name, phone, email, language, companyId };
  return (
    <RecordDialog
      resource="users"
      schema={editInputFor(person)}
      title={t('admin.edit')}
      {...{ id, initial, onClose }}
    >
      {(form) => (
        <>
          <ContactFields person={person} form={form} />
          <SelectField
            options={LANGUAGE_OPTIONS}
            label={t('admin.person.language')}
            {...form.field('language')}
          />
          {role === 'resident' && (
            <CompanyField
              label={t('admin.person.company')}
              noneLabel={t('admin.noCompany')}
              hint={t('admin.person.companyHint')}
              {...form.field('companyId')}
            />
          )}
        </>
      )}
    </RecordDialog>
  );
}
