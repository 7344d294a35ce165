// What the user has typed and not yet sent. Drafts outlive a kill and an expired session, but not a sign-out.
import { storage } from '../../platform/storage/storage';
import { createObservable } from '../../utils/observable';
import { toJsonWithoutSecrets } from '../../utils/withoutSecrets';
import { onSessionEnd, session } from '../session/session';

const PREFIX = 'draft:';

const prefixOf = (userId) => `${PREFIX}${userId}:`;

/** The signed-in user's drafts by name. */
export const drafts = createObservable({});

/** Every draft on the device, whoever it belongs to, as `[key, value]`. */
export const storedDrafts = () => storage.entries(PREFIX);

export async function restoreDrafts(userId) {
  const entries = await storage.entries(prefixOf(userId));
  drafts.set(Object.fromEntries(entries.map(([key, value]) => [key.slice(prefixOf(userId).length), value])));
}

/** Shows the value at once, and rejects when the device cannot store it. `undefined` removes the draft. */
export async function saveDraft(name, value) {
  const { user } = session.get();
  if (!user) return;
  drafts.set({ ...drafts.get(), [name]: value });
  const key = prefixOf(user.id) + name;
  await (value === undefined
    ? storage.remove(key)
    : storage.set(key, JSON.parse(toJsonWithoutSecrets(value))));
}

export const removeAllDrafts = () => storage.removeAll(PREFIX);

export async function removeDraftsOfOthers(userId) {
  for (const [key] of await storedDrafts()) if (!key.startsWith(prefixOf(userId))) await storage.remove(key);
}

onSessionEnd(() => drafts.set({}));
