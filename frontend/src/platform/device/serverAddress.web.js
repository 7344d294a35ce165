/** The server that serves the web app is the one that it talks to. */
export const serverAddress = {
  isChangeable: false,
  get: () => location.origin,
  restore: async () => {},
};
