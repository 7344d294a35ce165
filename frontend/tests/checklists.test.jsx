import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Linking } from 'react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { coverOf, panned, WHOLE, zoomed } from '../src/components/photoViewer/zoom';
import { network, openApp, press, server } from './support/app';
import { camera } from './support/camera';

jest.mock('expo-camera', () => require('./support/camera'));

beforeEach(() => Object.assign(camera, { isAllowed: true, isBroken: false }));

async function roomWith(labels, place = {}) {
  const room = await server.addRoom(place);
  for (const label of labels)
    await server.staff.post(`/rooms/${room.id}/checklist-items`, { area: 'Kitchen', label });
  return room;
}

const photosIn = async (room) =>
  (await server.staff.get(`/rooms/${room.id}/checklist`)).items.map((item) =>
    Boolean(item.referencePhotoKey),
  );

async function shoot() {
  fireEvent.press(await screen.findByRole('button', { name: 'Take photo', disabled: false, busy: false }));
}

test('staff go from the coverage list through a room, item after item, in flight mode', async () => {
  const room = await roomWith(['Oven', 'Sink', 'Hob']);
  await openApp(server.staff, '/reference');
  await press(new RegExp(` ${room.label}`));
  await press('Take 3 photos');
  network.isDown = true;

  await shoot();
  await screen.findByText('Kitchen · 2 of 3');
  await screen.findByText('Then: Hob');
  await press('Skip');
  await shoot();

  await screen.findByText('2 of 3 photographed');
  await screen.findByText('Waiting to send: 2');
});

test('Today leads to a room that is due, whose photo is checked and retaken before the next in that building', async () => {
  const { id: propertyId } = await server.addProperty({ name: 'Zinkhuset' });
  const room = await roomWith(['Oven'], { propertyId, label: '1' });
  await roomWith(['Sink'], { propertyId, label: '2' });
  const stay = { roomId: room.id, start: await server.day(2), end: await server.day(9) };
  await server.staff.post('/invites', { name: 'Ion Pop', email: 'ion@example.com', language: 'ro', ...stay });
  await openApp(server.staff, '/today');
  await press(/Zinkhuset 1/);
  await press('Take 1 photo');
  await shoot();
  await screen.findByText('Every item has its photo');

  await press(/Oven/);
  await screen.findByText('Retake this photo');
  const viewer = screen.UNSAFE_getByType(Modal).instance;
  await press('Retake this photo');
  await screen.findByText('Kitchen · 1 of 1');
  // iOS would not present a second modal while it dismisses the first.
  expect(viewer && viewer === screen.UNSAFE_getByType(Modal).instance).toBe(true);
  await shoot();
  await press('Next: Zinkhuset 2');
  await screen.findByRole('button', { name: /Sink/ });
});

test("when the live view fails, the shutter opens the phone's own camera", async () => {
  camera.isBroken = true;
  const room = await roomWith(['Oven']);
  await openApp(server.staff, `/rooms/${room.id}/reference`);
  await press('Take 1 photo');
  await screen.findByText(/The live view does not work here/);
  await shoot();

  await waitFor(async () => expect(await photosIn(room)).toEqual([true]));
  expect(launchCameraAsync).toHaveBeenCalledTimes(1);
});

test('a denied camera offers the settings and the library', async () => {
  camera.isAllowed = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const room = await roomWith(['Oven']);
  await openApp(server.staff, `/rooms/${room.id}/reference`);
  await press('Take 1 photo');
  await press('Open settings');
  await press('Choose photo');

  expect(openSettings).toHaveBeenCalled();
  await waitFor(async () => expect(await photosIn(room)).toEqual([true]));
});

// From here on, new rooms start with the template's items.
test('a room takes the built-in template where there is no other, and Templates tells of the rooms left', async () => {
  const room = await server.addRoom();
  await server.addRoom();
  await openApp(server.staff, `/rooms/${room.id}/checklist`);
  fireEvent.press(await screen.findByRole('button', { name: 'Use a template', disabled: false }));
  await press('Use the built-in template');
  await press(/Oven/);
  await screen.findByRole('button', { name: 'Retire this item' });

  await openApp(null, '/templates');
  await screen.findByText('1 room has no checklist.');
  await press(/Furnished room/);
  await screen.findByRole('button', { name: 'Move Oven up' });
});

test("a screen reader moves the comparison's divider", async () => {
  const { room, resident } = await server.addCrew({ end: await server.day(3) });
  const item = { area: 'Kitchen', label: 'Kettle', referencePhotoKey: await server.staff.upload() };
  const { id } = await server.staff.post(`/rooms/${room.id}/checklist-items`, item);
  const path = `/stays/${resident.stayId}/move-out`;
  await resident.put(`${path}/answers/${id}`, { condition: 'ok', photoKeys: [await resident.upload()] });
  await openApp(resident, `${path}/items/${id}`);
  await press('Compare');
  fireEvent(await screen.findByTestId('zoomPane'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 520 } },
  });

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await press('Zoom in');

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 55 });
  await screen.findByText('150%');
});

test('zooming keeps the spot under the fingers, and panning never leaves the picture', () => {
  const upright = coverOf({ width: 800, height: 400 }, [0.75, 1]);
  const view = zoomed(WHOLE, 4, { x: 0.125, y: 0 }, upright);
  expect(0.125 * view.scale + view.x).toBe(0.125);
  expect(panned(view, { x: 9, y: -9 }, upright)).toEqual({ scale: 4, x: 0.5, y: -1.5 });
  expect(zoomed(view, 0.1, WHOLE, upright).scale).toBe(1);
});
