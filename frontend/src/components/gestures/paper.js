import { themes } from '../../styles/themes';

// Ink on paper by day and by night, since the picture is kept as it looks.
export const PAPER = themes.light.colors.card;
export const INK = themes.light.colors.text;
