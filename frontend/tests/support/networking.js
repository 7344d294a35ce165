// React Native's XMLHttpRequest over Node's HTTP, as strict about forms as Android's NetworkingModule.
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

const BOUNDARY = 'phone-form-boundary';

let hold = null;
let life = 0;

/** Set `isDown` for flight mode. `underWay` counts the requests that have no answer yet. */
export const network = {
  isDown: false,
  losesReplies: false,
  underWay: 0,
  held: 0,
  /** An app that is killed never hears the answers to what it had asked. */
  loseRepliesUnderWay() {
    life += 1;
  },
  /** Keeps back the replies to GETs, counting them in `held`, until the function that it gives is called. */
  holdReplies() {
    let release;
    hold = new Promise((resolve) => (release = resolve));
    network.held = 0;
    return () => {
      hold = null;
      release();
    };
  },
};

async function encodePart({ headers, string, uri }) {
  if (uri && !headers['content-type']) throw new Error('Binary FormData part needs a content-type header.');
  const { File } = require('expo-file-system');
  const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  return [`--${BOUNDARY}\r\n${head.join('')}\r\n`, uri ? await new File(uri).bytes() : string, '\r\n'];
}

async function encode(body, headers) {
  if (!body?.getParts) return body ?? undefined;
  const type = headers['content-type'] ?? 'multipart/form-data';
  if (!type.startsWith('multipart/')) throw new Error(`multipart != ${type}`);
  headers['content-type'] = `${type}; boundary=${BOUNDARY}`;
  const parts = await Promise.all(body.getParts().map(encodePart));
  return Buffer.concat([...parts.flat(), `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

export class XMLHttpRequest {
  onloadend = null;
  headers = {};

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value;
  }

  getAllResponseHeaders() {
    return Object.entries(this.replyHeaders)
      .map(([name, value]) => `${name}: ${value}`)
      .join('\r\n');
  }

  async exchange(body) {
    if (network.isDown) throw new Error('Network request failed');
    const { url, method, headers } = this;
    const askedIn = life;
    const bytes = await encode(body, headers);
    const reply = await new Promise((resolve, reject) =>
      request(url, { method, headers, agent: false }, resolve).on('error', reject).end(bytes),
    );
    const content = await buffer(reply);
    if (network.losesReplies) throw new Error('Network request failed');
    if (hold && method === 'GET') {
      network.held += 1;
      await hold;
    }
    if (askedIn !== life) throw new Error('Network request failed');
    this.status = reply.statusCode;
    this.replyHeaders = reply.headers;
    this.responseText = content.toString();
    this.response = new Uint8Array(content).buffer;
  }

  send(body) {
    network.underWay += 1;
    this.exchange(body)
      .then(
        () => this.onloadend(),
        (error) => this.onerror(error),
      )
      .finally(() => (network.underWay -= 1));
  }

  abort() {}
}
