import { Server } from 'socket.io';
import { channels } from '../events/hints.js';
import { authenticate } from '../services/auth/sessions.js';

const channelsOf = (user) => [
  channels.user(user.id),
  channels.session(user.sessionHash),
  ...(user.role === 'staff' ? [channels.staff] : []),
  ...(user.role === 'company' ? [channels.company(user.companyId)] : []),
];

/** Sockets only listen: everything that a client asks for goes through a route. */
export async function openSockets(httpServer, runtime) {
  const sockets = new Server(httpServer, { serveClient: false, maxHttpBufferSize: 4096 });

  if (runtime.database.eventPool) {
    const { createAdapter } = await import('@socket.io/postgres-adapter');
    const errorHandler = (err) => runtime.log.warn({ err }, 'Events between processes were interrupted');
    sockets.adapter(createAdapter(runtime.database.eventPool, { errorHandler }));
  }

  sockets.use((socket, next) =>
    authenticate(runtime, socket.handshake.auth.token).then(
      (user) => {
        socket.data.channels = channelsOf(user);
        next();
      },
      (error) => next(new Error(error.status === 401 ? 'signed_out' : 'busy')),
    ),
  );
  sockets.on('connection', (socket) => socket.join(socket.data.channels));
  return sockets;
}
