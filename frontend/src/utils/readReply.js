import { AppError } from './AppError.js';

const PORTAL_STATUS = 511;

export const isJson = (headers) => (headers['content-type'] ?? '').includes('json');

/** The body of a successful HTTP reply. Any other reply throws, as `offline` when a captive portal wrote it. */
export function readReply({ status, headers, data }) {
  if (status < 300 && !headers['content-type']?.includes('html')) return data;
  if (status === PORTAL_STATUS || (status < 500 && !isJson(headers))) throw new AppError('offline');

  // A request for a file gets its refusal as bytes too.
  const body = isJson(headers) && data?.byteLength ? JSON.parse(new TextDecoder().decode(data)) : data;
  const { error = 'unknown', fields, details } = body ?? {};
  const retryAfter = status === 503 ? Number(headers['retry-after']) * 1000 : undefined;
  throw new AppError(error, { status, fields, details, retryAfter });
}
