// Every route of the API: who may call it on the owner's records, and a request that works for them.
// A row is [route, who, request, options]. `request(house, me, it)` gives `{ id, …other params, query, body }`.
// Options: `given` makes a fresh `it` after each success; `roomOnly` marks what passes on with the room;
// `others` is a refusal other than 403 or 404; `endsSession` gives the caller a session to spare.
import { loadFolder } from '../../src/loadFolder.js';

const ROWS = (await loadFolder(new URL('./rows/', import.meta.url))).flat();

export const TABLE = ROWS.map(([route, who, toSend = () => ({}), options]) => {
  const [method, path] = route.split(' ');
  return { route, method, path, who, request: toSend, ...options };
});

/** The address of a row's request. */
export const addressOf = ({ path }, { query, ...params }) =>
  `${path.replace(/{(\w+)}/g, (_, name) => params[name])}?${new URLSearchParams(query)}`;
