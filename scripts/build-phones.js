// Bundles the app for iOS and Android, which catches imports that only the web accepts. The bundles are not kept.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expoExport } from './expo.js';

const folder = mkdtempSync(path.join(tmpdir(), 'housing-bundles-'));
// Hermes ships its Linux compiler for x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
try {
  expoExport(['--platform', 'ios', '--platform', 'android', '--output-dir', folder, ...bytecode]);
} finally {
  rmSync(folder, { recursive: true, force: true });
}
