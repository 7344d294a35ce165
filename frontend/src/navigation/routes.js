import admin from '../features/admin/routes';
import cases from '../features/cases/routes';
import checklists from '../features/checklists/routes';
import documents from '../features/documents/routes';
import home from '../features/home/routes';
import inbox from '../features/inbox/routes';
import invites from '../features/invites/routes';
import messages from '../features/messages/routes';
import moveOut from '../features/moveOut/routes';
import outbox from '../features/outbox/routes';
import portfolio from '../features/portfolio/routes';
import reports from '../features/reports/routes';
import settings from '../features/settings/routes';
import stays from '../features/stays/routes';
import today from '../features/today/routes';
import updates from '../features/updates/routes';
import { MENUS } from './menus';

const ROUTES = [
  admin,
  cases,
  checklists,
  documents,
  home,
  inbox,
  invites,
  messages,
  moveOut,
  outbox,
  portfolio,
  reports,
  settings,
  stays,
  today,
  updates,
].flat();

/** A role's screens: its `tabs` (home first), the `action` of its centre button, and those `pushed` over them. */
export function routesOf(role) {
  const allowed = ROUTES.filter((route) => route.roles.includes(role));
  const withRoutes = (entries) =>
    entries.flatMap((entry) =>
      allowed.filter((route) => route.name === entry.name).map((route) => ({ ...route, ...entry })),
    );
  const tabs = withRoutes(MENUS[role].tabs);
  return {
    tabs,
    shortcuts: MENUS[role].shortcuts ?? [],
    action: withRoutes([MENUS[role].action])[0],
    pushed: allowed.filter((route) => !tabs.some((tab) => tab.name === route.name)),
  };
}
