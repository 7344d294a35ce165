export const SERVICE_ICONS = { cleaning: 'broom', repair: 'hammer-wrench', keys: 'key-variant' };
