// The app's dialogs, sheets, menus and full-screen views, and how to get to each.
import { idle, settled } from './looking.js';

const MOST_STOPS = 12;

/**
 * For each person and screen, the text keys of the buttons that open one.
 * In a list of keys, the buttons before the last prepare the way.
 */
const OPENERS = {
  staff: {
    AdminProperties: ['admin.property.add'],
    AdminProperty: ['admin.archive', 'admin.room.add'],
    AdminRoom: ['stays.block.title'],
    AdminCompanies: ['admin.company.add'],
    AdminPerson: ['admin.edit', 'admin.person.issueCode'],
    ReferenceCapture: ['checklists.items.door', 'checklists.capture.start'],
    RoomChecklist: ['checklists.room.useTemplate'],
    Template: ['checklists.items.door'],
    Case: ['inbox.assign', 'inbox.steps.schedule', 'inbox.steps.resolve', 'inbox.steps.duplicate'],
    Threads: ['messages.new'],
    MoveOut: ['moveOut.staff.makeDefect'],
    Stay: ['stays.actions.close'],
    TimeEntries: ['today.entries.period', 'today.hoursAndMinutes', 'today.missed.title'],
  },
  company: {
    Inbox: ['inbox.actions', 'inbox.columns.status'],
    Case: ['outbox.photos.numbered', 'moveOut.review.return', 'moveOut.review.approve'],
    MoveOut: ['moveOut.item.reference'],
    Portfolio: ['portfolio.free.ask'],
    Arrivals: ['stays.address.title', ['stays.select.start', 'stays.select.all', 'stays.bulk.title']],
    Nights: ['nights.otherDates'],
    Person: ['stays.person.edit'],
    ReportDefect: ['reports.chooseRoom'],
    Stay: [
      'dates',
      'move',
      'swap',
      'rotation',
      'away',
      'project',
      'left',
      'addNote',
      'replace',
      'cancel',
    ].map((action) => `stays.actions.${action}`),
  },
  resident: { Settings: ['settings.signOut'] },
  leaving: { MoveOutItem: ['outbox.photos.take'] },
};

/** The `{ screen, keys }` of each dialog that `person` is to open. */
export const dialogsOf = (person) =>
  Object.entries(OPENERS[person] ?? {}).flatMap(([screen, ways]) =>
    ways.map((way) => ({ screen, keys: [way].flat() })),
  );

/** The first button on the screen whose name holds the text of `key`, with anything for its placeholders. */
export function buttonOf(page, texts, key) {
  const text = key.split('.').reduce((group, name) => group[name], texts);
  // Accessible names are matched without their soft hyphens.
  const pattern = (text.other ?? text)
    .replaceAll('\u00ad', '')
    .replace(/[.()?]/g, '\\$&')
    .replace(/%\{\w+\}/g, '.+');
  return page.getByRole('button', { name: new RegExp(`${pattern}(?!\\p{L})`, 'u'), disabled: false }).first();
}

const hasFocus = (element) => element === document.activeElement;

/** Tabs backwards out of the open dialog and then on through it. Gives the stops that are outside it or unmarked. */
export async function focusFaults(page) {
  const faults = new Set();
  async function look() {
    const { fault, isAtStart } = await page.evaluate(() => {
      const dialog = document.querySelector('[role="dialog"]');
      const focused = document.activeElement;
      const name = focused.ariaLabel ?? focused.textContent.slice(0, 40);
      const isUnmarked = getComputedStyle(focused).outlineStyle === 'none';
      if (!dialog.contains(focused)) return { fault: `${name} is outside the dialog` };
      return {
        fault: isUnmarked && `${name} shows no focus`,
        isAtStart: focused === dialog.querySelector('button'),
      };
    });
    if (fault) faults.add(fault);
    return isAtStart;
  }

  await look();
  await page.evaluate(() => document.querySelector('[role="dialog"] button').focus());
  for (const key of ['Shift+Tab', 'Tab']) {
    await page.keyboard.press(key);
    await look();
  }
  for (let stop = 0; stop < MOST_STOPS; stop++) {
    await page.keyboard.press('Tab');
    if (await look()) break;
  }
  return [...faults];
}

/** Opens a dialog by keyboard, gives it to `inspect`, and sees that Escape closes it and returns the focus. */
export async function whileOpen(opener, inspect) {
  const page = opener.page();
  const element = await opener.elementHandle();
  await element.press('Enter');
  await page.waitForFunction(() => document.querySelector('[role="dialog"]'));
  await settled(page);
  const found = await inspect();
  await page.keyboard.press('Escape');
  await page.waitForFunction(hasFocus, element);
  await idle(page);
  return found;
}
