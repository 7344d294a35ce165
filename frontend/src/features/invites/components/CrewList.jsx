import { placeName } from '@tenant-housing/common/text/names';
import { Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { ListFooter } from '../lists/ListFooter';
import { ListPreview } from '../lists/ListPreview';
import { ListSource } from '../lists/ListSource';
import { RowEditor } from '../lists/RowEditor';
import { useList } from '../lists/useList';
import { CompanyField } from './CompanyField';
import { PeriodFields } from './PeriodFields';
import { PersonFields } from './PersonFields';
import { RoomPicker } from './RoomPicker';

export const useCrewList = (initial) => useList('crew', { draftKey: 'crew', initial });

const lacksDates = ({ given }) => !given.start || !given.end;

function CrewRowEditor({ list, ...props }) {
  const { row } = props;
  const isStaff = useSession().user.role === 'staff';
  // Someone who has a stay changes room from that stay, where the day of the move is asked.
  const keepsRoom = row.previous || row.action === 'unchanged';
  return (
    <RowEditor {...props}>
      {({ values, set, field }) => (
        <>
          <PersonFields field={field} />
          <PeriodFields start={field('start')} end={field('end')} />
          {!keepsRoom && (
            <RoomPicker
              start={values.start}
              end={values.end}
              companyId={isStaff ? (list.values.companyId ?? 'none') : undefined}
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
    details: [`${row.email} · ${t(`crew.languages.${row.language}`)}`],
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
  const hasChanges = list.ready.some(({ action }) => action === 'changed');
  const label = hasChanges ? t('crew.crew.confirmChanges', { count }) : t('crew.crew.confirm', { count });
  const awaitsDates = list.rows.filter(({ action }) => !action).length > list.faulty.length;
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
