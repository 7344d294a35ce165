import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../src/services/server/queryClient';
import { usePagedList } from '../src/services/server/usePagedList';
import { network, openApp, press, restartApp, server, signInAs } from './support/app';

test('a request written offline shows among a resident’s reports until it is sent', async () => {
  const { resident, room } = await server.addCrew();
  await openApp(resident, '/reports');
  await screen.findByText('No reports yet');
  await press('Request a service');
  await screen.findByText(new RegExp(room.label));

  network.isDown = true;
  await press('Send');
  await screen.findByText('Choose what you need.');
  fireEvent.press(screen.getByRole('radio', { name: 'Repair' }));
  fireEvent.changeText(screen.getByLabelText('Note'), 'The shelf is loose');
  await press('Send');
  await screen.findByText('Waiting to send');
  expect(screen.getByText('The shelf is loose')).toBeOnTheScreen();

  network.isDown = false;
  await restartApp('/reports');
  await screen.findByText('New');
  expect(screen.getAllByText('The shelf is loose')).toHaveLength(1);
});

test('a contact’s filter survives a restart, and opening an item reads it', async () => {
  const { resident, contact } = await server.addCrew();
  await server.addDefect(resident, { text: 'No hot water' });
  await openApp(contact, '/inbox');
  await press('Unread 1');

  await restartApp('/inbox');
  await screen.findByRole('button', { name: 'Unread 1', selected: true });
  await press(/No hot water/);
  await screen.findByText('Timeline');
  await waitFor(async () => expect(await contact.get('/inbox/unread')).toEqual({ unread: 0 }));
});

test('staff open and close a job with no connection, and it arrives in order', async () => {
  const { resident } = await server.addCrew();
  const { id } = await server.addDefect(resident, { text: 'Fuse has blown' });
  await openApp(await server.addStaff(), '/inbox');
  await screen.findByText('Fuse has blown');

  network.isDown = true;
  await press(/Fuse has blown/);
  await press('Start work');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Start work' })).not.toBeOnTheScreen());
  await press('Close job');
  fireEvent.changeText(await screen.findByLabelText('Comment'), 'New fuse fitted');
  fireEvent.press(screen.getAllByRole('button', { name: 'Close job' }).at(-1));
  await screen.findByRole('button', { name: 'Reopen' });

  await restartApp('/outbox');
  await screen.findByText('New status: In progress');
  await screen.findByText('New status: Resolved · New fuse fitted');
  expect(screen.getAllByText(/^Fuse has blown · House/)).toHaveLength(2);

  network.isDown = false;
  await restartApp('/inbox');
  await waitFor(async () => {
    const { events } = await resident.get(`/defects/${id}`);
    expect(events.map(({ to, comment }) => [to, comment])).toEqual([
      ['new', null],
      ['in_progress', null],
      ['resolved', 'New fuse fitted'],
    ]);
  });
});

test('reaching a list’s end during a refresh still brings the next page', async () => {
  const { resident } = await server.addCrew();
  for (const text of ['First', 'Second', 'Third']) await server.addDefect(resident, { text });
  await signInAs(resident);
  const { result } = renderHook(() => usePagedList('/reports', { limit: 1 }), {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  await waitFor(() => expect(result.current.items).toHaveLength(1));

  await Promise.all([result.current.refetch(), result.current.loadMore()]);

  await waitFor(() => expect(result.current.items).toHaveLength(2), { timeout: 3000 });
});
