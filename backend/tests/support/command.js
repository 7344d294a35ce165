import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { clientFor } from './client.js';

const CHECKOUT_COMMAND = [process.execPath, fileURLToPath(new URL('../../src/cli/main.js', import.meta.url))];

// Away from the checkout, so that a developer's own .env and settings play no part.
const optionsFor = (environment) => ({ cwd: tmpdir(), env: { PATH: process.env.PATH, ...environment } });

/** Runs `tenant-housing ...args` to its end. Returns `{ code, output }`. */
export const runCommand = (args, environment, [program, ...first] = CHECKOUT_COMMAND) =>
  new Promise((resolve) =>
    execFile(program, [...first, ...args], optionsFor(environment), (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    ),
  );

/** Starts `serve` or `demo` as a process, and waits until it is ready. `wrap` may put a program before it. */
export async function startProcess(name, environment, { command = CHECKOUT_COMMAND, wrap = [] } = {}) {
  const [program, ...args] = [...wrap, ...command, name];
  const child = spawn(program, args, optionsFor(environment));
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const collect = (chunk) => {
      const address = (output += chunk).match(/ready at (\S+)\/app\//);
      if (address) resolve(address[1]);
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    exited.then(() => reject(new Error(`${name} ended before it was ready:\n${output}`)), reject);
  });

  return {
    url,
    pid: child.pid,
    output: () => output,
    async signIn(email, code = '000000') {
      const { token, user } = await clientFor(url).post('/auth/verify', { email, code });
      return { ...user, ...clientFor(url, token) };
    },
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** Adds a first staff member from the command line, and signs them in. */
export async function firstStaff(server, environment, command) {
  const { output } = await runCommand(
    ['invite-staff', 'sanne@example.com', '--name', 'Sanne Berg'],
    environment,
    command,
  );
  return server.signIn('sanne@example.com', output.match(/\d{6}/)?.[0] ?? output);
}
