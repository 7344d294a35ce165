// The app's light theme, in points on an A4 page.

export const MARGIN = 48;
export const WIDTH = 595 - 2 * MARGIN;

export const COLORS = { text: '#111827', secondary: '#4b5563', brand: '#15803d', divider: '#e5e7eb' };

export const TONES = {
  neutral: { fg: '#4b5563', bg: '#f3f4f6' },
  green: { fg: '#166534', bg: '#dcfce7' },
  amber: { fg: '#92400e', bg: '#fef3c7' },
  red: { fg: '#991b1b', bg: '#fee2e2' },
};

const STYLES = {
  title: { font: 'bold', size: 22, color: COLORS.text },
  subtitle: { font: 'regular', size: 12, color: COLORS.secondary },
  heading: { font: 'bold', size: 14, color: COLORS.brand },
  subheading: { font: 'bold', size: 11.5, color: COLORS.text },
  strong: { font: 'bold', size: 9.5, color: COLORS.text },
  body: { font: 'regular', size: 9.5, color: COLORS.text },
  label: { font: 'regular', size: 9.5, color: COLORS.secondary },
  pill: { font: 'bold', size: 8.5, color: COLORS.text },
  caption: { font: 'regular', size: 7.5, color: COLORS.secondary },
};

export function inStyle(pdf, name, color) {
  const style = STYLES[name];
  return pdf
    .font(style.font)
    .fontSize(style.size)
    .fillColor(color ?? style.color)
    .lineGap(1.5);
}
