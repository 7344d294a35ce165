let isMouse = true;
let clicks = 0;

document.addEventListener('pointerdown', (event) => (isMouse = event.pointerType === 'mouse'), true);
document.addEventListener('mousedown', (event) => (clicks = event.detail), true);

/** The system counts a mouse's clicks, but Safari no finger's. A key or a screen reader has a `detail` of 0. */
export const mayBeDoubleTap = ({ detail }) => detail !== 0 && (!isMouse || clicks > 1);
