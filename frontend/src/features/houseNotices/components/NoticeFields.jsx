import { HOUSE_NOTICE_KINDS } from '@tenant-housing/common/rules/houseNotices';
import { houseNoticeInput } from '@tenant-housing/common/rules/inputs/houseNotices';
import { ChoiceGroup, DateField, Field, ListCard, Row, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRoomForText } from '../../../styles/layout';
import { NOTICE_ICONS } from '../icons';
import { HouseNoticeRow } from './HouseNoticeRow';

function DayAndTime({ day, time }) {
  return (
    <Row wrap align="flex-start">
      <DateField {...day} style={useRoomForText(160)} />
      <TextField {...time} optional inputMode="decimal" maxLength={5} style={useRoomForText(150)} />
    </Row>
  );
}

export function NoticeFields({ form }) {
  const { t } = useText();
  const kinds = HOUSE_NOTICE_KINDS.map((value) => ({
    value,
    icon: NOTICE_ICONS[value],
    label: t(`houseNotices.kinds.${value}`),
  }));
  const { data: preview } = houseNoticeInput.safeParse(form.values);

  // A notice for one day stays one when its day is moved.
  function changeStart(start) {
    const { start: before, end } = form.values;
    form.set(end === before ? { start, end: start } : { start });
  }

  return (
    <>
      <ChoiceGroup label={t('houseNotices.what')} options={kinds} {...form.field('kind')} />
      <DayAndTime
        day={{ label: t('crew.fields.start'), ...form.field('start'), onChange: changeStart }}
        time={{ label: t('houseNotices.startTime'), ...form.field('startTime') }}
      />
      <DayAndTime
        day={{ label: t('crew.fields.end'), ...form.field('end') }}
        time={{ label: t('houseNotices.endTime'), ...form.field('endTime') }}
      />
      <TextField
        label={t('documents.text')}
        hint={t('houseNotices.textHint')}
        optional={form.values.kind !== 'other'}
        multiline
        {...form.field('text')}
      />
      {preview && (
        <Field label={t('documents.editor.preview')} hint={t('houseNotices.effect')}>
          <ListCard>
            <HouseNoticeRow notice={preview} />
          </ListCard>
        </Field>
      )}
    </>
  );
}
