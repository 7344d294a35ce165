import admin from './admin.json' with { type: 'json' };
import auth from './auth.json' with { type: 'json' };
import checklists from './checklists.json' with { type: 'json' };
import crew from './crew.json' with { type: 'json' };
import documents from './documents.json' with { type: 'json' };
import errors from './errors.json' with { type: 'json' };
import home from './home.json' with { type: 'json' };
import houseNotices from './houseNotices.json' with { type: 'json' };
import inbox from './inbox.json' with { type: 'json' };
import install from './install.json' with { type: 'json' };
import mail from './mail.json' with { type: 'json' };
import messages from './messages.json' with { type: 'json' };
import moveOut from './moveOut.json' with { type: 'json' };
import navigation from './navigation.json' with { type: 'json' };
import nights from './nights.json' with { type: 'json' };
import outbox from './outbox.json' with { type: 'json' };
import portfolio from './portfolio.json' with { type: 'json' };
import problems from './problems.json' with { type: 'json' };
import reports from './reports.json' with { type: 'json' };
import settings from './settings.json' with { type: 'json' };
import status from './status.json' with { type: 'json' };
import stays from './stays.json' with { type: 'json' };
import today from './today.json' with { type: 'json' };
import ui from './ui.json' with { type: 'json' };
import updates from './updates.json' with { type: 'json' };

export default {
  admin,
  auth,
  checklists,
  crew,
  documents,
  errors,
  home,
  houseNotices,
  inbox,
  install,
  mail,
  messages,
  moveOut,
  navigation,
  nights,
  outbox,
  portfolio,
  problems,
  reports,
  settings,
  status,
  stays,
  today,
  ui,
  updates,
};
