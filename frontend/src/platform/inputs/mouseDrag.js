// A finger scrolls, so nothing is dragged on a phone.
export const dragSource = () => ({});
export const dropTarget = () => ({});
export function scrollIntoView() {}
