import { useForm } from '../../services/forms/useForm';
import { usePlaces } from './usePlaces';

/** The form of a new `kind` of report, begun in the room that the screen was opened for. */
export function useReportForm(kind, { schema, initial, roomId }) {
  const places = usePlaces(roomId);
  const form = useForm({
    schema,
    initial: { ...initial, ...places.suggested },
    draftKey: roomId ? `${kind}:${roomId}` : kind,
  });
  return { ...form, kind, places };
}
