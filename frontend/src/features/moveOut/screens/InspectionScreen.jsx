import { byArea } from '@tenant-housing/common/rules/checklists';
import { inspectionInput } from '@tenant-housing/common/rules/inputs/moveOuts';
import { Fragment } from 'react';
import {
  Button,
  DraftNotice,
  ErrorBanner,
  ListCard,
  ListRow,
  Pill,
  Screen,
  SectionHeader,
  Text,
  TextField,
} from '../../../components';
import { PhotoField } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { enqueue } from '../../../services/outbox/outbox';
import { useForm } from '../../../services/forms/useForm';
import { ConditionPill } from '../components/ConditionPill';
import { Thumbnails } from '../components/Thumbnails';
import { frozenWhenCovered, WithMoveOut } from '../components/WithMoveOut';
import { useFindingsDraft } from '../findings/useFindingsDraft';
import { DAMAGE_FOUND } from '../looks';
import { rowsOf } from '../useMoveOut';
import { useMoveOutText } from '../useMoveOutText';
import { usePhotosOffline } from '../usePrefetchMoveOut';

function InspectionRow({ row: { item, answers, condition, photoKeys, isDamageFound }, seen, onPress }) {
  const { t, quote, authorOf } = useMoveOutText();
  const answered = condition && `${authorOf(answers[0])}: ${t(`status.${answers[0].condition}`)}`;
  const foundBefore = isDamageFound && <Pill {...DAMAGE_FOUND} label={t('moveOut.findings.title')} />;
  return (
    <ListRow
      leading={<Thumbnails reference={item.referencePhotoKey} photo={seen.photoKeys[0] ?? photoKeys[0]} />}
      title={item.label}
      subtitle={seen.comment ? quote(seen.comment) : answered}
      trailing={seen.condition ? <ConditionPill condition={seen.condition} /> : foundBefore}
      needs={96}
      chevron={!seen.condition && !isDamageFound}
      onPress={onPress}
      style={{ paddingHorizontal: 8 }}
    />
  );
}

function InspectionForm({ moveOut, draft: { seenOf, findings, isRestored, clear }, navigation }) {
  const { t, place } = useMoveOutText();
  const { stayId, stay, items } = moveOut;
  const hasItems = items.length > 0;
  const form = useForm({
    schema: inspectionInput,
    initial: { comment: '', photoKeys: [], findings: hasItems ? findings : undefined },
    draftKey: `inspection:${stayId}`,
  });
  const wholeDraft = {
    isRestored: isRestored || form.isRestored,
    reset: () => Promise.all([form.reset(), clear()]),
  };
  const open = (item) => navigation.navigate('InspectionItem', { stayId, itemId: item.id });
  const unseen = items.find((item) => !seenOf(item).condition);

  async function queue(inspection) {
    await enqueue('inspection', { stayId, ...inspection }, { label: place(stay) });
    await clear();
  }

  async function send() {
    if (await form.submit(queue)) navigation.goBack();
  }

  const result =
    findings.length > 0
      ? t('moveOut.inspection.saveFindings', { number: findings.length })
      : t('moveOut.inspection.saveClear');
  const footer = (
    <>
      <ErrorBanner error={form.error ?? (form.field('findings').problem && { code: 'invalid_input' })} />
      <Button
        size="large"
        label={hasItems ? result : t('moveOut.inspection.save')}
        busy={form.isSubmitting}
        onPress={send}
      />
    </>
  );

  return (
    <Screen title={t('moveOut.inspection.add')} subtitle={place(stay)} footer={footer}>
      <DraftNotice form={wholeDraft} />
      {hasItems && <Text color="secondary">{t('moveOut.inspection.intro')}</Text>}
      {unseen && (
        <Button
          variant="tonal"
          icon="arrow-right"
          label={t('moveOut.inspection.walk')}
          onPress={() => open(unseen)}
        />
      )}
      {byArea(items).map((group) => (
        <Fragment key={group.area}>
          <SectionHeader title={group.area} />
          <ListCard>
            {rowsOf({ ...moveOut, items: group.items }).map((row) => (
              <InspectionRow
                key={row.item.id}
                row={row}
                seen={seenOf(row.item)}
                onPress={() => open(row.item)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <TextField
        multiline
        optional={hasItems}
        label={hasItems ? t('moveOut.inspection.aboutRoom') : t('moveOut.inspection.findings')}
        hint={t('moveOut.inspection.hint')}
        {...form.field('comment')}
      />
      <PhotoField optional label={t('outbox.photos.title')} {...form.photoField('photoKeys')} />
    </Screen>
  );
}

const FrozenForm = frozenWhenCovered(InspectionForm);

function Inspection(props) {
  usePhotosOffline(props.query.data);
  return <FrozenForm {...props} draft={useFindingsDraft(props.moveOut)} />;
}

export function InspectionScreen(props) {
  const { t } = useText();
  return <WithMoveOut {...props} title={t('moveOut.inspection.add')} screen={Inspection} />;
}
