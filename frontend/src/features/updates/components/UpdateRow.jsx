import { useLinkTo } from '@react-navigation/native';
import { ListRow, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

const CASE_LOOKS = {
  defect: { icon: 'wrench-outline', tone: 'red' },
  request: { icon: 'broom', tone: 'blue' },
  move_out: { icon: 'logout', tone: 'amber' },
  extension: { icon: 'calendar-plus', tone: 'purple' },
  door_code: { icon: 'key-outline', tone: 'green' },
};

function describe({ text, params }, { t, format }) {
  if (text !== 'updates.case') {
    return { icon: 'bell-outline', tone: 'green', title: t(`${text}.title`, format.params(params)) };
  }
  const { type, status, summary, place } = params;
  return {
    ...CASE_LOOKS[type],
    title: `${t(`updates.types.${type}`)}: ${t(`status.${status}`)}`,
    subtitle: [summary, place].filter(Boolean).join(' · '),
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
      trailing={<Text variant="caption">{text.format.listTime(update.at)}</Text>}
      onPress={update.link ? () => linkTo(update.link) : undefined}
    />
  );
}
