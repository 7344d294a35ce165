import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** The way to a service on loopback, which a test can break. `url` is `serviceUrl` by this way. */
export async function faultyNetworkTo(serviceUrl) {
  const url = new URL(serviceUrl);
  const { port } = url;
  const sockets = new Set();
  function kept(socket) {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }
  const forward = (client) =>
    client.pipe(kept(connect({ port, host: '127.0.0.1', noDelay: true }))).pipe(client);

  let serve = forward;
  const server = createServer({ noDelay: true, allowHalfOpen: true }, (client) => serve(kept(client)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.port = server.address().port;

  const silenceOpenConnections = () => sockets.forEach((socket) => socket.unpipe());
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: url.href,
    /** Neither end hears from the other again, not even that it has closed. New connections work. */
    silenceOpenConnections,
    hang() {
      silenceOpenConnections();
      serve = () => {};
    },
    isHoldingData: () => [...sockets].some(({ readableLength }) => readableLength > 0),
    answerWith(text) {
      dropConnections();
      serve = (client) => client.once('data', () => client.end(text));
    },
    mend: () => (serve = forward),
    stop() {
      server.close();
      dropConnections();
    },
  };
}
