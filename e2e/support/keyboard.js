import assert from 'node:assert/strict';

const MOST_STOPS = 80;

/** Reaches a control with Tab, or with Shift+Tab when it comes earlier in the page. */
export async function tabTo(control) {
  const keyTowards = (element) => {
    const focused = document.activeElement;
    if (element === focused) return null;
    const isEarlier = element.compareDocumentPosition(focused) & Node.DOCUMENT_POSITION_FOLLOWING;
    return isEarlier ? 'Shift+Tab' : 'Tab';
  };
  for (let stop = 0; stop < MOST_STOPS; stop++) {
    const key = await control.evaluate(keyTowards);
    if (!key) return;
    await control.page().keyboard.press(key);
  }
  assert.fail(`The keyboard does not reach ${control}`);
}

export async function pressByKeyboard(control, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

/** Finds `control` only while it has the focus. */
export const focused = (control) => control.and(control.page().locator(':focus'));
