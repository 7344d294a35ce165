// The order of the inbox's rows on screen. A row is `{ item, section, place }`, and sorts by the last two.
// One that `isLeftOver` is no longer in the filtered list, and stays only so that nothing moves under the reader.

export const SECTIONS = ['lockOuts', 'urgent', 'chased', 'decisions', 'notLeft', 'updates'];

/** These sections go earliest first, by this field. The others go by their newest activity. */
const EARLIEST_FIRST = { decisions: 'waitingSince', notLeft: 'leavesAt' };

const rowOf = (item, section) => ({
  item,
  section,
  place: `${item[EARLIEST_FIRST[section] ?? 'activityAt']} ${item.id}`,
});

function inOrder(one, other) {
  if (one.section !== other.section) return SECTIONS.indexOf(one.section) - SECTIONS.indexOf(other.section);
  const oldestFirst = one.place < other.place ? -1 : 1;
  return EARLIEST_FIRST[one.section] ? oldestFirst : -oldestFirst;
}

/** The sections load apart, so for a moment an item can be in two. It gets one row, in the first. */
function latestRows(itemsBySection) {
  const rows = new Map();
  for (const section of SECTIONS) {
    for (const item of itemsBySection[section] ?? [])
      if (!rows.has(item.id)) rows.set(item.id, rowOf(item, section));
  }
  return rows;
}

/** Every row keeps its place and shows its latest state. Further pages join, and news waits. */
function hold(shown, latest, newestShown) {
  const rows = shown.map((row) => ({
    ...row,
    item: latest.get(row.item.id)?.item ?? row.item,
    isLeftOver: !latest.has(row.item.id),
  }));
  const known = new Set(shown.map(({ item }) => item.id));
  const isNews = ({ item }) => item.activityAt > newestShown;
  const all = [...latest.values()];
  return {
    rows: [...rows, ...all.filter((row) => !known.has(row.item.id) && !isNews(row))].sort(inOrder),
    newestShown,
    waiting: all.filter((row) => isNews(row) && row.item.unread).length,
  };
}

/** What the reader opens beside the list stays where it was, or the arrow keys would lead round in circles. */
function follow(shown, latest, selectedId) {
  const rows = new Map(latest);
  for (const { item, section, place, wasOpened } of shown) {
    const isSelected = item.id === selectedId;
    const now =
      latest.get(item.id) ?? (isSelected && { item: { ...item, unread: false }, section, isLeftOver: true });
    if (now?.section === section && (isSelected || (wasOpened && !now.item.unread))) {
      rows.set(item.id, { ...now, place, wasOpened: true });
    }
  }
  const times = [...rows.values()].map(({ item }) => item.activityAt);
  return { rows: [...rows.values()].sort(inOrder), newestShown: times.sort().at(-1), waiting: 0 };
}

export const NO_ROWS = { rows: [], waiting: 0 };

/** The next arrangement after `last`. While `isHeld` nothing moves, and `waiting` counts what would. */
export function arrangeRows(last, itemsBySection, { isHeld, selectedId }) {
  const latest = latestRows(itemsBySection);
  if (!isHeld || last.rows.length === 0) return follow(last.rows, latest, selectedId);
  const shown = last.rows.map((row) => (row.item.id === selectedId ? { ...row, wasOpened: true } : row));
  return hold(shown, latest, last.newestShown);
}
