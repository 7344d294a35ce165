import { readdir } from 'node:fs/promises';

/** The default exports of a folder's modules, so that a new file needs no second place that lists it. */
export async function loadFolder(folderUrl) {
  const files = (await readdir(folderUrl)).filter((file) => file.endsWith('.js')).sort();
  const modules = await Promise.all(files.map((file) => import(new URL(file, folderUrl))));
  return modules.map((module) => module.default);
}
