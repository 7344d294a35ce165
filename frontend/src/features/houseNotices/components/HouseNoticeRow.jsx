import { wordHouseNotice } from '@tenant-housing/common/text/houseNotices';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';
import { useText } from '../../../contexts/LanguageContext';
import { useToday } from '../../../services/server/useToday';
import { NOTICE_ICONS } from '../icons';

const NAMES_SHOWN = 3;

export function placesOf({ properties }) {
  const names = properties.slice(0, NAMES_SHOWN).map(({ name }) => name);
  const more = properties.length - names.length;
  return names.join(', ') + (more > 0 ? ` +${more}` : '');
}

export function HouseNoticeRow({ notice, textLines, ...row }) {
  const { title, period } = wordHouseNotice(useText(), notice, useToday());
  return (
    <ListRow icon={NOTICE_ICONS[notice.kind]} tone="amber" title={title} subtitle={period} {...row}>
      {Boolean(notice.text) && (
        <Text variant="secondary" color="text" numberOfLines={textLines}>
          {notice.text}
        </Text>
      )}
    </ListRow>
  );
}
