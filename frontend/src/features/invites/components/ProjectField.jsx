import { LIMITS } from '@tenant-housing/common/rules/limits';
import { Chip, Row, Stack, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useProjects } from '../../../services/stays';

const MOST_OFFERED = 6;

/** Free text, with the company's earlier projects that match it on offer. */
export function ProjectField({ companyId, ...field }) {
  const { t } = useText();
  const q = field.value?.slice(0, LIMITS.label) || undefined;
  const earlier = useProjects({ companyId, q, limit: MOST_OFFERED }).data?.items ?? [];
  return (
    <Stack gap={2}>
      <TextField label={t('stays.project.title')} optional autoComplete="off" {...field} />
      <Row wrap style={{ rowGap: 0 }}>
        {earlier.map(({ name }) => (
          <Chip
            key={name}
            label={name}
            selected={name === field.value}
            onPress={() => field.onChange(name)}
          />
        ))}
      </Row>
    </Stack>
  );
}
