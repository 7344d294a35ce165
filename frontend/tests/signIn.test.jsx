import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import { getPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { getItemAsync, items as keychain } from 'expo-secure-store';
import { serverAddress } from '../src/platform/device/serverAddress';
import { signOut } from '../src/services/account';
import { enqueue } from '../src/services/outbox/outbox';
import { network, openApp, press, restartApp, server, signInAs } from './support/app';

test('a resident signs in from an invite link, and signs out again', async () => {
  const { resident } = await server.addCrew({ name: 'Łukasz Nowak' });
  await openApp(null, `/sign-in?email=${resident.email}&next=/settings`);

  await press('I already have a sign-in code');
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), await server.codeFor(resident.email));
  await screen.findByText('Łukasz Nowak');

  await press('Sign out');
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByText('Send sign-in code');
  await waitFor(() => expect([...keychain.keys()]).toEqual([]));
});

test('a sign-out leaves none of the pickers’ copies behind', async () => {
  await signInAs(server.staff);
  const copies = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'].map((name) => {
    new Directory(Paths.cache, name).create();
    const copy = new File(Paths.cache, name, 'picked');
    copy.write('101;482916');
    return copy;
  });
  expect(copies.filter((copy) => copy.exists)).toHaveLength(4);
  await signOut();
  expect(copies.filter((copy) => copy.exists)).toEqual([]);
});

test('another person’s invite link leads, after a question, to their sign-in', async () => {
  const { resident } = await server.addCrew();
  await openApp(resident, '/sign-in?email=ion%40example.com');
  await screen.findByText('This link is for someone else');
  // As on a phone, where the link is cleared once a screen has opened.
  getLinkingURL.mockReturnValue(null);
  await press('Sign out');
  await screen.findByDisplayValue('ion@example.com');
});

test('a keychain that throws while the phone is locked signs nobody out', async () => {
  const { resident } = await server.addCrew();
  await openApp(resident, '/settings');
  const unlocked = getItemAsync.getMockImplementation();
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await restartApp('/outbox');
  await screen.findByText('Everything is sent');
  await enqueue('request', { roomId: resident.roomId, type: 'cleaning', note: 'The windows, please' });
  await screen.findByText('Waiting to send');

  getItemAsync.mockImplementation(unlocked);
  await press('Retry now');
  await screen.findByText('Everything is sent');
  expect((await resident.get('/service-requests')).items).toHaveLength(1);
});

test('what was on screen is there after a cold start in flight mode', async () => {
  const { resident } = await server.addCrew();
  const defect = await server.addDefect(resident);
  await server.staff.post(`/defects/${defect.id}/events`, { to: 'resolved' });
  await openApp(resident, '/updates');
  await screen.findByText('Defect: Resolved');

  network.isDown = true;
  await restartApp('/updates');
  await screen.findByText('Defect: Resolved');
  await screen.findByText('No connection');
});

test('what happened while the socket was down is fetched when it is back', async () => {
  const { resident } = await server.addCrew();
  const defect = await server.addDefect(resident);
  await openApp(resident, '/updates');
  await screen.findByText('No updates yet');
  await waitFor(async () => expect(await server.socketCount()).toBe(1));

  await server.cutSockets();
  await server.staff.post(`/defects/${defect.id}/events`, { to: 'resolved' });
  await screen.findByText('Defect: Resolved');
});

test('a phone is pointed at its server by a link from the invitation', async () => {
  await serverAddress.change('');
  await openApp(null);
  fireEvent.changeText(
    (await screen.findAllByLabelText('Server address')).at(-1),
    `${server.url}/app/sign-in?email=ewa%40example.com`,
  );
  await press('Connect');
  await screen.findByText(server.url);
});

test('a change of status is a notification, or a notice in the app when those are denied', async () => {
  const { resident } = await server.addCrew();
  const defect = await server.addDefect(resident);
  await openApp(resident, '/updates');
  await waitFor(async () => expect(await server.socketCount()).toBe(1));

  await server.staff.post(`/defects/${defect.id}/events`, { to: 'in_progress' });
  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled());
  expect(scheduleNotificationAsync.mock.lastCall[0].content.title).toBe('Defect: In progress');

  getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await server.staff.post(`/defects/${defect.id}/events`, { to: 'resolved' });
  await waitFor(() => expect(screen.getAllByText('Defect: Resolved').length).toBe(2));
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});
