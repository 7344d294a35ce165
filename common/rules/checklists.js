import { fold } from '../text/fold.js';

export const isSameName = (one, other) => fold(one.trim()) === fold(other.trim());

/** An item with its area and label in `language`, where it has them, and otherwise as they were written. */
export const inLanguage = (item, language) => ({
  ...item,
  area: item.translations?.[language]?.area || item.area,
  label: item.translations?.[language]?.label || item.label,
});

/** The translations of the area that a reader of `language` knows as `area`, from an item already in it. */
function areaWording(items, area, language) {
  const sibling = items.find(
    (item) => isSameName(item.area, area) || isSameName(inLanguage(item, language).area, area),
  );
  if (!sibling) return { area, translations: {} };
  const translations = Object.entries(sibling.translations ?? {}).map(([code, words]) => [
    code,
    { area: words.area },
  ]);
  return { area: sibling.area, translations: Object.fromEntries(translations) };
}

/** `wording` filed under the area of the same name among `items`, so that every reader sees one group. */
export function withKnownArea(wording, items, language) {
  const { area, translations } = areaWording(items, wording.area, language);
  for (const [code, words] of Object.entries(wording.translations ?? {})) {
    translations[code] = { area: translations[code]?.area || words.area, label: words.label };
  }
  return { ...wording, area, translations };
}

/** `[{ area, items }]`, each area where its first item stands. */
export function byArea(items) {
  const areas = new Map();
  for (const item of items) {
    const key = item.area.toLowerCase();
    if (!areas.has(key)) areas.set(key, { area: item.area, items: [] });
    areas.get(key).items.push(item);
  }
  return [...areas.values()];
}

/** Whether staff should photograph the item: it has no photo, or was damaged or missing since. */
export const needsPhoto = (item) => !item.referencePhotoKey || item.needsRetake;
