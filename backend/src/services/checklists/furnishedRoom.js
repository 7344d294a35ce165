import { LANGUAGES } from '@tenant-housing/common/rules/limits';
import { translatorFor } from '../../texts.js';

const ITEMS_BY_AREA = {
  entrance: ['door', 'keys', 'smokeAlarm'],
  room: [
    'bed',
    'mattress',
    'bedding',
    'wardrobe',
    'table',
    'chair',
    'lamp',
    'television',
    'window',
    'curtains',
    'radiator',
    'walls',
    'floor',
  ],
  kitchen: ['fridge', 'oven', 'hob', 'hood', 'sink', 'cupboards', 'pans', 'tableware', 'bin'],
  bathroom: ['shower', 'toilet', 'basin', 'mirror', 'tiles'],
};

// Where damage and dirt are most often disputed.
const PHOTO_WANTED = ['mattress', 'floor', 'fridge', 'oven', 'shower'];

/** The built-in template as input for `createTemplate`: written in `language`, translated into all six. */
export async function furnishedRoomTemplate(language) {
  const translators = await Promise.all(LANGUAGES.map(async (code) => [code, await translatorFor(code)]));
  const items = Object.entries(ITEMS_BY_AREA).flatMap(([area, itemsOfArea]) =>
    itemsOfArea.map((item) => {
      const translations = Object.fromEntries(
        translators.map(([code, t]) => [
          code,
          { area: t(`checklists.areas.${area}`), label: t(`checklists.items.${item}`) },
        ]),
      );
      return { ...translations[language], translations, photoWanted: PHOTO_WANTED.includes(item) };
    }),
  );
  const t = await translatorFor(language);
  return { name: t('checklists.furnishedRoom'), items, isDefault: true };
}
