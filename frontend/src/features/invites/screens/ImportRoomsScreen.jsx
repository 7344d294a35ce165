import { dotted } from '@tenant-housing/common/text/names';
import { Banner, Divider, Screen, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { ListFooter } from '../lists/ListFooter';
import { ListPreview } from '../lists/ListPreview';
import { ListSource } from '../lists/ListSource';
import { OccupantFields } from '../lists/OccupantFields';
import { RowEditor } from '../lists/RowEditor';
import { useList } from '../lists/useList';
import { describeExtras, firstFew } from '../lists/wording';

const ROOM_FIELDS = ['property', 'city', 'room', 'doorCode', 'company'];

function ListedRoomEditor(props) {
  const { t } = useText();
  return (
    <RowEditor {...props}>
      {({ field }) => (
        <>
          {ROOM_FIELDS.map((name) => (
            <TextField key={name} label={t(`crew.fields.${name}`)} {...field(name)} autoComplete="off" />
          ))}
          {props.row.email !== undefined && (
            <>
              <Divider />
              <OccupantFields field={field} />
            </>
          )}
        </>
      )}
    </RowEditor>
  );
}

function describeRoom(t, row) {
  const invite = row.holdBack ? t('crew.rooms.heldBack') : t('crew.rooms.invited');
  const hasNotice = (wanted) => row.notices.some(({ code }) => code === wanted);
  return {
    title: `${row.property} ${row.room}`,
    place: hasNotice('code_kept') ? '' : t('crew.rooms.code', { code: row.doorCode }),
    details: [
      dotted([row.city, !hasNotice('company_kept') && row.company]),
      dotted([row.name, row.email]),
      describeExtras(row),
      row.email && row.holdBack !== undefined && invite,
    ],
  };
}

/** It keeps no draft, since a room list holds door codes. */
export function ImportRoomsScreen({ navigation }) {
  const { t } = useText();
  const list = useList('rooms');
  const count = new Set(list.ready.map(({ property, city, room }) => dotted([property, city, room]))).size;
  const { newProperties = [], newCompanies = [] } = list.rows.length > 0 ? list.check.data : {};
  const additions = [
    newProperties.length > 0 && t('crew.rooms.newProperties', { names: firstFew(newProperties) }),
    newCompanies.length > 0 && t('crew.rooms.newCompanies', { names: firstFew(newCompanies) }),
  ].filter(Boolean);

  return (
    <Screen
      title={t('crew.rooms.title')}
      scroll={false}
      footer={
        <ListFooter
          list={list}
          icon="check"
          label={count > 0 ? t('crew.rooms.confirm', { count }) : t('crew.rooms.title')}
          doneMessage={t('crew.rooms.done', { count })}
          onFinished={() => navigation.goBack()}
        />
      }
    >
      <ListPreview
        list={list}
        title={t('crew.rooms.rows')}
        describe={(row) => describeRoom(t, row)}
        Editor={ListedRoomEditor}
      >
        <ListSource list={list} hint={t('crew.rooms.hint')} example={t('crew.rooms.example')} />
        {additions.length > 0 && <Banner icon="plus-circle" message={additions.join('\n')} />}
      </ListPreview>
    </Screen>
  );
}
