import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';
import { network, openApp, press, restartApp, server } from './support/app';

async function addLeavingCrew() {
  const crew = await server.addCrew({ start: await server.day(0), end: await server.day(3) });
  const items = [];
  for (const label of ['Oven', 'Sink']) {
    items.push(await server.staff.post(`/rooms/${crew.room.id}/checklist-items`, { area: 'Kitchen', label }));
  }
  return { ...crew, items, path: `/stays/${crew.resident.stayId}/move-out` };
}

test('a resident fills in a move-out in flight mode, and a kill loses neither a tap nor a half-typed comment', async () => {
  const { resident, path } = await addLeavingCrew();
  await openApp(resident, path);
  await screen.findByText('0 of 2 answered');
  network.isDown = true;

  await press('Oven is OK');
  await screen.findByText('1 of 2 answered');
  await press('Next unanswered');
  fireEvent.press(await screen.findByRole('radio', { name: 'Damaged' }));
  fireEvent.changeText(screen.getByLabelText('Comment'), 'It leaks');
  await screen.findByDisplayValue('It leaks');

  await restartApp(path);
  await press('Review and submit');
  await screen.findByText('“It leaks”');
  await press('Submit');
  await screen.findByText('Waiting to send');

  network.isDown = false;
  await restartApp('/outbox');
  await press('Retry now');
  await waitFor(async () => expect((await resident.get(path)).status).toBe('submitted'));
  const { answers } = await resident.get(path);
  expect(answers.map(({ condition, comment }) => [condition, comment])).toEqual([
    ['ok', null],
    ['damaged', 'It leaks'],
  ]);
});

test('the bell leads a resident to a returned move-out with its comments, and is quiet once all is seen', async () => {
  const { resident, contact, items, path } = await addLeavingCrew();
  for (const { id } of items) await resident.put(`${path}/answers/${id}`, { condition: 'ok' });
  const { id } = await resident.post(`${path}/submit`);
  await contact.post(`${path}/return`, { round: 1, note: 'Oven not cleaned' });
  await contact.post(`/cases/${id}/events`, { comment: 'Spray is under the sink' });
  await server.staff.put(`/rooms/${resident.roomId}/door-code`, { doorCode: '135790' });
  await openApp(resident, '/updates');
  await screen.findByText('2 unread');

  await press(new RegExp(`comment.*${contact.name}`));

  await screen.findByText('“Oven not cleaned”');
  await screen.findByText(`${contact.name}: Spray is under the sink`);
  await waitFor(async () => expect(await resident.get('/updates/count')).toEqual({ unread: 0 }));
});

test('a resident is told that the checklist is late, never that they are overdue', async () => {
  const { resident } = await server.addCrew();
  await server.staff.patch(`/stays/${resident.stayId}`, { end: await server.day(-1) });
  await openApp(resident, '/updates');
  await screen.findByText('Checklist is late');
  expect(screen.queryByText(/Overdue/)).toBeNull();

  const { id } = await resident.get(`/stays/${resident.stayId}/move-out`);
  await restartApp(`/cases/${id}`);
  await screen.findByText('Timeline');
  await screen.findByText('Checklist is late');
  expect(screen.queryByText(/Overdue/)).toBeNull();
});

test('an approval that follows a finding hides it neither in the push nor under the bell', async () => {
  const { resident, contact, items, path } = await addLeavingCrew();
  for (const { id } of items) await resident.put(`${path}/answers/${id}`, { condition: 'ok' });
  await resident.post(`${path}/submit`);
  await server.staff.post(`${path}/inspections`, {
    findings: [{ itemId: items[0].id, condition: 'damaged' }],
  });
  await openApp(resident, '/home');
  await waitFor(async () => expect(await server.socketCount()).toBe(1));
  const title = 'Move-out: Approved · Damage found';

  await contact.post(`${path}/approve`, { round: 1 });
  await waitFor(() => expect(scheduleNotificationAsync.mock.lastCall?.[0].content.title).toBe(title));
  await restartApp('/updates');
  await press(title);

  await screen.findByText('Do you agree with what staff found?');
  await screen.findByText('Staff found 1 thing damaged or missing');
});

test('a stay that staff closed still leads to its move-out, and says that damage was found', async () => {
  const { resident, contact, items, path } = await addLeavingCrew();
  await server.staff.post(`${path}/inspections`, {
    findings: [{ itemId: items[0].id, condition: 'damaged' }],
  });
  await server.staff.post(`/stays/${resident.stayId}/close`, { reason: 'Left without notice' });
  await openApp(contact, `/stays/${resident.stayId}`);

  await press('Withdrawn · Damage found');

  await screen.findByText('Move-out report (PDF)');
});

test('two move-in checks on one day each name their room', async () => {
  const { company, room, resident } = await addLeavingCrew();
  const other = await server.addRoom({ company });
  const { name, email } = resident;
  const dates = { start: await server.day(0), end: await server.day(30) };
  await server.staff.post('/invites', { name, email, language: 'en', roomId: other.id, ...dates });
  await openApp(resident, '/home');

  for (const { label } of [room, other]) await screen.findByText(new RegExp(`^Move-in check · .* ${label}$`));
});

test('staff who answer beside the resident start from none of the resident’s words', async () => {
  const { resident, items, path } = await addLeavingCrew();
  await resident.put(`${path}/answers/${items[0].id}`, { condition: 'ok', comment: 'Just cleaned' });
  await openApp(server.staff, `${path}/items/${items[0].id}`);
  await screen.findByText('“Just cleaned”');

  fireEvent.press(screen.getByRole('radio', { name: 'Damaged' }));

  await waitFor(async () => {
    const { answers, staffAnswers } = await resident.get(path);
    expect([...answers, ...staffAnswers].map(({ condition, comment }) => [condition, comment])).toEqual([
      ['ok', 'Just cleaned'],
      ['damaged', null],
    ]);
  });
});

test('a contact flags an item and returns the move-out', async () => {
  const { resident, contact, items, path } = await addLeavingCrew();
  await resident.put(`${path}/answers/${items[0].id}`, { condition: 'missing' });
  await resident.put(`${path}/answers/${items[1].id}`, { condition: 'ok' });
  await resident.post(`${path}/submit`);
  await openApp(contact, path);

  fireEvent.press(await screen.findByRole('checkbox', { name: /^Flag: / }));
  await press('Return');
  fireEvent.changeText(await screen.findByLabelText('Return note'), 'Where is the oven?');
  await press('Return with 1 flag');

  await screen.findByText('“Where is the oven?”');
  expect((await resident.get(path)).rounds[0].flaggedItemIds).toEqual([items[0].id]);
});
