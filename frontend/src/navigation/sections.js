// Which entry of the sidebar a screen belongs to, by how its address begins. The first match counts.
import { ROUTES } from './routes';

const LISTS = ['Portfolio', 'Arrivals', 'People', 'Nights'];
const CASES = ['Inbox', 'Reports', 'Today', 'Turnarounds'];

// With several, it is the one that the user came from, or else the first that their role has.
const SECTIONS = [
  ['stays/:stayId/move-out', ['Home', ...CASES, ...LISTS]],
  ['stays', ['Home', ...LISTS]],
  ['rooms/:roomId/', ['ReferenceCoverage', 'Turnarounds']],
  ['rooms', ['Portfolio']],
  ['portfolio', ['Portfolio']],
  ['invite', LISTS],
  ['nights', ['Nights']],
  ['people', ['People']],
  ['templates', ['More', 'ReferenceCoverage']],
  ['house-notices', ['HouseNotices']],
  ['threads', ['Threads']],
  ['documents', ['Home']],
  ...['cases', 'enquiry', 'move-out-approvals', 'report', 'request'].map((start) => [start, CASES]),
  ...['jobs', 'clock'].map((start) => [start, ['Today']]),
  ['updates', []],
  ['outbox', []],
  ['', ['More']],
];

/** The entry to mark, among the sidebar's `entries`, for the `screens` on the stack from the bottom up. */
export const sectionOf = (screens, entries) =>
  screens.reduce((cameFrom, screen) => {
    if (entries.includes(screen)) return screen;
    const { path } = ROUTES.find(({ name }) => name === screen);
    const [, sections] = SECTIONS.find(([start]) => path.startsWith(start));
    return sections.includes(cameFrom) ? cameFrom : sections.find((section) => entries.includes(section));
  }, undefined);
