import { useState } from 'react';
import { Button, ErrorBanner, PagedList, Row, Screen, Stack, Text, useConfirm } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useApprovable, useApproveTogether } from '../../../services/moveOuts';
import { ApprovalCard } from '../approvals/ApprovalCard';
import { ApprovalResult } from '../approvals/ApprovalResult';

export function ApproveTogetherScreen({ route, navigation }) {
  const { t } = useText();
  const confirm = useConfirm();
  const query = useApprovable(route.params?.propertyId);
  const approval = useApproveTogether();
  const [untickedIds, setUntickedIds] = useState([]);
  const [outcomes, setOutcomes] = useState(null);
  const title = t('moveOut.together.title');
  const chosen = query.items.filter(({ id }) => !untickedIds.includes(id));
  const number = chosen.length;

  if (outcomes) {
    const done = (
      <Button size="large" label={t('moveOut.moveIn.done')} onPress={() => navigation.navigate('Inbox')} />
    );
    return (
      <Screen title={title} footer={done}>
        <ApprovalResult outcomes={outcomes} />
      </Screen>
    );
  }

  async function approve() {
    const isConfirmed = await confirm({
      title: t('moveOut.together.question', { number }),
      message: t('moveOut.together.effect'),
      confirmLabel: t('moveOut.together.confirm'),
    });
    if (!isConfirmed) return;
    // A failure is shown from `approval.error`.
    const reply = await approval.run(chosen).catch(() => null);
    if (reply) setOutcomes(reply.items);
  }

  const header = query.items.length > 0 && (
    <Row wrap style={{ marginBottom: 12 }}>
      <Stack needs={200}>
        <Text color="secondary">{t('moveOut.together.intro')}</Text>
      </Stack>
      <Button
        variant="outline"
        label={number > 0 ? t('checklists.apply.chooseNone') : t('checklists.apply.chooseAll')}
        onPress={() => setUntickedIds(number > 0 ? query.items.map(({ id }) => id) : [])}
      />
    </Row>
  );
  const footer = query.items.length > 0 && (
    <>
      <ErrorBanner error={approval.error} />
      <Button
        size="large"
        icon="check-all"
        label={t('moveOut.together.approve', { number })}
        disabled={number === 0}
        busy={approval.isPending}
        onPress={approve}
      />
    </>
  );
  const renderCard = ({ item: moveOut }) => (
    <ApprovalCard
      moveOut={moveOut}
      isChosen={chosen.includes(moveOut)}
      onChange={(isChosen) =>
        setUntickedIds((ids) => (isChosen ? ids.filter((id) => id !== moveOut.id) : [...ids, moveOut.id]))
      }
    />
  );

  return (
    <Screen title={title} scroll={false} footer={footer}>
      <PagedList
        query={query}
        header={header}
        renderItem={renderCard}
        empty={{
          icon: 'check-all',
          title: t('moveOut.together.none'),
          message: t('moveOut.together.noneHint'),
        }}
      />
    </Screen>
  );
}
