import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const CLIENT_METHODS = ['get', 'post', 'put', 'patch', 'upload'];

/**
 * The backend tests' server, one for each test file: `url`, `staff` and its functions, such as `addCrew`, which
 * are all asynchronous here. Each person has `get`, `post`, `put`, `patch` and `upload`.
 */
export const server = {};

export async function startServer() {
  const child = fork(path.join(__dirname, 'serverProcess.mjs'), { execArgv: [] });
  const calls = [];
  const answer = () => new Promise((resolve, reject) => calls.push({ resolve, reject }));

  function caller(method, token) {
    return (...args) => {
      child.send({ id: calls.length, token, method, args: JSON.stringify(args) });
      return answer();
    };
  }
  const callers = (methods, token) =>
    Object.fromEntries(methods.map((method) => [method, caller(method, token)]));
  const withClients = (key, value) =>
    value?.token ? { ...value, ...callers(CLIENT_METHODS, value.token) } : value;

  child.on('message', ({ id, json, error }) =>
    error ? calls[id].reject(new Error(error)) : calls[id].resolve(JSON.parse(json, withClients)),
  );
  child.on('exit', () => calls.forEach(({ reject }) => reject(new Error('The server has stopped'))));
  const { builders, ...facts } = await answer();
  Object.assign(server, facts, callers(builders));

  return async () => {
    child.disconnect();
    expect(await once(child, 'exit')).toEqual([0, null]);
  };
}
