import { LIMITS } from '@tenant-housing/common/rules/limits';
import { useQuery } from '@tanstack/react-query';
import { AppError } from '../utils/AppError';
import { api, postFile } from './server/api';
import { useWrite } from './server/useWrite';

const PATHS = { crew: '/crew-imports', rooms: '/room-imports' };

/**
 * A list can hold door codes, and is of no use once its screen is closed. Its last rows stay in sight while it
 * is edited, but never under the name of another file.
 */
const fleeting = (file) => ({
  gcTime: 0,
  meta: { persist: false, fileId: file?.id },
  placeholderData: (data, query) => (query?.meta.fileId === file?.id ? data : undefined),
});

function read(path, { file, text, answers }) {
  if (!file) return api.post(`${path}/paste`, { text }, { params: answers });
  if (file.size > LIMITS.importBytes) {
    throw new AppError('too_large', { status: 413, details: { megabytes: LIMITS.importBytes / 1024 ** 2 } });
  }
  return postFile(`${path}/preview`, file.formPart, { params: answers });
}

/** The rows in a picked `file` or pasted `text`. They depend on nothing else, so they are never fetched again. */
export const useListReading = (kind, source) =>
  useQuery({
    ...fleeting(source.file),
    queryKey: [PATHS[kind], 'reading', source.file?.id ?? source.text, source.answers],
    queryFn: () => read(PATHS[kind], source),
    enabled: Boolean(source.file || source.text),
    staleTime: 'static',
  });

/** What importing these rows would do now. */
export const useListCheck = (kind, list, file) =>
  useQuery({
    ...fleeting(file),
    queryKey: [PATHS[kind], 'check', list],
    queryFn: () => api.post(`${PATHS[kind]}/check`, list),
    enabled: list.rows.length > 0,
  });

// Two thousand invites take longer than the usual request may.
export const useListImport = (kind) => useWrite((data) => ({ url: PATHS[kind], data, timeout: 120_000 }));
