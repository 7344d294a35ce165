import { byArea, needsPhoto } from '@tenant-housing/common/rules/checklists';
import { Fragment } from 'react';
import { ListCard, SectionHeader } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { ItemRow } from './ItemRow';

export function ItemsByArea({ items: all, onPress }) {
  const { t } = useText();
  return byArea(all).map(({ area, items }) => (
    <Fragment key={area}>
      <SectionHeader
        title={area}
        detail={t('checklists.partOf', {
          part: items.filter((item) => !needsPhoto(item)).length,
          total: items.length,
        })}
      />
      <ListCard>
        {items.map((item) => (
          <ItemRow key={item.id} item={item} onPress={() => onPress(item)} />
        ))}
      </ListCard>
    </Fragment>
  ));
}
