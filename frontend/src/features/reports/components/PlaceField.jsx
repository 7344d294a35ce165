import { useState } from 'react';
import { ChoiceGroup, Field, ListCard, ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { RoomPicker } from './RoomPicker';

export function PlaceField({ form }) {
  const { t } = useText();
  const [isPicking, setPicking] = useState(false);
  const { own } = form.places;
  const { roomId, stayId, placeName } = form.values;

  if (own?.length > 1) {
    return (
      <ChoiceGroup
        list
        label={t('reports.room')}
        options={own.map((place) => ({ value: place.stayId, label: place.placeName }))}
        value={stayId}
        onChange={(chosen) => form.set(own.find((place) => place.stayId === chosen))}
      />
    );
  }

  return (
    <Field error={form.problems.roomId && t('reports.roomNeeded')}>
      <ListCard>
        <ListRow
          icon="door"
          tone="green"
          overline={roomId && t('reports.room')}
          title={placeName ?? (roomId ? t('reports.chosenRoom') : t('reports.chooseRoom'))}
          onPress={own ? undefined : () => setPicking(true)}
        />
      </ListCard>
      {isPicking && <RoomPicker onChoose={form.set} onClose={() => setPicking(false)} />}
    </Field>
  );
}
