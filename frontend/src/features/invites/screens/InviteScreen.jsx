import { asDate, id } from '@tenant-housing/common/rules/inputs/fields';
import { ROLES } from '@tenant-housing/common/rules/limits';
import { nameOfRoom } from '@tenant-housing/common/text/names';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  Button,
  Card,
  Checkbox,
  ChoiceGroup,
  DraftNotice,
  ErrorBanner,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  Switch,
  useAskFirst,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useForm } from '../../../services/forms/useForm';
import { usePortfolioRoom } from '../../../services/portfolio';
import { useToday } from '../../../services/server/useToday';
import { useInvite } from '../../../services/stays';
import { CompanyField } from '../components/CompanyField';
import { OverlapNotice } from '../components/OverlapNotice';
import { PeriodFields } from '../components/PeriodFields';
import { PersonFields, PhoneField } from '../components/PersonFields';
import { ProjectField } from '../components/ProjectField';
import { RoomPicker } from '../components/RoomPicker';
import { WeekChips } from '../components/WeekChips';
import { ADDRESS_REFUSALS, announceInvite, inviteFormInput } from '../inviteForm';

// They come from an address, which anyone can mistype.
const prefilled = ({ roomId, start, end, role, companyId, userId, name = '', email = '' } = {}, isStaff) => ({
  name: String(name),
  email: String(email),
  role: isStaff && ROLES.includes(role) ? role : 'resident',
  companyId: isStaff ? id.safeParse(companyId).data : undefined,
  roomId: id.safeParse(roomId).data,
  start: asDate(start),
  end: asDate(end),
  ...(name && id.safeParse(userId).success && { userId }),
});

export function InviteScreen({ route, navigation }) {
  const { t, language, errorText } = useText();
  const isStaff = useSession().user.role === 'staff';
  const today = useToday();
  const [invite, question] = useAskFirst(useInvite().run);
  const scroller = useRef(null);
  const [failures, setFailures] = useState(0);
  const wished = prefilled(route.params, isStaff);
  const form = useForm({
    schema: inviteFormInput,
    initial: { language, withRoom: true, ...wished },
    // A draft for another gap in the timeline must not replace the one just chosen.
    draftKey: ['invite', ...Object.values(wished)].join(':'),
  });
  const { values, error, problems } = form;
  const booksRoom = values.role === 'resident' && values.withRoom;
  const room = usePortfolioRoom(values.roomId).data;
  const isByNameAlone = booksRoom && !values.email.trim() && Boolean(values.name);
  const canHoldBack = isStaff && booksRoom && !isByNameAlone && values.start <= today;
  const holdBack = Boolean(canHoldBack && values.holdBack);
  const sendsMail = !holdBack && !isByNameAlone;
  const isOverlap = error?.code === 'stay_overlap';
  const isAddressRefused = ADDRESS_REFUSALS.includes(error?.code);
  const isPersonAtFault = Boolean(
    isAddressRefused || problems.name || problems.email || problems.phone || problems.companyId,
  );

  async function send(extra) {
    const wasSent = await form.submit(async (input) =>
      announceInvite(t, await invite({ ...input, holdBack, ...extra })),
    );
    if (!wasSent) return setFailures((count) => count + 1);
    navigation.goBack();
  }

  // The button is pinned, so what stopped it may be out of sight.
  const showFault = useEffectEvent(() => {
    if (isPersonAtFault) scroller.current.scrollTo({ y: 0 });
    else scroller.current.scrollToEnd();
  });
  useEffect(() => {
    if (failures > 0) showFault();
  }, [failures]);

  return (
    <Screen
      title={isStaff ? t('crew.invite.staffTitle') : t('crew.invite.title')}
      subtitle={booksRoom && room && nameOfRoom(room)}
      scrollRef={scroller}
      footer={
        <>
          {error && !isOverlap && !isAddressRefused && <ErrorBanner error={error} />}
          <Button
            size="large"
            icon={sendsMail ? 'send' : 'check'}
            label={sendsMail ? t('crew.invite.send') : t('crew.invite.save')}
            busy={form.isSubmitting}
            onPress={() => send()}
          />
        </>
      }
    >
      <DraftNotice form={form} />
      {wished.role === 'resident' && (
        <ListCard>
          <ListRow
            icon="account-group"
            tone="blue"
            title={t('crew.crew.title')}
            subtitle={t('crew.invite.crewHint')}
            onPress={() => navigation.replace('InviteCrew')}
          />
        </ListCard>
      )}

      <SectionHeader title={t('crew.invite.person')} />
      {wished.userId ? (
        <ListCard>
          <ListRow
            icon="account-outline"
            tone="neutral"
            title={wished.name}
            subtitle={t('stays.invite.no_address')}
          />
        </ListCard>
      ) : (
        <Card>
          <PersonFields
            field={form.field}
            addressError={isAddressRefused ? errorText(error) : undefined}
            isAddressOptional={booksRoom}
          >
            <PhoneField optional {...form.field('phone')} />
          </PersonFields>
          {isStaff && (
            <ChoiceGroup
              label={t('crew.invite.role')}
              options={ROLES.map((value) => ({ value, label: t(`auth.roles.${value}`) }))}
              {...form.field('role')}
            />
          )}
          {isStaff && values.role !== 'staff' && (
            <CompanyField
              noneLabel={
                values.role === 'resident' &&
                (booksRoom ? t('crew.invite.companyOfRoom') : t('crew.noCompany'))
              }
              {...form.field('companyId')}
            />
          )}
          {isStaff && values.role === 'resident' && (
            <Switch label={t('crew.invite.withRoom')} {...form.field('withRoom')} />
          )}
        </Card>
      )}

      {booksRoom && (
        <>
          <SectionHeader title={t('crew.invite.stay')} />
          <Card>
            <PeriodFields start={form.field('start')} end={form.field('end')} />
            <WeekChips from={values.start} {...form.field('end')} />
            {canHoldBack && (
              <Checkbox
                label={t('crew.invite.holdBack')}
                hint={t('crew.invite.holdBackHint')}
                {...form.field('holdBack')}
              />
            )}
            <RoomPicker
              start={values.start}
              end={values.end}
              companyId={values.companyId ?? undefined}
              value={values.roomId}
              error={problems.roomId && t('crew.picker.choose')}
              onChange={(roomId) => form.set({ roomId })}
            />
            <ProjectField companyId={values.companyId ?? undefined} {...form.field('project')} />
          </Card>
        </>
      )}
      {isOverlap && (
        <OverlapNotice
          refusal={error}
          end={values.end}
          start={values.start}
          onChangeDates={form.set}
          onEndEarlierStay={() => send({ endEarlierStay: true })}
        />
      )}
      {question}
    </Screen>
  );
}
