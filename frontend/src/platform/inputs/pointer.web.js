export const hasMouse = () => window.matchMedia('(pointer: fine)').matches;
