import { byArea } from '@tenant-housing/common/rules/checklists';
import { Fragment } from 'react';
import { Icon, IconButton, ListCard, ListRow, Row, SectionHeader } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRoomForText } from '../../../styles/layout';

function swapped(list, index, other) {
  const result = [...list];
  [result[index], result[other]] = [list[other], list[index]];
  return result;
}

/** Buttons, so that a keyboard and a screen reader can reorder as well as a thumb. */
function Arrows({ name, list, index, onChange }) {
  const { t } = useText();
  return (
    <Row gap={0}>
      <IconButton
        icon="arrow-up"
        label={t('checklists.moveUp', { name })}
        disabled={index === 0}
        onPress={() => onChange(swapped(list, index, index - 1))}
      />
      <IconButton
        icon="arrow-down"
        label={t('checklists.moveDown', { name })}
        disabled={index === list.length - 1}
        onPress={() => onChange(swapped(list, index, index + 1))}
      />
    </Row>
  );
}

/** `items`, each with an `id`, by area. Areas move among areas, and items within theirs. */
export function OrderEditor({ items, onChange, onPress }) {
  const { t } = useText();
  const row = { ...useRoomForText(130), minHeight: 52 };
  const areas = byArea(items);
  const changeAreas = (next) => onChange(next.flatMap((group) => group.items));
  const changeItems = (group) => (next) =>
    changeAreas(areas.map((other) => (other === group ? { items: next } : other)));

  return areas.map((group, areaIndex) => (
    <Fragment key={group.area}>
      <SectionHeader title={group.area} style={{ marginBottom: -8, paddingRight: 5 }}>
        <Arrows name={group.area} list={areas} index={areaIndex} onChange={changeAreas} />
      </SectionHeader>
      <ListCard>
        {group.items.map((item, index) => (
          <Row key={item.id} gap={0} wrap justify="flex-end" style={{ paddingRight: 4 }}>
            <ListRow
              title={item.label}
              subtitle={item.photoWanted && t('moveOut.item.photoWanted')}
              chevron={false}
              onPress={onPress && (() => onPress(item))}
              trailing={onPress && <Icon name="pencil-outline" />}
              style={row}
            />
            <Arrows name={item.label} list={group.items} index={index} onChange={changeItems(group)} />
          </Row>
        ))}
      </ListCard>
    </Fragment>
  ));
}
