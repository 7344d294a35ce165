import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, press, server } from './support/app';

test('staff go from More to a new property, add a room, and find its code with its leading zero', async () => {
  await openApp(await server.addStaff(), '/more');
  await press(/Properties and rooms/);
  await press('Add property');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Birkely');
  fireEvent.changeText(screen.getByLabelText('City'), 'Varde');
  await press('Save');

  await press('Add room');
  fireEvent.changeText(await screen.findByLabelText('Room number or name'), 'A');
  fireEvent.changeText(screen.getByLabelText('Door code'), '0471');
  await press('Save');

  await press(/Room A/);
  expect(await screen.findByText('0471')).toBeOnTheScreen();
});
