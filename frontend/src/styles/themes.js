import { type } from './type';

const radius = { photo: 10, control: 12, tile: 14, card: 16, feature: 18, round: 999 };

/** Colours that are the same by day and by night. */
const constant = {
  brand: '#15803d',
  onBrand: '#ffffff',
  badge: '#dc2626',
  outbox: '#14532d',
  hero: '#111827',
  scrim: 'rgba(3, 7, 18, 0.6)',
};

const light = {
  dark: false,
  type,
  radius,
  shadow: { boxShadow: '0 2px 6px rgba(17, 24, 39, 0.08)' },
  colors: {
    ...constant,
    page: '#f9fafb',
    card: '#ffffff',
    text: '#111827',
    secondary: '#4b5563',
    link: '#15803d',
    divider: '#e5e7eb',
    cardBorder: '#f3f4f6',
    outline: '#6b7280',
    progress: '#16a34a',
  },
  tones: {
    neutral: { fg: '#4b5563', bg: '#f3f4f6', border: '#d1d5db' },
    green: { fg: '#166534', bg: '#dcfce7', border: '#86efac' },
    amber: { fg: '#92400e', bg: '#fef3c7', border: '#fcd34d' },
    red: { fg: '#991b1b', bg: '#fee2e2', border: '#fca5a5' },
    blue: { fg: '#1e40af', bg: '#dbeafe', border: '#93c5fd' },
    purple: { fg: '#6b21a8', bg: '#f3e8ff', border: '#d8b4fe' },
  },
};

const dark = {
  dark: true,
  type,
  radius,
  shadow: {},
  colors: {
    ...constant,
    page: '#111827',
    card: '#1f2937',
    text: '#f9fafb',
    secondary: '#d1d5db',
    link: '#4ade80',
    divider: '#374151',
    cardBorder: '#374151',
    outline: '#9ca3af',
    progress: '#4ade80',
  },
  tones: {
    neutral: { fg: '#d1d5db', bg: '#374151', border: '#6b7280' },
    green: { fg: '#bbf7d0', bg: '#14532d', border: '#15803d' },
    amber: { fg: '#fde68a', bg: '#78350f', border: '#b45309' },
    red: { fg: '#fecaca', bg: '#7f1d1d', border: '#b91c1c' },
    blue: { fg: '#bfdbfe', bg: '#1e3a8a', border: '#2563eb' },
    purple: { fg: '#e9d5ff', bg: '#581c87', border: '#9333ea' },
  },
};

export const themes = { light, dark };
