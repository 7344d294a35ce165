import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const frontend = fileURLToPath(new URL('../frontend', import.meta.url));

export const expo = createRequire(path.join(frontend, 'package.json')).resolve('expo/bin/cli');

/** Expo then sends no telemetry, and needs no account or connection. */
export const OFFLINE = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs `expo export`. It reports on stderr, since `npm pack` owns stdout. */
export function expoExport(args, environment) {
  execFileSync(process.execPath, [expo, 'export', ...args], {
    cwd: frontend,
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...OFFLINE, ...environment },
  });
}
