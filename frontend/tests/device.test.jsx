// What the phone itself sets off: links, notifications, Back, the keyboard and a return to the app.
import NetInfo from '@react-native-community/netinfo';
import { renderHook, screen, waitFor } from '@testing-library/react-native';
import { createTranslator } from '@tenant-housing/common/text/translator';
import { getLastNotificationResponse, setNotificationChannelAsync } from 'expo-notifications';
import { AppState, BackHandler, DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { notifications } from '../src/platform/notifications/notifications';
import { useFieldInView } from '../src/platform/inputs/useFieldInView';
import { enqueue } from '../src/services/outbox/outbox';
import { network, openApp, press, server } from './support/app';

test('a link in a mail, which leads to the server’s address, opens its screen', async () => {
  const { resident } = await server.addCrew();
  await openApp(resident, '/outbox', `${server.url}/app`);
  await screen.findByText('Everything is sent');
});

test('a tap on a notification that starts the app opens what it is about', async () => {
  const { resident } = await server.addCrew();
  const content = { data: { link: `/cases/${(await server.addDefect(resident)).id}` } };
  getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content } } });
  await openApp(resident);
  await screen.findByText('The tap drips');
});

test('a notification has its named channel, also where the permission came without asking', async () => {
  await notifications.show({ title: 'New message', link: '/messages', channelName: 'Updates' });
  expect(setNotificationChannelAsync.mock.lastCall).toMatchObject(['updates', { name: 'Updates' }]);
});

test('Back on the code step returns to the address, and does not leave the app', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openApp(null, '/sign-in?email=ewa@example.com');
  await press('I already have a sign-in code');
  await screen.findByLabelText('Sign-in code');

  const [, goBack] = listen.mock.lastCall;
  expect(goBack()).toBe(true);
  await screen.findByDisplayValue('ewa@example.com');
});

test('a field that the keyboard covers is scrolled into view, unless the system does that', () => {
  const endingAt = (bottom) => ({ getBoundingClientRect: () => ({ bottom }) });
  const scroller = { ...endingAt(400), contains: () => true, scrollTop: 50, scrollTo: jest.fn() };
  TextInput.State.currentlyFocusedInput = () => endingAt(600);
  renderHook(() => useFieldInView({ current: scroller }));

  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} });
  expect(scroller.scrollTo.mock.calls).toEqual(Platform.select({ ios: [[{ y: 282 }]], android: [] }));
});

test('a return to the app sends what waits, though the system still says that there is no network', async () => {
  const { resident } = await server.addCrew();
  AppState.addEventListener.mockClear();
  await openApp(resident, '/outbox');
  await screen.findByText('Everything is sent');
  await waitFor(async () => expect(await server.socketCount()).toBe(1));
  await waitFor(() => expect(network.underWay).toBe(0));

  network.isDown = true;
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });
  await enqueue('message', { text: 'Hello' });
  await screen.findByText('Waiting to send');
  network.isDown = false;
  AppState.addEventListener.mock.calls.forEach(([event, handler]) => event === 'change' && handler('active'));

  await screen.findByText('Everything is sent');
});

test('Polish and Romanian plurals need no Intl.PluralRules', () => {
  const texts = { days: { one: 'one', few: 'few', many: 'many', other: 'other' } };
  const formsIn = (language) =>
    [1, 2, 5, 22].map((count) => createTranslator(language, texts)('days', { count }));
  expect(Intl.PluralRules).toBeUndefined();
  expect(formsIn('pl')).toEqual(['one', 'few', 'many', 'few']);
  expect(formsIn('ro')).toEqual(['one', 'few', 'few', 'other']);
});
