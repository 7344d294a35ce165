import { readFileSync } from 'node:fs';

export const sample = (name) => readFileSync(new URL(`../samples/${name}`, import.meta.url));

/** The body that confirms a preview's rows, as the app sends it. */
export const confirmation = ({ rows }, options) => ({
  ...options,
  rows: rows.map(({ given, roomId, action }) => ({ ...given, roomId, action })),
});

export const errorsOf = ({ rows }) => rows.map(({ errors }) => errors.map(({ code }) => code).join());
