import { daysBetween } from '@tenant-housing/common/rules/dates';
import { dragSource } from '../../../platform/inputs/mouseDrag';
import { createObservable } from '../../../utils/observable';
import { bookingDraft, clampDay, datesDraft, moveEdge, roomChangeDraft } from './drafts';

const DAY_STEPS = { ArrowLeft: -1, ArrowRight: 1 };
const ROOM_STEPS = { ArrowUp: -1, ArrowDown: 1 };

const isSame = (one, other) =>
  ['action', 'room', 'other', 'start', 'end'].every((field) => one?.[field] === other?.[field]);

/**
 * Turns drags and keys into a draft, and hands the finished one to `onFinish`. The draft is kept outside React's
 * state, so that a drag renders only its preview.
 */
export function createEditor(onFinish) {
  const draft = createObservable(null);
  let rooms = [];

  const mark = (next) => isSame(next, draft.get()) || draft.set(next);
  const cancel = () => draft.set(null);
  function finish() {
    const finished = draft.get();
    cancel();
    if (finished) onFinish(finished);
  }

  const byMouse = (draftAt) =>
    dragSource({ onMove: (drag) => mark(draftAt(drag)), onDrop: finish, onCancel: cancel });

  /** `draftAfter` gives undefined for an arrow that does nothing here. */
  const byKeys = (draftAfter, open) => ({
    onKeyDown(event) {
      const { key, shiftKey, altKey, metaKey } = event;
      if (key === 'Escape') cancel();
      const step = { days: DAY_STEPS[key], rows: ROOM_STEPS[key], edge: shiftKey ? 'start' : 'end' };
      const next = altKey || metaKey ? undefined : draftAfter(draft.get(), step);
      if (next === undefined) return;
      event.preventDefault();
      mark(next && { ...next, isByKeys: true });
    },
    onBlur: () => draft.get()?.isByKeys && cancel(),
    onPress: () => (draft.get() ? finish() : open()),
  });

  /** Props for free days: `drag`, and `keys`, with which a plain press books the `offered` period. */
  function forGap({ room, gap, offered, scale }) {
    const firstShown = clampDay(offered.start, scale);
    function draftAfter(present, { days, edge }) {
      if (!days) return undefined;
      const period = present ?? { start: firstShown, end: firstShown };
      // A later first day takes the last day along.
      const { start } = edge === 'start' ? moveEdge({ start: period.start }, edge, days) : period;
      const { end } = edge === 'end' ? moveEdge(period, edge, days) : period;
      return bookingDraft(room, gap, [start, clampDay(end, { start })]);
    }
    return {
      drag: byMouse(({ fromX, x }) => bookingDraft(room, gap, [fromX, x].map(scale.dayAt))),
      keys: byKeys(draftAfter, () => onFinish({ action: 'book', room, ...offered })),
    };
  }

  /** Props for a stay's bar and its ends. `may` tells whether its `start`, `end` and `room` can change. */
  function forStay({ room, stay, may, scale, today, open }) {
    const movedTo = (target, day) =>
      target ? roomChangeDraft(room, stay, { room: target, day, today }) : draft.get();
    function draftAfter(present, { days, rows, edge }) {
      if (days && may[edge])
        return datesDraft(room, stay, moveEdge(present?.action === 'dates' ? present : stay, edge, days));
      if (!rows || !may.room) return undefined;
      return movedTo(rooms[rooms.findIndex(({ id }) => id === (present?.room ?? room).id) + rows], today);
    }
    return {
      drag:
        may.room &&
        byMouse(({ x, targetId }) =>
          movedTo(
            rooms.find(({ id }) => id === targetId),
            scale.dayAt(x),
          ),
        ),
      dragEdge: (edge) =>
        byMouse(({ fromX, x }) =>
          datesDraft(room, stay, moveEdge(stay, edge, daysBetween(scale.dayAt(fromX), scale.dayAt(x)))),
        ),
      keys: byKeys(draftAfter, open),
    };
  }

  return { draft, forGap, forStay, setRooms: (shown) => void (rooms = shown) };
}
