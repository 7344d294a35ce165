// What each role finds in the tab bar or the sidebar. A tab's label is `navigation.tabs.<name>`.
const tab = (name, icon, activeIcon) => ({ name, icon, activeIcon });

const inbox = tab('Inbox', 'inbox-full-outline', 'inbox-full');
const portfolio = tab('Portfolio', 'office-building-outline', 'office-building');
const people = tab('People', 'account-group-outline', 'account-group');
const settings = tab('Settings', 'cog-outline', 'cog');

export const MENUS = {
  resident: {
    tabs: [
      tab('Home', 'home-outline', 'home'),
      tab('Reports', 'clipboard-text-outline', 'clipboard-text'),
      tab('Messages', 'message-text-outline', 'message-text'),
      settings,
    ],
    action: { name: 'ReportDefect', icon: 'camera' },
  },
  company: {
    tabs: [portfolio, inbox, people, settings],
    action: { name: 'Invite', icon: 'plus' },
  },
  staff: {
    tabs: [
      tab('Today', 'calendar-check-outline', 'calendar-check'),
      inbox,
      tab('Threads', 'message-text-outline', 'message-text'),
      tab('More', 'dots-horizontal-circle-outline', 'dots-horizontal-circle'),
    ],
    // The sidebar has room for what a phone keeps under More.
    shortcuts: [portfolio, people, tab('ReferenceCoverage', 'camera-outline', 'camera')],
    action: { name: 'Clock', icon: 'timer-outline' },
  },
};
