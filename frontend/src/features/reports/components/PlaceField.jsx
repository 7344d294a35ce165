import { useState } from 'react';
import { ChoiceGroup, Field, ListCard, ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { RoomPicker } from './RoomPicker';

const keyOf = ({ stayId, roomId }) => `${stayId} ${roomId}`;

export function PlaceField({ form }) {
  const { t } = useText();
  const [isPicking, setPicking] = useState(false);
  const { own } = form.places;
  const { roomId, placeName } = form.values;

  if (own) {
    return (
      <ChoiceGroup
        list
        label={t('reports.place')}
        options={own.map((place) => ({ value: keyOf(place), label: place.placeName }))}
        value={keyOf(form.values)}
        onChange={(chosen) => form.set(own.find((place) => keyOf(place) === chosen))}
      />
    );
  }

  return (
    <Field error={form.problems.roomId && t('reports.roomNeeded')}>
      <ListCard>
        <ListRow
          icon="door"
          tone="green"
          overline={placeName && t('reports.place')}
          title={placeName ?? (roomId ? t('reports.chosenRoom') : t('reports.chooseRoom'))}
          onPress={() => setPicking(true)}
        />
      </ListCard>
      {isPicking && <RoomPicker onChoose={form.set} onClose={() => setPicking(false)} />}
    </Field>
  );
}
