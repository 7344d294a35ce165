// The way from the outbox to the real server, and all that goes wrong on it.
import { clientFor } from '../../../backend/tests/support/client.js';
import { AppError } from '../../src/utils/AppError.js';
import { localPhotoId } from '../../src/utils/localPhotos.js';
import { readReply } from '../../src/utils/readReply.js';

const HTML = { 'content-type': 'text/html' };
const JSON_TYPE = { 'content-type': 'application/json' };

const silence = () => {
  throw new AppError('offline');
};

/** Each is given the real exchange, and decides whether it happens and what the app hears. */
const FAULTS = {
  droppedRequest: silence,
  droppedReply: (exchange) => exchange().then(silence),
  hang(exchange, network) {
    network.delayed.push(exchange);
    silence();
  },
  errorBeforeStoring: () => ({ status: 502, headers: HTML, data: '<h1>Bad Gateway</h1>' }),
  errorAfterStoring: (exchange) => exchange().then(() => ({ status: 504, headers: HTML, data: '' })),
  shedLoad: () => ({ status: 503, headers: { ...JSON_TYPE, 'retry-after': '5' }, data: { error: 'busy' } }),
  portalPage: () => ({ status: 200, headers: HTML, data: '<h1>Free Wi-Fi</h1>' }),
  portalJson: () => ({ status: 200, headers: JSON_TYPE, data: { id: 'guest', key: 'guest' } }),
  portalRefusal: () => ({ status: 403, headers: HTML, data: '<h1>Accept our terms</h1>' }),
};

export function createNetwork({ url, random, photoBytes, count }) {
  const network = { faultRate: 0, isDown: false, isSessionOver: false, delayed: [] };

  function linkFor(token) {
    async function call(method, path, body) {
      if (network.isDown) silence();
      const client = clientFor(url, network.isSessionOver ? 'ended' : token);
      async function exchange() {
        const { status, headers, body: data } = await client.send(method, path, body);
        if (status === 401) count('unauthorized');
        return { status, headers: Object.fromEntries(headers), data };
      }
      if (!random.chance(network.faultRate)) return readReply(await exchange());
      const fault = random.pick(Object.keys(FAULTS));
      count(fault);
      return readReply(await FAULTS[fault](exchange, network));
    }

    return {
      send: ({ method, url: path, data }) => call(method.toUpperCase(), path, data),
      upload: (photo) =>
        call('POST', '/media', { clientId: localPhotoId(photo), file: photoBytes.get(photo) }),
      isStillDown: async () => network.isDown && random.chance(0.5),
      isReachable: async () => !network.isDown,
    };
  }

  /** Requests that the app gave up on reach the server after all, newest first. */
  async function deliverDelayed() {
    for (const exchange of network.delayed.splice(0).reverse()) await exchange();
  }

  return Object.assign(network, { linkFor, deliverDelayed });
}
