import { PeriodFields } from '../components/PeriodFields';
import { PersonFields, PhoneField } from '../components/PersonFields';
import { ProjectField } from '../components/ProjectField';

/** A row's person and stay, in a `RowEditor`. */
export function OccupantFields({ field, companyId }) {
  return (
    <>
      <PersonFields field={field} isAddressOptional>
        <PhoneField optional {...field('phone')} />
      </PersonFields>
      <PeriodFields start={field('start')} end={field('end')} />
      <ProjectField companyId={companyId} {...field('project')} />
    </>
  );
}
