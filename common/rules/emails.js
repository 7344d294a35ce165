// Apart from the schemas, so that sign-in loads without their library.

/** Undoes what keyboards and word processors make of an address, and drops what is copied along with it. */
export const plainAddress = (typed) =>
  typed
    .replace(/[’‘´ʼ]/g, "'")
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
    .replace(/^["“„«»'<(]?(mailto:)?|["”“«»'>)]?[.,;]{0,3}$/g, '');

export const EMAIL_SHAPE = /^[^\s@<>()[\]\\,;:"\p{C}]+@([\p{L}\d-]+\.)+[\p{L}\d-]{2,}$/u;
