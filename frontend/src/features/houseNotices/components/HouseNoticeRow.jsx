import { HOUSE_NOTICE_KINDS } from '@tenant-housing/common/rules/houseNotices';
import { wordHouseNotice } from '@tenant-housing/common/text/houseNotices';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';
import { useText } from '../../../contexts/LanguageContext';
import { useToday } from '../../../services/server/useToday';

const NAMES_SHOWN = 3;

export function placesOf({ properties }) {
  const names = properties.slice(0, NAMES_SHOWN).map(({ name }) => name);
  const more = properties.length - names.length;
  return names.join(', ') + (more > 0 ? ` +${more}` : '');
}

export function HouseNoticeRow({ notice, ...row }) {
  const { title, period } = wordHouseNotice(useText(), notice, useToday());
  return (
    <ListRow icon={HOUSE_NOTICE_KINDS[notice.kind]} tone="amber" title={title} subtitle={period} {...row}>
      {Boolean(notice.text) && (
        <Text variant="secondary" color="text">
          {notice.text}
        </Text>
      )}
    </ListRow>
  );
}
