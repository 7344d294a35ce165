import { io } from 'socket.io-client';
import { serverAddress } from '../../platform/device/serverAddress';
import { tokenOf } from '../session/session';

const EVENTS = ['message:new', 'message:read', 'status:changed', 'inbox:new'];
const AFTER_BEING_TURNED_AWAY = 30_000;

/** Listens for the server's hints. It reconnects by itself, with backoff; `reconnect` does so at once. */
export function openSocket(sessionId, { onHint, onConnect, onDrop }) {
  let timer;
  const socket = io(serverAddress.get(), {
    // Long polling would need every request to reach the same server process.
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 30_000,
    auth: (send) =>
      tokenOf(sessionId).then(
        (token) => send({ token }),
        () => send({}),
      ),
  });

  function reconnect() {
    clearTimeout(timer);
    if (!socket.connected) socket.disconnect().connect();
  }

  function handleDrop(reason) {
    if (reason === 'io client disconnect') return;
    onDrop();
    // The library gives up when it is the server that said no.
    if (!socket.active) timer = setTimeout(reconnect, AFTER_BEING_TURNED_AWAY);
  }

  EVENTS.forEach((event) => socket.on(event, (hint) => onHint(event, hint)));
  socket.on('connect', onConnect);
  socket.on('disconnect', handleDrop);
  socket.on('connect_error', () => !socket.active && handleDrop());

  return {
    isConnected: () => socket.connected,
    reconnect,
    close() {
      clearTimeout(timer);
      socket.disconnect();
    },
  };
}
