import { create } from 'axios';
import { serverAddress } from '../platform/serverAddress';
import { AppError } from '../utils/AppError';
import { createObservable } from '../utils/observable';
import { noteServerTime } from './serverClock';
import { session, tokenOf } from './session';

const TIMEOUT = 20_000;
const FILE_TIMEOUT = 120_000;

/** Whether the server answered the last time that it was asked. */
export const isOnline = createObservable(true);

/** The id of the last session whose token the server turned down. */
export const rejectedSession = createObservable(null);

/** Resolves with the reply's body, and rejects with an AppError. */
export const api = create({ timeout: TIMEOUT, validateStatus: null });

api.interceptors.request.use(async (config) => {
  config.baseURL ??= serverAddress.get();
  const { id } = session.get();
  if (id && !config.isPublic) {
    config.sessionId = id;
    const token = await tokenOf(id);
    if (token) config.headers.Authorization = `Bearer ${token}`;
  }
  return config;
});

function noAnswer() {
  isOnline.set(false);
  return new AppError('offline');
}

function readReply({ status, headers, data, config }) {
  if (config.sessionId && config.sessionId !== session.get().id) throw new AppError('session_ended');

  const type = headers['content-type'] ?? '';
  const isJson = type.includes('json');
  const isSuccess = status >= 200 && status < 300;
  // A captive portal answers every request with a page of its own.
  const isOurs = isSuccess ? !type.includes('html') : isJson;
  if (!isOurs && (status < 500 || status === 511)) throw noAnswer();
  if (isOurs) isOnline.set(true);
  // A picture may come from a cache, with the time of its first download.
  if (isJson) noteServerTime(headers['x-server-time']);
  if (isSuccess) return data;

  if (status === 401 && config.sessionId) rejectedSession.set(config.sessionId);
  const body =
    isJson && config.responseType === 'arraybuffer' ? JSON.parse(new TextDecoder().decode(data)) : data;
  const retryAfter = status === 503 ? Number(headers['retry-after']) * 1000 : undefined;
  throw new AppError(body?.error ?? 'unknown', {
    status,
    fields: body?.fields,
    details: body?.details,
    retryAfter,
  });
}

api.interceptors.response.use(readReply, (error) => {
  // The library's own error holds the request, token included, so it goes no further.
  throw error.isAxiosError && error.code !== 'ERR_CANCELED' ? noAnswer() : error;
});

/** Posts `fields` and then a file, as multipart. `formPart` comes from the platform. */
export function postFile(url, formPart, { fields = {}, params } = {}) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', formPart);
  // Without this header axios labels React Native's FormData as URL-encoded, which Android rejects.
  return api.post(url, form, {
    params,
    timeout: FILE_TIMEOUT,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
}

export const getBytes = async (url, params) =>
  new Uint8Array(await api.get(url, { params, responseType: 'arraybuffer', timeout: FILE_TIMEOUT }));

export const isServerReachable = () =>
  api.get('/health', { isPublic: true, timeout: 5000 }).then(
    () => true,
    (error) => error.code !== 'offline',
  );
