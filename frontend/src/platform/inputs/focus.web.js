// When what had the focus is hidden or removed, a browser leaves the keyboard and the screen reader nowhere.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { hasMouse } from './pointer.web';

const FIELDS = 'input, textarea, select';

const isShown = (element) =>
  element?.isConnected && element !== document.body && !element.closest('[aria-hidden="true"]');

function focusTitle() {
  const title = [...document.querySelectorAll('h1')].findLast(isShown);
  if (!title) return;
  title.tabIndex = -1;
  title.style.outline = 'none';
  title.focus();
}

/** If the next frame has nothing in focus, `wanted` gets it, or else the screen's title. */
function catchFocus(wanted) {
  requestAnimationFrame(() => {
    if (isShown(document.activeElement)) return;
    if (isShown(wanted)) wanted.focus({ preventScroll: true });
    else focusTitle();
  });
}

/** Props for a screen's frame. It opens with the focus on its title, and comes back with it where it was. */
export function useScreenFocus() {
  const lastFocused = useRef(null);
  useFocusEffect(useCallback(() => catchFocus(lastFocused.current), []));
  return {
    // React also passes on what happens in the screen's dialogs, which lie elsewhere in the page.
    onFocus({ target, currentTarget }) {
      if (currentTarget.contains(target)) lastFocused.current = target;
    },
  };
}

/** On a computer a dialog opens on its first field. It hands the focus back to what opened it. */
export function useDialogFocus(panel) {
  // The modal notes its opener only after a field has taken the focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    if (hasMouse()) panel.current.querySelector(FIELDS)?.focus({ preventScroll: true });
    return () => catchFocus(opener);
  }, [panel, opener]);
}

/** For a view that comes late into an open modal, or replaces another there: the focus goes to its first button. */
export function useLateFocus(view) {
  useEffect(() => {
    if (document.activeElement.contains(view.current)) view.current.querySelector('button').focus();
  }, [view]);
}
