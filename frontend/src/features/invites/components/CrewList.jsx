import { dotted, placeName } from '@tenant-housing/common/text/names';
import { Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { ListFooter } from '../lists/ListFooter';
import { ListPreview } from '../lists/ListPreview';
import { ListSource } from '../lists/ListSource';
import { OccupantFields } from '../lists/OccupantFields';
import { RowEditor } from '../lists/RowEditor';
import { useList } from '../lists/useList';
import { describeExtras } from '../lists/wording';
import { CompanyField } from './CompanyField';
import { PeriodFields } from './PeriodFields';
import { RoomPicker } from './RoomPicker';

export const useCrewList = (initial) => useList('crew', { draftKey: 'crew', initial });

const lacksDates = ({ given }) => !given.start || !given.end;

function CrewRowEditor({ list, ...props }) {
  const { row } = props;
  const isStaff = useSession().user.role === 'staff';
  // Someone who has a stay changes room from that stay, where the day of the move is asked.
  const keepsRoom = ['changed', 'unchanged'].includes(row.action) || row.previous;
  const companyId = isStaff ? (list.values.companyId ?? 'none') : undefined;
  return (
    <RowEditor {...props}>
      {({ values, set, field }) => (
        <>
          <OccupantFields field={field} companyId={companyId} />
          {!keepsRoom && (
            <RoomPicker
              start={values.start}
              end={values.end}
              companyId={companyId}
              value={values.roomId}
              error={values.roomId === row.roomId ? field('room').error : undefined}
              onChange={(roomId) => set({ roomId })}
            />
          )}
        </>
      )}
    </RowEditor>
  );
}

/** The scrolling part of inviting a crew, in a screen or in the panel beside the timeline. */
export function CrewList({ list, autoFocus }) {
  const { t } = useText();
  const { user } = useSession();
  const setting = (name) => ({ value: list.values[name], onChange: (value) => list.set({ [name]: value }) });
  const describe = (row) => ({
    title: row.name || row.email,
    place: placeName(row),
    details: [dotted([row.email, t(`crew.languages.${row.language}`)]), describeExtras(row)],
  });

  return (
    <ListPreview list={list} title={t('crew.crew.rows')} describe={describe} Editor={CrewRowEditor}>
      {user.role === 'staff' && <CompanyField noneLabel={t('crew.noCompany')} {...setting('companyId')} />}
      <ListSource
        list={list}
        autoFocus={autoFocus}
        hint={t('crew.crew.hint')}
        example={t('crew.crew.example')}
      />
      {((list.rows.length === 0 && !list.file) || list.rows.some(lacksDates)) && (
        <>
          <PeriodFields start={setting('start')} end={setting('end')} />
          <Text variant="secondary" style={{ marginTop: -6 }}>
            {t('crew.crew.datesHint')}
          </Text>
        </>
      )}
    </ListPreview>
  );
}

export function CrewFooter({ list, onFinished }) {
  const { t } = useText();
  const count = list.ready.length;
  const onlyInvites = list.ready.every(({ action, email }) => action !== 'changed' && email);
  const label = t(onlyInvites ? 'crew.crew.confirm' : 'crew.crew.confirmChanges', { count });
  const awaitsDates =
    list.rows.filter(({ action }) => !action).length > list.faulty.length ||
    (count === 0 && list.rows.length > list.faulty.length && list.rows.every(({ start }) => !start));
  return (
    <ListFooter
      list={list}
      icon="send"
      label={count > 0 ? label : t('crew.crew.confirmNone')}
      doneMessage={t('crew.crew.done', { count })}
      note={awaitsDates && t('crew.crew.needsDates')}
      onFinished={onFinished}
    />
  );
}
