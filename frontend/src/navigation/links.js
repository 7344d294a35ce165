// Addresses and screens. The web app lives under /app; a phone's links may leave that out.
import { getStateFromPath } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import { serverAddress } from '../platform/device/serverAddress';

export const TABS = 'Tabs';

const BASE = '/app';
const SIGN_IN = { path: BASE, screens: { SignIn: 'sign-in' } };

const withoutBase = (path) => `/${path.replace(/^\/*(app\b\/*)?/, '')}`;
const screensOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));
// The library compiles a config once for each object, so the same one is passed every time.
const resolve = (path, config) => getStateFromPath(BASE + withoutBase(path), config);

const linking = (config, stateOf) => ({
  // The links in mail lead to the server's own address.
  prefixes: [createURL('/'), serverAddress.get()].filter(Boolean),
  config,
  // The latest link rather than the first, so that one opened while signed out is still there after sign-in.
  getInitialURL: getLinkingURL,
  getStateFromPath: stateOf,
});

/** The params of a link to sign-in, and nothing for any other link. */
export const signInParams = (url) =>
  resolve(url.replace(/^(https?:\/\/[^/]+|exp:.*?\/--|[\w-]+:)/, ''), SIGN_IN)?.routes[0].params;

/** Every address leads to sign-in. The one that was asked for rides along as `next`, and so survives a reload. */
export const signedOutLinking = ({ keepsDestination }) =>
  linking(SIGN_IN, (path) => {
    const next = withoutBase(path);
    const params = keepsDestination && next !== '/' ? { next } : undefined;
    return resolve(path, SIGN_IN) ?? { routes: [{ name: 'SignIn', params }] };
  });

/** The tabs always lie under a linked screen, so there is a way back. An unknown address opens the first tab. */
export function signedInLinking({ tabs, pushed }) {
  const config = {
    path: BASE,
    initialRouteName: TABS,
    screens: { [TABS]: { screens: screensOf(tabs) }, ...screensOf(pushed) },
  };
  const [first] = tabs;
  return linking(config, (path) => {
    // Most starts are here, and need not wait for every address to be compiled.
    if (['/', `/${first.path}`].includes(withoutBase(path)))
      return { routes: [{ name: TABS, state: { routes: [{ name: first.name }] } }] };
    const next = resolve(path, SIGN_IN)?.routes[0].params?.next;
    return resolve(String(next ?? path), config) ?? { routes: [{ name: TABS }] };
  });
}
