import { useLinkTo } from '@react-navigation/native';
import { dotted } from '@tenant-housing/common/text/names';
import { ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { isAboutCase } from '../../../services/updates';
import { iconOf, REASON_LOOKS, STATUS_LOOKS } from '../../cases';
import { newsTitle } from '../newsTitle';

function describe(update, { t, format }) {
  const { text, params } = update;
  if (!isAboutCase(update)) {
    const worded = (part) => t(`${text}.${part}`, format.params(params));
    return { icon: 'bell-outline', tone: 'green', title: worded('title'), subtitle: worded('body') };
  }
  const { type, about = 'status', status, overdue, findingCount, summary, place } = params;
  // Falling overdue opens a draft or marks the one that there is. What is said after that is news of its own.
  const fellOverdue = overdue && (about === 'status' ? status === 'draft' : about === 'updated');
  return {
    icon: iconOf(params),
    tone: fellOverdue || findingCount > 0 ? 'red' : (REASON_LOOKS[about] ?? STATUS_LOOKS[status]).tone,
    title: fellOverdue ? t('home.phases.overdue.label') : newsTitle({ ...params, kind: type }, t),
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
