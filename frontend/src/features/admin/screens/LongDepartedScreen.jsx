import { dateIn } from '@tenant-housing/common/rules/dates';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { dotted } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Checkbox,
  PagedList,
  Row,
  Screen,
  showToast,
  Text,
  useAttempt,
  useConfirm,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useEraseLongDeparted, useLongDeparted } from '../../../services/admin';

function EraseBar({ all, chosen, onChoose }) {
  const { t } = useText();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const erase = useEraseLongDeparted();
  const label = `${t('admin.person.erase')} (${chosen.length})`;
  const hasAll = chosen.length >= all.length;

  async function eraseChosen() {
    const message = t('admin.departed.question');
    if (!(await confirm({ title: label, message, confirmLabel: t('admin.person.erase'), danger: true })))
      return;
    const { erased } = await erase.run(chosen);
    showToast(t('admin.departed.erased', { erased, total: chosen.length }));
  }

  return (
    <Row wrap justify="space-between">
      <Button
        variant="text"
        label={hasAll ? t('stays.select.none') : t('stays.select.all', { total: all.length })}
        onPress={() => onChoose(hasAll ? [] : all)}
      />
      <Button
        variant="danger"
        icon="delete-forever-outline"
        label={label}
        busy={erase.isPending}
        disabled={chosen.length === 0}
        onPress={() => attempt(eraseChosen())}
      />
    </Row>
  );
}

export function LongDepartedScreen() {
  const { t, format } = useText();
  const { timeZone } = useSession().settings;
  const query = useLongDeparted();
  const [ticked, setTicked] = useState([]);
  const ids = query.items.map(({ id }) => id);
  const chosen = ticked.filter((id) => ids.includes(id));

  return (
    <Screen
      title={t('admin.menu.LongDeparted')}
      scroll={false}
      footer={
        ids.length > 0 && <EraseBar all={ids.slice(0, LIMITS.page)} chosen={chosen} onChoose={setTicked} />
      }
    >
      <PagedList
        joined
        query={query}
        header={<Text color="secondary">{t('admin.departed.intro')}</Text>}
        renderItem={({ item: { id, name, companyName, lastClosedAt } }) => (
          <View style={{ paddingHorizontal: 12, paddingVertical: 4 }}>
            <Checkbox
              label={name}
              hint={dotted([companyName, format.date(dateIn(timeZone, lastClosedAt))])}
              value={chosen.includes(id)}
              onChange={(isOn) => setTicked(isOn ? [...chosen, id] : chosen.filter((other) => other !== id))}
            />
          </View>
        )}
        empty={{ icon: 'check-all', title: t('admin.departed.none') }}
      />
    </Screen>
  );
}
