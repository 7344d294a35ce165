import { serverAddress } from '../platform/device/serverAddress';
import { storage } from '../platform/storage/storage';
import { createObservable } from '../utils/observable';
import { api } from './server/api';

const KEY = 'installation';

/** The operator's public settings, as last heard. */
export const installation = createObservable({
  operatorName: null,
  timeZone: 'Europe/Copenhagen',
  dutyPhone: null,
  demo: false,
  sampleAccounts: [],
});

export async function restoreInstallation() {
  installation.set((await storage.get(KEY)) ?? installation.get());
}

export async function refreshInstallation() {
  const settings = await api.get('/installation', { isPublic: true });
  if (JSON.stringify(settings) === JSON.stringify(installation.get())) return;
  installation.set(settings);
  await storage.set(KEY, settings);
}

/** Points a phone at a server, given its address or any link into its web app, once that server has answered. */
export async function changeServer(typed) {
  const text = typed.trim();
  const baseURL = new URL(/^https?:/i.test(text) ? text : `https://${text}`).origin;
  await api.get('/installation', { isPublic: true, baseURL });
  await serverAddress.change(baseURL);
  await refreshInstallation();
}
