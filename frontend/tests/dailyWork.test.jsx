import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';
import sharp from 'sharp';
import { usualPeriods } from '../src/features/today/periods';
import { signOut } from '../src/services/account';
import { enqueue, hurryOutbox } from '../src/services/outbox/outbox';
import { network, openApp, press, restartApp, server } from './support/app';

const RULES = { title: 'House rules', language: 'en', bodyMarkdown: '# Quiet hours\n\n- From **22:00**' };

function reconnect() {
  network.isDown = false;
  return hurryOutbox();
}

test('a resident reads and signs offline, and the signature outlives a restart', async () => {
  const { resident, room } = await server.addCrew();
  const { id } = await server.staff.post('/documents', { propertyId: room.propertyId, ...RULES });
  await openApp(resident, '/documents');
  await screen.findByText('Not signed');
  network.isDown = true;
  await press(/House rules/);
  await screen.findByRole('heading', { name: 'Quiet hours' });

  // Only a phone can turn the drawing into pixels.
  const png = await sharp({ create: { width: 60, height: 30, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  const pad = await waitFor(() => screen.UNSAFE_getByType(Svg));
  pad.instance.toDataURL = (done) => done(png.toString('base64'));
  // The pad takes the touch before the page could begin to scroll.
  expect(getByGestureTestId('signature').config.minDist).toBe(0);
  fireGestureHandler(
    getByGestureTestId('signature'),
    Array.from({ length: 20 }, (_, step) => ({ x: step * 5, y: 40 })),
  );
  await waitFor(() =>
    expect(screen.UNSAFE_getByProps({ strokeLinecap: 'round' }).props.d).toContain('L90.0 40.0'),
  );
  await press('Sign');
  await screen.findByText(/^Version 1, signed/);

  await restartApp(`/documents/${id}`);
  await screen.findByText('Waiting to send');
  await reconnect();
  await screen.findByRole('button', { name: 'Download signed copy' });
  expect((await resident.get('/signatures')).items).toMatchObject([
    { documentId: id, documentVersion: 1, language: 'en' },
  ]);

  await server.staff.post('/documents', { propertyId: room.propertyId, ...RULES, title: 'Contract' });
  await restartApp(`/documents/${id}`);
  await press('Sign: Contract');
  await screen.findByText('Not signed');
});

test('staff translate a document, publish a new version and see who has to sign it', async () => {
  const { room } = await server.addCrew({ name: 'Ewa Nowak' });
  const { id } = await server.staff.post('/documents', { propertyId: room.propertyId, ...RULES });
  await openApp(server.staff, `/admin/documents?propertyId=${room.propertyId}`);
  await press(/House rules/);
  await press('Translate');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Husregler');
  fireEvent.changeText(screen.getByLabelText('Text'), 'Ro efter kl. 22');
  await screen.findByDisplayValue('Ro efter kl. 22');
  await press('Publish');
  await press('New version');
  await screen.findByDisplayValue('Husregler');
  await press('Publish');
  await press('Not signed 1');
  await screen.findByText('Ewa Nowak');
  expect(await server.staff.get(`/documents/${id}`)).toMatchObject({ version: 2, languages: ['da', 'en'] });
});

test('a half-written message outlives a restart, and staff read it once it is sent', async () => {
  const { resident } = await server.addCrew({ name: 'Ion Popescu' });
  await openApp(resident, '/messages');
  await screen.findByText('No messages yet');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Where is my parcel?');
  await screen.findByDisplayValue('Where is my parcel?');
  await restartApp('/messages');
  await screen.findByDisplayValue('Where is my parcel?');
  await press('Send');
  await screen.findByLabelText('Sent');

  await signOut();
  await openApp(server.staff, '/threads');
  await press(/Ion Popescu/);
  await screen.findByLabelText('Message');
  await waitFor(async () => expect(await server.staff.get('/messages/unread')).toEqual({ count: 0 }));
});

test('the usual periods are whole weeks from Monday and whole months, also over New Year and a leap day', () => {
  expect(usualPeriods('2027-01-03')).toEqual({
    thisWeek: { from: '2026-12-28', to: '2027-01-03' },
    lastWeek: { from: '2026-12-21', to: '2026-12-27' },
    thisMonth: { from: '2027-01-01', to: '2027-01-31' },
    lastMonth: { from: '2026-12-01', to: '2026-12-31' },
  });
  expect(usualPeriods('2028-03-31').lastMonth).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('Today shows one’s job, and the clock follows taps made offline', async () => {
  const { resident } = await server.addCrew();
  const worker = await server.addStaff({ name: 'Mads Holm' });
  await server.staff.put(`/cases/${(await server.addDefect(resident)).id}/assignee`, {
    assigneeId: worker.id,
  });
  for (const name of ['Anker', 'Bryggen']) await server.addProperty({ name });
  await openApp(worker, '/today');
  await screen.findByText(/^House \d+ \d+ · The tap drips$/);
  await press(/The clock is stopped/);
  await screen.findByRole('button', { name: 'Start at Anker' });

  network.isDown = true;
  await press('Start at Anker');
  await screen.findAllByText(/^Running since/);
  await press('Start at Bryggen');
  await screen.findByRole('button', { name: 'Start at Anker' });
  await reconnect();
  const [second, first] = (await worker.get(`/time-entries?staffId=${worker.id}`)).items;
  expect([first, second]).toMatchObject([
    { propertyName: 'Anker', endedAt: second.startedAt },
    { propertyName: 'Bryggen', endedAt: null },
  ]);

  await press('Time entries');
  fireEvent.press((await screen.findAllByText(/· Mads Holm/))[0]);
  await screen.findByLabelText('Start time');
});

test('an outbox entry behind a refused one says that it waits for it', async () => {
  const { resident } = await server.addCrew();
  const onDefect = { caseId: (await server.addDefect(resident)).id, caseType: 'defect' };
  await openApp(resident, '/outbox');
  await screen.findByText('Everything is sent');
  await enqueue('caseEvent', { ...onDefect, comment: 'Too long. '.repeat(1000) });
  await enqueue('caseEvent', { ...onDefect, comment: 'It still drips' });
  expect(await screen.findByText(/^Waits for “.+”, which needs attention/)).toBeOnTheScreen();
});
