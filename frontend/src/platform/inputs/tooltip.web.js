/** The props that show `text` under the mouse. React Native for Web does not pass `title` on. */
export const tooltip = (text) => ({
  onPointerEnter: ({ currentTarget }) => currentTarget.setAttribute('title', text),
});
