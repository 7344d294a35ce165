/** By its whole name, or by a pattern. */
export const button = (within, name) => within.getByRole('button', { name, exact: true });

/** By a part of its name, such as one line of a row. */
export const buttonWith = (within, name) => within.getByRole('button', { name });

/** Covered screens stay in the page, so a text is looked for among what is visible. */
export const shown = (within, text) => within.getByText(text).filter({ visible: true }).first();
