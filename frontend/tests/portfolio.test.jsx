import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { openApp, press, server } from './support/app';

test('a contact goes from a property to a stay, and extends it', async () => {
  const { contact, resident, room } = await server.addCrew({ name: 'Łukasz Nowak' });
  await openApp(contact, '/portfolio');

  fireEvent.press(await screen.findByText('1 of 1 occupied'));
  fireEvent.press(await screen.findByText(room.label));
  fireEvent.press(await screen.findByText(/\d{4} – .* \d{4}$/));
  await press('Extend or shorten');
  await press('+ 2 weeks');
  await press('Save');

  await screen.findByText('24 days left');
  expect((await contact.get(`/stays/${resident.stayId}`)).end).toBe(await server.day(24));
});

test('Android’s Back undoes a filter', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { contact } = await server.addCrew({ name: 'Ana Pop' });
  await openApp(contact, '/people');
  await screen.findByText('Ana Pop');
  await press('Invite not accepted');
  await screen.findByText('Nothing matches');

  const [, goBack] = listen.mock.lastCall;
  expect(goBack()).toBe(true);
  await screen.findByText('Ana Pop');
});

test('a contact sees what an arrival lacks, and shifts it from People, but not someone who has left', async () => {
  const stay = { name: 'Elena Dumitru', start: await server.day(3), end: await server.day(30) };
  const { company, contact } = await server.addCrew(stay);
  const gone = await server.addResident(await server.addRoom({ company }));
  await contact.post(`/stays/${gone.stayId}/left`, { lastNight: await server.day(-1) });
  await openApp(contact, '/arrivals');
  await screen.findByText('Reference photos missing');

  await press('Back');
  await press('People');
  await screen.findByText(gone.name);
  await press('Select stays');
  await press('Select 1 shown');
  await press('Change dates');
  await press('Shift later');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Change 1 stay' })).not.toBeBusy());
  await press('Change 1 stay');

  await screen.findByText('In 10 days');
});
