import { createSealer } from '../../platform/storage/sealing';
import { storage } from '../../platform/storage/storage';
import { session } from './session';

const PREFIX = 'private:';
const sealer = createSealer('private');

const keyOf = (name) => `${PREFIX}${session.get().id}:${name}`;

async function write(key, value) {
  if (session.get().id && key.startsWith(keyOf(''))) await storage.set(key, value);
}

/** Values that belong to the signed-in user, and leave the device when their session ends. */
export const privateStorage = {
  get: (name) => storage.get(keyOf(name)),
  set: (name, value) => write(keyOf(name), value),
  remove: (name) => storage.remove(keyOf(name)),
  values: async (prefix) => (await storage.entries(keyOf(prefix))).map(([, value]) => value),
};

/** The same, encrypted. `get` gives null when the key is lost; both throw while the keychain is locked. */
export const sealedStorage = {
  async get(name) {
    const sealed = await privateStorage.get(name);
    const json = sealed && (await sealer.open(sealed));
    if (sealed && !json) await privateStorage.remove(name);
    return JSON.parse(json);
  },
  set: async (name, value) => write(keyOf(name), await sealer.seal(JSON.stringify(value))),
  remove: privateStorage.remove,
};

export async function wipePrivateStorage() {
  await storage.removeAll(PREFIX);
  await sealer.forgetKey();
}
