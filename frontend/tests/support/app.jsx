// Importing this gives a test file its own server, and each of its tests a phone with nothing on it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import App from '../../App';
// The app loads this on sign-in. Compiling it here keeps that time out of the first test's wait.
import '../../src/navigation/screens';
import { serverAddress } from '../../src/platform/device/serverAddress';
import { signIn, signOut } from '../../src/services/account';
import { isOnline } from '../../src/services/server/serverStatus';
import { queryClient } from '../../src/services/server/queryClient';
import { runSessionEndHandlers, session } from '../../src/services/session/session';
import { nativeFaults } from './nativeRules';
import { network } from './networking';
import { server, startServer } from './server';

export { network, server };

let stopServer;

beforeAll(async () => {
  stopServer = await startServer();
  // The cache's own timers would keep Jest running for days.
  const { queries } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({ queries: { ...queries, gcTime: Infinity } });
});

beforeEach(async () => {
  network.isDown = false;
  isOnline.set(true);
  await AsyncStorage.clear();
  await serverAddress.change(server.url);
});

afterEach(async () => {
  await cleanupAsync();
  await signOut();
  await waitFor(() => expect(network.underWay).toBe(0));
});

afterAll(() => stopServer());

/** Waits for the button and presses it, without waiting for what that sets off. */
export async function press(name) {
  const button = await screen.findByRole('button', { name });
  // So each story also checks the dialogs and states that it passes through.
  expect(nativeFaults(screen.toJSON())).toEqual([]);
  fireEvent.press(button);
}

/** Signs in on the phone, without rendering anything. */
export async function signInAs({ email }) {
  await signIn({ email, code: await server.codeFor(email) }, async () => true);
}

/** Ends the app as the system would, leaving only what is on disk. */
export async function killApp() {
  await cleanupAsync();
  network.loseRepliesUnderWay();
  session.set({ status: 'loading', user: null });
  await runSessionEndHandlers();
}

export async function restartApp(path = '/', origin = 'housing:/') {
  await killApp();
  getLinkingURL.mockReturnValue(origin + path);
  render(<App />);
}

/** Renders the whole app at `path` for `person`, or signed out with null. Find things with `screen.findBy…`. */
export async function openApp(person, path, origin) {
  if (person) await signInAs(person);
  await restartApp(path, origin);
}

/** Options to find a text with an e-mail address, which holds invisible places to break. */
export const AS_READ = { normalizer: (text) => text.replaceAll('\u200b', '') };
