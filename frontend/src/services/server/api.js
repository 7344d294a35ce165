import { create } from 'axios';
import { serverAddress } from '../../platform/device/serverAddress';
import { AppError } from '../../utils/AppError';
import { isJson, readReply } from '../../utils/readReply';
import { noteServerTime } from './serverClock';
import { isOnline, rejectedSession, replyLanguage } from './serverStatus';
import { session, tokenOf } from '../session/session';

const TIMEOUT = 20_000;
const FILE_TIMEOUT = 120_000;

/** Resolves with the reply's body, and rejects with an AppError. */
export const api = create({ timeout: TIMEOUT, validateStatus: null });

api.interceptors.request.use(async (config) => {
  config.baseURL ??= serverAddress.get();
  config.headers['Accept-Language'] = replyLanguage.get();
  const { id } = session.get();
  if (id && !config.isPublic) {
    config.sessionId = id;
    const token = await tokenOf(id);
    if (token) config.headers.Authorization = `Bearer ${token}`;
  }
  return config;
});

function handleReply(reply) {
  const { sessionId } = reply.config;
  if (sessionId && sessionId !== session.get().id) throw new AppError('session_ended');
  // A picture may come from a cache, with the time of its first download.
  if (isJson(reply.headers)) noteServerTime(reply.headers['x-server-time']);
  try {
    const body = readReply(reply);
    isOnline.set(true);
    return body;
  } catch (error) {
    isOnline.set(error.code !== 'offline');
    if (error.status === 401 && sessionId) rejectedSession.set(sessionId);
    throw error;
  }
}

function handleSilence(error) {
  if (!error.isAxiosError || error.code === 'ERR_CANCELED') throw error;
  isOnline.set(false);
  // The library's own error holds the request, token included, so it goes no further.
  throw new AppError('offline');
}

api.interceptors.response.use(handleReply, handleSilence);

/** Posts `fields` and then a file, as multipart. `formPart` comes from the platform. */
export function postFile(url, formPart, { fields = {}, params } = {}) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', formPart);
  return api.post(url, form, { params, timeout: FILE_TIMEOUT });
}

export const getBytes = async (url, params) =>
  new Uint8Array(await api.get(url, { params, responseType: 'arraybuffer', timeout: FILE_TIMEOUT }));

export const isServerReachable = (timeout = 5000) =>
  api.get('/health', { isPublic: true, timeout }).then(
    () => true,
    (error) => error.code !== 'offline',
  );

/** As patient as any request, so that a very slow link does not pass for none. */
export const isServerStillDown = async () => !isOnline.get() && !(await isServerReachable(TIMEOUT));
