/** Props that have the browser show `text` under a resting mouse. react-native-web passes on no `title`. */
export const tooltip = (text) => ({
  onPointerEnter({ currentTarget }) {
    currentTarget.title = text;
  },
});
