/** Each language under its own name, with its texts, which the web app fetches only when they are needed. */
export const LANGUAGE_PACKS = {
  da: { name: 'Dansk', load: () => import('@tenant-housing/common/locales/da/index') },
  de: { name: 'Deutsch', load: () => import('@tenant-housing/common/locales/de/index') },
  en: { name: 'English', load: () => import('@tenant-housing/common/locales/en/index') },
  it: { name: 'Italiano', load: () => import('@tenant-housing/common/locales/it/index') },
  pl: { name: 'Polski', load: () => import('@tenant-housing/common/locales/pl/index') },
  ro: { name: 'Română', load: () => import('@tenant-housing/common/locales/ro/index') },
};

/** For a `SelectField`. */
export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_PACKS).map(([value, { name }]) => ({
  value,
  label: name,
}));
