import { Chip, ChipRow, MenuChip, SearchBar, Stack } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useCoverageFilters } from '../../../services/checklists';

/** Search, property and one of `needs`. `onChange` gets the filters that changed. */
export function RoomFilters({ filters: { q, propertyId, need }, needs, onChange }) {
  const { t } = useText();
  const { counts, properties = [] } = useCoverageFilters({ q, propertyId }).data ?? {};
  const places = properties.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Stack>
      <SearchBar
        label={t('checklists.filters.search')}
        value={q}
        onChange={(text) => onChange({ q: text || undefined })}
      />
      <ChipRow>
        <MenuChip
          label={t('checklists.filters.property')}
          icon="office-building-outline"
          options={[{ label: t('checklists.filters.allProperties') }, ...places]}
          value={propertyId}
          onChange={(id) => onChange({ propertyId: id })}
        />
        {needs.map((one) => (
          <Chip
            key={one}
            label={[t(`checklists.needs.${one}`), counts?.[one]].join(' ').trim()}
            selected={one === need}
            onPress={() => onChange({ need: one === need ? undefined : one })}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
