import { io } from 'socket.io-client';
import { eventually } from './waiting.js';

/** A connected socket. `heard` collects `{ event, ...hint }`; `hears(fields)` waits for a matching one. */
export async function listenAs(url, token) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false });
  const heard = [];
  socket.onAny((event, hint) => heard.push({ event, ...hint }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  const hears = (fields) =>
    eventually(
      () => heard.find((hint) => Object.entries(fields).every(([field, value]) => hint[field] === value)),
      `an event with ${JSON.stringify(fields)}`,
    );
  return { socket, heard, hears };
}
