export const NOTICE_ICONS = {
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
