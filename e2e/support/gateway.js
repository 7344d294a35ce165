import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';

/**
 * Stands between the browser and the server, without sockets. It can hang, close and open again, and answer by
 * itself from `replies`, which holds `[status, headers, body]` by path.
 */
export async function startGateway(serverUrl) {
  const gateway = { isHanging: false, replies: {} };
  const proxy = createServer((request, response) => {
    if (gateway.isHanging) return;
    const [status, ownHeaders, body] = gateway.replies[request.url] ?? [];
    if (status) return void response.writeHead(status, ownHeaders).end(body);
    const { method, headers } = request;
    const onward = forward(serverUrl + request.url, { method, headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    request.pipe(onward.on('error', () => response.destroy()));
  });
  proxy.on('upgrade', (request, socket) => socket.destroy());

  const listen = (port) => once(proxy.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = proxy.address();
  return Object.assign(gateway, {
    url: `http://127.0.0.1:${port}`,
    open: () => listen(port),
    close: () => proxy.close().closeAllConnections(),
  });
}
