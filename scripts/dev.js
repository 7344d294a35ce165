// The demo server and Expo's development server behind one address. Each reloads when its code changes.
import { spawn } from 'node:child_process';
import { createServer } from 'node:http';
import { createProxyServer } from 'http-proxy-3';
import { freePort } from '../backend/tests/support/programs.js';
import { expo, frontend, OFFLINE } from './expo.js';

const FOR_EXPO = /^\/(app|assets|frontend|common|node_modules|hot|message|symbolicate|favicon\.ico)\b/;

const port = process.env.PORT ?? 3000;
const address = `http://127.0.0.1:${port}`;
const [serverPort, expoPort] = await Promise.all([freePort(), freePort()]);

const children = [
  spawn(process.execPath, ['--watch', '--watch-preserve-output', 'backend/src/cli/main.js', 'demo'], {
    stdio: 'inherit',
    env: { ...process.env, PORT: serverPort, PUBLIC_URL: address },
  }),
  spawn(process.execPath, [expo, 'start', '--port', expoPort], {
    cwd: frontend,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: OFFLINE,
  }),
];

function stop() {
  children.forEach((child) => child.kill());
  process.exit();
}
process.on('SIGINT', stop).on('SIGTERM', stop);
children.forEach((child) => child.on('exit', stop));

const proxy = createProxyServer().on('error', (error, request) => request.socket.destroy());
const routeOf = ({ url }) => ({ target: `http://127.0.0.1:${FOR_EXPO.test(url) ? expoPort : serverPort}` });

createServer((request, response) => proxy.web(request, response, routeOf(request)))
  .on('upgrade', (request, socket, head) => proxy.ws(request, socket, head, routeOf(request)))
  .listen(port, '127.0.0.1', () => console.log(`Open ${address}/app/ once both servers below are ready.`));
