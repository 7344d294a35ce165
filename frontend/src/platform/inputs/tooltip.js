/** Nothing hovers on a phone. */
export const tooltip = () => undefined;
