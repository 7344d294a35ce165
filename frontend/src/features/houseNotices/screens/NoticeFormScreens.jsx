import { houseNoticeEndsAt } from '@tenant-housing/common/rules/houseNotices';
import { houseNoticeInput, severalHousesInput } from '@tenant-housing/common/rules/inputs/houseNotices';
import {
  Button,
  DraftNotice,
  FormFooter,
  QueryState,
  Screen,
  Stack,
  useAttempt,
  useConfirm,
  useDiscardOnLeave,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useEditForm } from '../../../services/forms/useEditForm';
import { useForm } from '../../../services/forms/useForm';
import {
  useChangeHouseNotice,
  useEndHouseNotice,
  useHouseNotice,
  usePostHouseNotice,
} from '../../../services/houseNotices';
import { serverNow } from '../../../services/server/serverClock';
import { useToday } from '../../../services/server/useToday';
import { placesOf } from '../components/HouseNoticeRow';
import { NoticeFields } from '../components/NoticeFields';
import { PropertiesField } from '../components/PropertiesField';

/** A notice that is over already would reach nobody. */
function useEndingLater(schema) {
  const { timeZone } = useSession().settings;
  return schema.refine((notice) => Date.parse(houseNoticeEndsAt(notice, timeZone)) > serverNow(), {
    path: ['end'],
    error: 'already_over',
    when: ({ issues }) => issues.length === 0,
  });
}

export function NewHouseNoticeScreen({ navigation }) {
  const { t } = useText();
  const today = useToday();
  const form = useForm({
    schema: useEndingLater(severalHousesInput),
    initial: { propertyIds: [], start: today, startTime: '', end: today, endTime: '', text: '' },
    draftKey: 'houseNotice',
  });
  const post = usePostHouseNotice();
  const footer = (
    <FormFooter
      error={form.errorOrProblems}
      form={form}
      label={t('houseNotices.post')}
      send={post.run}
      done={t('houseNotices.posted')}
      onClose={navigation.goBack}
    />
  );
  return (
    <Screen title={t('houseNotices.new')} footer={footer}>
      <Stack gap={16}>
        <DraftNotice form={form} />
        <PropertiesField {...form.field('propertyIds')} />
        <NoticeFields form={form} />
      </Stack>
    </Screen>
  );
}

export function HouseNoticeScreen({ route, navigation }) {
  const { noticeId } = route.params;
  const { t } = useText();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const query = useHouseNotice(noticeId);
  const form = useEditForm({
    schema: useEndingLater(houseNoticeInput),
    stored: query.data,
    draftKey: `houseNotice.${noticeId}`,
  });
  useDiscardOnLeave(form);
  const change = useChangeHouseNotice(noticeId);
  const ending = useEndHouseNotice(noticeId);

  async function end() {
    const question = {
      title: t('houseNotices.endQuestion'),
      message: t('houseNotices.endEffect'),
      confirmLabel: t('houseNotices.end'),
      danger: true,
    };
    if (!(await confirm(question)) || !(await attempt(ending.run(), t('houseNotices.ended')))) return;
    navigation.goBack();
  }

  const footer = query.data && (
    <FormFooter
      error={form.errorOrProblems}
      form={form}
      label={t('houseNotices.save')}
      send={change.run}
      done={t('admin.saved')}
      onClose={navigation.goBack}
    />
  );
  return (
    <Screen
      title={t('houseNotices.titles.other')}
      subtitle={query.data && placesOf(query.data)}
      footer={footer}
    >
      <QueryState query={query}>
        {() => (
          <Stack gap={16}>
            <Button
              variant="outline"
              icon="check"
              label={t('houseNotices.end')}
              busy={ending.isPending}
              onPress={end}
            />
            <DraftNotice form={form} />
            <NoticeFields form={form} />
          </Stack>
        )}
      </QueryState>
    </Screen>
  );
}
