import { byArea } from '@tenant-housing/common/rules/checklists';
import { Fragment } from 'react';
import { ListCard, ListRow, SectionHeader } from '../../../components';
import { Photo } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';

const THUMBNAIL = { width: 48, height: 40 };

export function ItemsByArea({ items: all, onPress }) {
  const { t } = useText();
  return byArea(all).map(({ area, items }) => (
    <Fragment key={area}>
      <SectionHeader title={area} detail={t('checklists.itemCount', { count: items.length })} />
      <ListCard>
        {items.map((item) => (
          <ListRow
            key={item.id}
            leading={<Photo photo={item.referencePhotoKey} style={THUMBNAIL} />}
            title={item.label}
            subtitle={item.photoWanted && t('moveOut.item.photoWanted')}
            onPress={() => onPress(item)}
          />
        ))}
      </ListCard>
    </Fragment>
  ));
}
