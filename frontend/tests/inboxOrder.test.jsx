import { arrangeRows, NO_ROWS } from '../src/features/inbox/arrangeRows';

const item = (id, minute, fields) => ({
  id,
  activityAt: `2027-01-06T08:${minute}`,
  unread: false,
  ...fields,
});
const [a, b, c] = [item('a', 30), item('b', 20), item('c', 10)];

const arrange = (last, sections, options = {}) =>
  arrangeRows(last, { urgent: [], decisions: [], updates: [], ...sections }, options);
const order = ({ rows }) => rows.map((row) => row.item.id).join('');

test('urgent items lead, then decisions by their wait, and an item in two sections shows once', () => {
  const decisions = [
    item('d', 50, { waitingSince: '2027-01-04' }),
    item('e', 55, { waitingSince: '2027-01-05' }),
  ];
  expect(order(arrange(NO_ROWS, { urgent: [c], decisions, updates: [decisions[1], a, b, c] }))).toBe('cdeab');
});

test('a held list changes in place and takes further pages, while news waits until it is let go', () => {
  const shown = arrange(NO_ROWS, { updates: [a, b] });
  const updates = [
    item('n', 45, { unread: true }),
    item('b', 40, { unread: true, status: 'resolved' }),
    a,
    c,
  ];

  const held = arrange(shown, { updates }, { isHeld: true });
  expect([order(held), held.waiting, held.rows[1].item.status]).toEqual(['abc', 2, 'resolved']);
  expect(order(arrange(held, { updates }))).toBe('nbac');
});

test('a row that the reader opened keeps its place until someone else moves it', () => {
  const opened = arrange(
    arrange(NO_ROWS, { updates: [a, b, c] }),
    { updates: [a, b, c] },
    { selectedId: 'b' },
  );

  const seen = arrange(opened, { updates: [item('b', 40), a, c] }, { selectedId: 'c' });
  expect(order(seen)).toBe('abc');
  expect(
    order(arrange(seen, { updates: [item('b', 50, { unread: true }), a, c] }, { selectedId: 'c' })),
  ).toBe('bac');
});

test('a selected row that stops matching the filter stays until the reader moves on', () => {
  const read = arrange(arrange(NO_ROWS, { updates: [a, b] }), { updates: [b] }, { selectedId: 'a' });
  expect(order(read)).toBe('ab');
  expect(order(arrange(read, { updates: [b] }, { selectedId: 'b' }))).toBe('b');
});
