import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { AS_READ, openApp, press, restartApp, server, signInAs } from './support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('an invite into a room on its changeover day offers to end the earlier stay', async () => {
  const { contact, room } = await server.addCrew({ name: 'Jonas Weber' });
  const [start, end] = [await server.day(10), await server.day(30)];
  await openApp(contact, `/invite?roomId=${room.id}&start=${start}&end=${end}`);

  await type('Name', 'Ana Popescu');
  await type('E-mail', 'ana@example.com');
  await press('Send invite');
  await screen.findByText(/Jonas Weber has the room/);
  await press(/^End that stay/);

  await screen.findByText(/The e-mail to Ana Popescu waits/);
  const { stays } = await contact.get(`/portfolio/rooms/${room.id}`);
  expect(stays.map((stay) => stay.end)).toEqual([await server.day(9), end]);
});

test('an invite with a colleague’s address says whose it is before it books', async () => {
  const { contact, room, resident } = await server.addCrew({ name: 'Jonas Weber' });
  await openApp(
    contact,
    `/invite?roomId=${room.id}&start=${await server.day(20)}&end=${await server.day(30)}`,
  );

  await type('Name', 'Ana Popescu');
  await type('E-mail', resident.email);
  await press('Send invite');
  await screen.findByText(/belongs to Jonas Weber/);
  expect((await contact.get(`/portfolio/rooms/${room.id}`)).stays).toHaveLength(1);
  await press('Yes, go ahead');

  await screen.findByText('Room booked for Jonas Weber');
});

test('a pasted crew and its corrections survive a kill, and are then sent', async () => {
  const { contact, room } = await server.addCrew();
  await openApp(contact, '/invite-crew');

  await type('Pasted list', `Jan Lis;jan@example;pl;${await server.day(20)};${await server.day(30)}`);
  await press('Fix line 1');
  await type('E-mail', 'jan@example.com');
  await press('Save');
  await screen.findByText('jan@example.com · Polish', AS_READ);
  await restartApp('/invite-crew');
  await press('Send 1 invite');

  await screen.findByText('1 stay confirmed. The e-mails wait until a mail server is set up.');
  expect((await contact.get(`/portfolio/rooms/${room.id}`)).stays.at(-1).userName).toBe('Jan Lis');
});

test('with no mail server, invites that are sent together are said to wait', async () => {
  const person = { name: 'Ola Lis', email: 'ola@example.com', language: 'pl' };
  const stay = { roomId: (await server.addRoom()).id, start: await server.day(-2), end: await server.day(9) };
  await server.staff.post('/invites', { ...person, ...stay, holdBack: true });
  await signInAs(server.staff);

  for (const action of ['Send them all', 'Resend to all']) {
    await restartApp('/people');
    await press(action);
    await press('Send');
    await screen.findByText('The e-mails wait until a mail server is set up.');
  }
});

test('staff import rooms from a file on the phone', async () => {
  const file = new File(Paths.cache, 'rooms.csv');
  file.write('Property;City;Room;Door code\nBirkely;Vejle;1;0471');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: 'rooms.csv', size: 50 }] });
  await openApp(server.staff, '/admin/import-rooms');

  await press('Choose a CSV or Excel file');
  await screen.findByText('Code 0471');
  await press('Import 1 room');

  await screen.findByText('1 room imported');
  expect((await server.staff.get('/portfolio/rooms?q=Birkely')).items).toHaveLength(1);
});
