import { useLinkTo } from '@react-navigation/native';
import { dotted } from '@tenant-housing/common/text/names';
import { statusText } from '@tenant-housing/common/text/statuses';
import { ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { iconOf, STATUS_LOOKS } from '../../inbox';

function describe({ text, params }, { t, format }) {
  if (text !== 'updates.case') {
    const worded = (part) => t(`${text}.${part}`, format.params(params));
    return { icon: 'bell-outline', tone: 'green', title: worded('title'), subtitle: worded('body') };
  }
  const { type, status, summary, place } = params;
  return {
    icon: iconOf(params),
    tone: STATUS_LOOKS[status].tone,
    title: `${t(`updates.types.${type}`)}: ${statusText(t, type, status)}`,
    subtitle: dotted([summary, place]),
  };
}

export function UpdateRow({ update }) {
  const text = useText();
  const linkTo = useLinkTo();
  return (
    <ListRow
      {...describe(update, text)}
      unread={update.unread}
      chevron={false}
      overline={text.format.listTime(update.at)}
      onPress={update.link ? () => linkTo(update.link) : undefined}
    />
  );
}
