import { View } from 'react-native';
import { Checkbox } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { describeConflict } from './wording';

/** What a row does only once the user has ticked it. */
export function RowTicks({ row, list }) {
  const wording = useText();
  const { t } = wording;
  const tick = (name) => ({
    value: list.isTicked(row.line, name),
    onChange: (value) => list.tick(row.line, { [name]: value }),
  });
  if (!row.conflict && !row.storedName) return null;

  return (
    <View style={{ paddingLeft: 28, paddingBottom: 8 }}>
      {row.conflict && (
        <Checkbox
          label={t('crew.list.overrule', { name: row.name })}
          hint={describeConflict(wording, row.conflict)}
          {...tick('overrules')}
        />
      )}
      {Boolean(row.storedName) && (
        <Checkbox
          label={t('crew.list.correctName', { change: `${row.storedName} → ${row.name}` })}
          {...tick('correctsName')}
        />
      )}
    </View>
  );
}
