import { fireEvent, screen, waitFor } from '@testing-library/react-native';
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

test('leaving an edit asks first, and the second half of a double tap does not answer', async () => {
  const { id } = await server.addProperty();
  await openApp(await server.addStaff(), `/admin/properties/${id}`);
  await press('Address, way in and Wi-Fi');
  fireEvent.changeText(await screen.findByLabelText('Address'), 'Havnegade 4');
  await server.staff.patch(`/properties/${id}/facts`, { address: 'Havnegade 2' });
  await press('Save');
  await screen.findByText('Havnegade 2');

  const tap = async (name, timestamp, pageY) =>
    fireEvent.press(await screen.findByRole('button', { name }), {
      nativeEvent: { timestamp, pageX: 30, pageY },
    });
  await tap('Back', 1000, 40);
  await tap('Discard', 1150, 44);
  await tap('Keep editing', 1200, 90);
  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('Havnegade 4');

  await press('Back');
  await press('Discard');
  await press('Address, way in and Wi-Fi');
  expect(await screen.findByDisplayValue('Havnegade 2')).toBeOnTheScreen();
});

test('a door code that a colleague saved meanwhile is shown before it is replaced', async () => {
  const { id } = await server.addRoom({ doorCode: '4711' });
  const storedCode = async () => (await server.staff.get(`/rooms/${id}/lock`)).doorCode;
  await openApp(await server.addStaff(), `/admin/rooms/${id}`);
  await screen.findByText('4711');
  fireEvent.changeText(screen.getByLabelText('New code'), '1111');
  await server.staff.put(`/rooms/${id}/door-code`, { doorCode: '1357' });

  await press('Save door code');
  await screen.findByText('Someone else saved this meanwhile.');
  expect(await storedCode()).toBe('1357');
  await press('Save door code');
  await waitFor(async () => expect(await storedCode()).toBe('1111'));
});

test('the mail switch says which mail comes all the same', async () => {
  await openApp(await server.addStaff(), '/settings');
  expect(
    await screen.findByRole('switch', { name: /codes, lock-outs and the dates of a stay always comes/ }),
  ).toBeOnTheScreen();
});
