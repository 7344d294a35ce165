import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { getItemAsync, items as keychain } from 'expo-secure-store';
import { tasks } from 'expo-task-manager';
import { AppState } from 'react-native';
import { keepCodesOf, heldCodes, syncCodes } from '../src/services/doorCodes';
import { sealedStorage } from '../src/services/session/privateStorage';
import { serverNow } from '../src/services/server/serverClock';
import { killApp, network, openApp, press, restartApp, server, signInAs } from './support/app';

const runBackgroundFetch = () => tasks.get('fetch-door-code')();
const storedKeys = async (pattern) => (await AsyncStorage.getAllKeys()).filter((key) => pattern.test(key));
const stored = (pattern) => waitFor(async () => expect(await storedKeys(pattern)).toHaveLength(1));

function becomeAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const isRemoved = (index) => results[index].value.remove.mock.calls.length > 0;
  const listeners = calls.filter(([event], index) => event === 'change' && !isRemoved(index));
  listeners.forEach(([, listener]) => listener(state));
}

async function revealCode() {
  await press('Tap to reveal');
  await screen.findByLabelText('Door code: 4, 8, 2, 9, 1, 6');
}

async function openHome() {
  const crew = await server.addCrew();
  await openApp(crew.resident, '/home');
  await screen.findByLabelText('Door code, hidden');
  await stored(/query:\["home"/);
  return crew;
}

test('the code is kept encrypted, is there in flight mode, and masks in the app switcher', async () => {
  await openHome();
  const onDevice = [await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()), [...keychain]];
  expect(JSON.stringify(onDevice)).not.toContain('482916');
  expect(keychain.has('key.private')).toBe(true);

  network.isDown = true;
  await restartApp('/home');
  await revealCode();
  await screen.findByText('10 days left');

  becomeAppState('inactive');
  await waitFor(() => expect(screen.queryByText('Hide')).not.toBeOnTheScreen(), { timeout: 10_000 });
});

test('a restored backup has the ciphertext without its key: it is dropped and fetched again', async () => {
  await openHome();
  await killApp();
  keychain.delete('key.private');

  network.isDown = true;
  await restartApp('/home');
  await screen.findByText('You need internet once to get your door code');
  expect(await storedKeys(/:codes$/)).toEqual([]);

  network.isDown = false;
  await press('Retry');
  await revealCode();
});

test('a locked keychain wipes nothing, and is read again when the app comes to the front', async () => {
  await openHome();
  const unlocked = getItemAsync.getMockImplementation();
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
  network.isDown = true;
  await restartApp('/home');
  await screen.findByText('Door code');
  expect(await storedKeys(/:codes$/)).toHaveLength(1);

  getItemAsync.mockImplementation(unlocked);
  becomeAppState('active');

  await revealCode();
});

test('a background fetch with no screen gets the code for a start in flight mode', async () => {
  const { resident } = await server.addCrew();
  await signInAs(resident);
  await killApp();

  expect(await runBackgroundFetch()).toBe(BackgroundTaskResult.Success);
  await stored(/query:\["home"/);
  network.isDown = true;
  expect(await runBackgroundFetch()).toBe(BackgroundTaskResult.Failed);

  await restartApp('/home');
  await revealCode();
  expect(registerTaskAsync).toHaveBeenCalledWith('fetch-door-code', { minimumInterval: 60 });
  expect((await resident.get('/home?background=true')).stays[0].firstOpenedAt).toBeNull();
});

test('a background fetch wipes the code of a stay that was shortened', async () => {
  const { resident } = await openHome();
  await killApp();
  await server.staff.patch(`/stays/${resident.stayId}`, { end: await server.day(-1) });

  await runBackgroundFetch();

  expect(await storedKeys(/:codes$/)).toEqual([]);
});

test('turning the clock back while the app runs does not put off the end of the code', async () => {
  await signInAs((await server.addCrew()).resident);
  const doorCodeLapsesAt = new Date(serverNow().getTime() + 60_000).toISOString();
  await keepCodesOf([{ id: 'stay', doorCode: '482916', doorCodeLapsesAt }]);
  expect(heldCodes.get().codes).toHaveLength(1);

  const [{ now: clock }, { now: stopwatch }] = [Date, performance];
  const [anHourBack, aMinuteOn] = [Date.now() - 3_600_000, performance.now() + 61_000];
  Date.now = () => anHourBack;
  performance.now = () => aMinuteOn;
  const syncing = syncCodes();
  Date.now = clock;
  performance.now = stopwatch;
  await syncing;

  expect(heldCodes.get().codes).toEqual([]);
  expect(await storedKeys(/:codes$/)).toEqual([]);
});

test('a code that lapses in one tab does not wipe the later one that another tab has stored', async () => {
  await signInAs((await server.addCrew()).resident);
  const inSeconds = (count) => new Date(serverNow().getTime() + count * 1000).toISOString();
  await keepCodesOf([{ id: 'stay', doorCode: '482916', doorCodeLapsesAt: inSeconds(60) }]);
  const codes = [{ stayId: 'stay', doorCode: '482916', lapsesAt: inSeconds(3600) }];
  await sealedStorage.set('codes', { checkedAt: inSeconds(30), codes });

  const { now: stopwatch } = performance;
  const aMinuteOn = performance.now() + 61_000;
  performance.now = () => aMinuteOn;
  const syncing = syncCodes();
  performance.now = stopwatch;
  await syncing;

  expect(heldCodes.get().codes).toEqual(codes);
  expect((await sealedStorage.get('codes')).codes).toEqual(codes);
});

test('a resident who cannot get in sends an urgent request with one tap', async () => {
  const { resident } = await openHome();
  await press('I can’t get in');
  await press('Send urgent request');
  await screen.findByText('Staff have your request');
  expect((await resident.get('/service-requests')).items).toMatchObject([{ type: 'keys', urgent: true }]);
});

test('a message that outlived a restart is announced as a draft, unless it was emptied', async () => {
  await openApp((await server.addCrew()).resident, '/messages');
  async function leave(text) {
    fireEvent.changeText(await screen.findByPlaceholderText('Message'), text);
    await waitFor(async () => {
      const drafts = await AsyncStorage.multiGet(await storedKeys(/draft:/));
      expect(drafts.map(([, draft]) => JSON.parse(draft))).toEqual([{ text }]);
    });
    await restartApp('/messages');
    await screen.findByPlaceholderText('Message');
  }

  await leave('Where can I park?');
  expect(screen.getByText('Discard draft')).toBeOnTheScreen();
  await leave('');
  expect(screen.queryByText('Discard draft')).not.toBeOnTheScreen();
});

test('a resident asks to extend', async () => {
  await openHome();
  await press('Ask to extend');
  await press('+1 week');
  await press('Send request');
  await screen.findByText(/No answer yet/);
});

test('staff open a property’s arrival facts', async () => {
  const { propertyId } = await server.addRoom();
  await server.staff.patch(`/properties/${propertyId}/facts`, { entranceCode: '7351#' });
  await openApp(server.staff, `/properties/${propertyId}/facts`);
  await screen.findByDisplayValue('7351#');
});
