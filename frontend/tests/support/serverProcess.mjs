// The real server, outside Jest's module system. It does what server.js asks of it.
import { clientFor } from '../../../backend/tests/support/client.js';
import { startServer } from '../../../backend/tests/support/server.js';

const server = await startServer();
server.socketCount = () => server.runtime.sockets.sockets.sockets.size;
server.cutSockets = () => server.runtime.sockets.sockets.sockets.forEach((socket) => socket.conn.close());
const withClients = (key, value) =>
  value?.token ? { ...value, ...clientFor(server.url, value.token) } : value;

process.on('message', async ({ id, token, method, args }) => {
  try {
    const target = token ? clientFor(server.url, token) : server;
    process.send({
      id,
      json: JSON.stringify((await target[method](...JSON.parse(args, withClients))) ?? null),
    });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on('disconnect', server.stop);
process.send({
  id: 0,
  json: JSON.stringify({
    url: server.url,
    staff: server.staff,
    builders: Object.keys(server).filter((name) => typeof server[name] === 'function'),
  }),
});
