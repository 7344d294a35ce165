import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';

/** A program's full path, from PATH or `moreFolders`. Throws, with `advice`, when it is not installed. */
export function findProgram(name, advice, moreFolders = []) {
  const paths = [...process.env.PATH.split(delimiter), ...moreFolders].map((folder) => join(folder, name));
  const path = paths.find((candidate) => existsSync(candidate));
  if (!path) throw new Error(`${name} was not found on PATH. ${advice}`);
  return path;
}

export const freePort = () =>
  new Promise((resolve) => {
    const probe = createServer().listen(0, '127.0.0.1', () => {
      const { port } = probe.address();
      probe.close(() => resolve(port));
    });
  });
