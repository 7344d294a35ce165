import { endOfDay } from './dates.js';
import { instantAt } from './timeClock.js';

/** Each kind of house notice, with its icon. */
export const HOUSE_NOTICE_KINDS = {
  water: 'water-off-outline',
  power: 'flash-off-outline',
  heating: 'radiator-off',
  internet: 'wifi-off',
  washing_machine: 'washing-machine',
  dryer: 'tumble-dryer',
  cooker: 'stove',
  fridge: 'fridge-outline',
  other: 'bullhorn-outline',
};

export const houseNoticeEndsAt = ({ end, endTime }, timeZone) =>
  endTime ? instantAt(timeZone, end, endTime) : endOfDay(timeZone, end);
