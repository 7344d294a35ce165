// The table's rows: figures in columns where they fit, and else under the name.
import { dotted } from '@tenant-housing/common/text/names';
import { View } from 'react-native';
import { Icon, ListRow, Text, Touchable, useControlHeight, useIsWide } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useIsTextLarge } from '../../../styles/layout';
import { figureTexts } from './wording';

const COLUMNS = {
  project: ['people', 'booked', 'away'],
  person: ['booked', 'away'],
  property: ['people', 'booked', 'away', 'blocked', 'empty'],
};

function useColumnsFit() {
  const isTextLarge = useIsTextLarge();
  return useIsWide() && !isTextLarge;
}

/** Each figure names its own column to a screen reader. */
export function Headings({ by }) {
  const { t } = useText();
  const columnsFit = useColumnsFit();
  return (
    <View aria-hidden style={[styles.row, styles.headings, !columnsFit && styles.narrow]}>
      {[by, ...(columnsFit ? COLUMNS[by] : ['booked'])].map((column, index) => (
        <Text key={column} variant="label" style={columnsFit && (index ? styles.figure : styles.name)}>
          {t(`nights.columns.${column}`)}
        </Text>
      ))}
    </View>
  );
}

function Figure({ figures, column, ...look }) {
  const text = useText();
  const [label] = figureTexts(text, figures, [column]);
  return (
    <Text role="img" aria-label={label} {...look}>
      {text.format.number(figures[column])}
    </Text>
  );
}

/** Without `onPress` it is the total. */
export function NightsRow({ by, name, figures, onPress }) {
  const text = useText();
  const minHeight = useControlHeight();
  const weight = onPress ? undefined : 'bold';

  if (!useColumnsFit()) {
    const others = COLUMNS[by].filter((column) => column !== 'booked' && figures[column] > 0);
    return (
      <ListRow
        title={name}
        subtitle={dotted(figureTexts(text, figures, others))}
        trailing={<Figure column="booked" variant="rowTitle" {...{ figures, weight }} />}
        onPress={onPress}
        style={!onPress && styles.withoutChevron}
      />
    );
  }
  const Frame = onPress ? Touchable : View;
  return (
    <Frame {...(onPress && { onPress })} style={[styles.row, { minHeight }]}>
      <Text variant="rowTitle" weight={weight} style={styles.name}>
        {name}
      </Text>
      {COLUMNS[by].map((column) => (
        <Figure key={column} {...{ figures, column, weight }} style={styles.figure} />
      ))}
      {onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" />
        </View>
      )}
    </Frame>
  );
}

const CHEVRON_ROOM = 44;

const styles = {
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingRight: CHEVRON_ROOM,
    paddingVertical: 4,
  },
  headings: { minHeight: 32 },
  narrow: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between', paddingLeft: 12 },
  name: { flex: 2 },
  figure: { flex: 1, textAlign: 'right' },
  chevron: { position: 'absolute', right: 12 },
  withoutChevron: { paddingRight: CHEVRON_ROOM },
};
