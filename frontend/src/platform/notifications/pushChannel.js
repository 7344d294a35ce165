// A PushChannel has `register()`, which gives a token for the server or null, and `onReceive(handler)`.

const REMEMBERED = 50;

/** The channel that needs no vendor: it has no token, and is fed by the socket through `deliver`. */
function createLocalPushChannel() {
  const handlers = new Set();
  let received = [];
  return {
    register: async () => null,
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    deliver(push) {
      received = [...received, push].slice(-REMEMBERED);
      handlers.forEach((handler) => handler(push));
    },
    received: () => received,
    clear() {
      received = [];
    },
  };
}

export const pushChannel = createLocalPushChannel();
