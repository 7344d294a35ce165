// What each role finds in the tab bar or the sidebar. A tab's label is `navigation.tabs.<name>`.
import { useUnreadInbox } from '../services/inbox';
import { useUnreadMessages } from '../services/messages';
import { ROUTES } from './routes';

const tab = (name, icon, activeIcon, useBadge) => ({ name, icon, activeIcon, useBadge });

const inbox = tab('Inbox', 'inbox-full-outline', 'inbox-full', useUnreadInbox);
const portfolio = tab('Portfolio', 'office-building-outline', 'office-building');
const arrivals = tab('Arrivals', 'login', 'login');
const nights = tab('Nights', 'chart-box-outline', 'chart-box');
const people = tab('People', 'account-group-outline', 'account-group');
const houseNotices = tab('HouseNotices', 'bullhorn-outline', 'bullhorn');
const today = tab('Today', 'calendar-check-outline', 'calendar-check');
const threads = tab('Threads', 'message-text-outline', 'message-text', useUnreadMessages);
const more = tab('More', 'dots-horizontal-circle-outline', 'dots-horizontal-circle');
const settings = tab('Settings', 'cog-outline', 'cog');

const MENUS = {
  resident: {
    tabs: [
      tab('Home', 'home-outline', 'home'),
      tab('Reports', 'clipboard-text-outline', 'clipboard-text'),
      tab('Messages', 'message-text-outline', 'message-text', useUnreadMessages),
      settings,
    ],
    action: { name: 'ReportDefect', icon: 'camera' },
  },
  company: {
    tabs: [portfolio, inbox, people, settings],
    sidebar: [portfolio, inbox, arrivals, people, nights, houseNotices, settings],
    action: { name: 'Invite', icon: 'plus' },
  },
  staff: {
    tabs: [today, inbox, threads, more],
    // The sidebar has room for what a phone keeps under More.
    sidebar: [
      today,
      inbox,
      threads,
      portfolio,
      arrivals,
      people,
      tab('Turnarounds', 'autorenew', 'autorenew'),
      nights,
      houseNotices,
      tab('ReferenceCoverage', 'camera-outline', 'camera'),
      more,
    ],
    action: { name: 'Clock', icon: 'timer-outline' },
  },
};

/** A role's screens: its `tabs` (home first) or `sidebar`, the `action` of its centre button, and those `pushed` over them. */
export function routesOf(role) {
  const { tabs, sidebar = tabs, action } = MENUS[role];
  const allowed = ROUTES.filter((route) => route.roles.includes(role));
  return {
    tabs: tabs.map((entry) => ({ ...allowed.find((route) => route.name === entry.name), ...entry })),
    sidebar,
    action,
    pushed: allowed.filter((route) => !tabs.some(({ name }) => name === route.name)),
  };
}
