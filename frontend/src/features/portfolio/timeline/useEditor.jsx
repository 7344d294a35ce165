import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { showToast } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { StayDialog } from '../../stays';
import { initialValuesOf } from './drafts';
import { createEditor } from './editor';

/** `[editor, dialog]` for the timeline's `rooms`. A draft changes nothing by itself: it opens its form, filled in. */
export function useEditor(rooms) {
  const { t } = useText();
  const navigation = useNavigation();
  const [opened, setOpened] = useState(null);
  const editor = useMemo(
    () =>
      createEditor((draft) => {
        const { action, room, start, end, problem } = draft;
        if (action === 'book') return navigation.navigate('Invite', { roomId: room.id, start, end });
        // The form for dates offers ways out of an overlap.
        if (problem && action !== 'dates') return showToast(t(problem), { tone: 'red' });
        return setOpened({ action, stayId: draft.stay.id, initial: initialValuesOf(draft) });
      }),
    [navigation, t],
  );
  useEffect(() => editor.setRooms(rooms), [editor, rooms]);
  return [editor, opened && <StayDialog {...opened} onClose={() => setOpened(null)} />];
}
