/** Figures as "Booked nights: 20", for each of the `columns`. */
export const figureTexts = ({ t, format }, figures, columns) =>
  columns.map((column) => `${t(`nights.columns.${column}`)}:\u00a0${format.number(figures[column])}`);
