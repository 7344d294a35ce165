import { useRef } from 'react';

/** Tab goes straight from the chosen row to its pane and back. The rows between them may have no end. */
export function usePaneKeys() {
  const chosenRow = useRef(null);
  const pane = useRef(null);

  function onKeyDown(event) {
    const [from, to] = event.shiftKey ? [pane, chosenRow] : [chosenRow, pane];
    if (event.key !== 'Tab' || event.target !== from.current || !to.current) return;
    event.preventDefault();
    to.current.focus();
  }

  return { chosenRow, pane, onKeyDown };
}
