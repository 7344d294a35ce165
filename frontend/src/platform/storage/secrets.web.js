import { createSealer } from './sealing';
import { storage } from './storage';

const sealer = createSealer('secrets');

export const secrets = {
  async get(name) {
    const sealed = await storage.get(`secret:${name}`);
    return sealed && sealer.open(sealed);
  },
  set: async (name, text) => storage.set(`secret:${name}`, await sealer.seal(text)),
  remove: (name) => storage.remove(`secret:${name}`),
};
