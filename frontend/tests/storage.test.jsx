import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { renderHook, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { getItemAsync, items as keychain } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { onConnectivityHint } from '../src/platform/device/connectivity';
import { restoreSession, signOut } from '../src/services/account';
import { api } from '../src/services/server/api';
import { downloadFile } from '../src/services/server/downloads';
import { enqueue, hurryOutbox } from '../src/services/outbox/outbox';
import { sealedStorage } from '../src/services/session/privateStorage';
import { queryClient } from '../src/services/server/queryClient';
import { useWaiting } from '../src/services/outbox/useOutbox';
import { useWrite } from '../src/services/server/useWrite';
import { killApp, network, server, signInAs } from './support/app';

const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

let resident;

beforeEach(async () => {
  ({ resident } = await server.addCrew());
  await signInAs(resident);
});

test('a sealed value is unreadable on disk, waits out a locked keychain, and is dropped when its key is lost', async () => {
  await sealedStorage.set('code', { doorCode: '#Æ482916' });
  expect(await everythingStored()).not.toContain('482916');

  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(sealedStorage.get('code')).rejects.toThrow();
  expect(await sealedStorage.get('code')).toEqual({ doorCode: '#Æ482916' });

  keychain.delete('key.private');
  expect(await sealedStorage.get('code')).toBeNull();
});

test('the stored queries hold no door code and stay within their budget, the newest first', async () => {
  for (let page = 0; page < 40; page++) {
    queryClient.setQueryData(['page', page], { doorCode: '482916', text: 'x'.repeat(100_000) });
  }
  await killApp();
  await restoreSession();

  const stored = await everythingStored();
  expect(stored.length).toBeLessThan(1_600_000);
  expect(stored).not.toContain('482916');
  expect(queryClient.getQueryData(['page', 0])).toBeUndefined();
  expect(queryClient.getQueryData(['page', 39]).text).toHaveLength(100_000);
});

test('a reply that arrives after its session has ended is dropped', async () => {
  const release = network.holdReplies();
  const late = api.get('/me');
  await waitFor(() => expect(network.held).toBe(1));
  await signOut();
  release();
  await expect(late).rejects.toMatchObject({ code: 'session_ended' });
});

test('a sent entry stays on screen until data that was asked for after it has arrived', async () => {
  const list = { queryKey: ['requests'], queryFn: () => api.get('/service-requests'), staleTime: 0 };
  const waiting = () =>
    renderHook(() => useWaiting('request', queryClient.getQueryState(list.queryKey))).result.current;

  const release = network.holdReplies();
  const askedBefore = queryClient.fetchQuery(list);
  await waitFor(() => expect(network.held).toBe(1));
  await enqueue('request', { roomId: resident.roomId, type: 'cleaning' });
  await hurryOutbox();
  release();
  expect((await askedBefore).items).toHaveLength(0);
  expect(waiting()).toMatchObject([{ state: 'sent' }]);

  expect((await queryClient.fetchQuery(list)).items).toHaveLength(1);
  expect(waiting()).toEqual([]);
});

test('a write whose reply was lost is stored once when it is tried again', async () => {
  const { result } = renderHook(() => useWrite((data) => ({ url: '/service-requests', data })));
  const request = { roomId: resident.roomId, type: 'repair' };
  network.losesReplies = true;
  await expect(result.current.run(request)).rejects.toMatchObject({ code: 'offline' });
  network.losesReplies = false;
  await result.current.run(request);
  expect((await resident.get('/service-requests')).items).toHaveLength(1);
});

test('an edit that goes back to an earlier value is stored, also after lost replies', async () => {
  const { result } = renderHook(() =>
    useWrite((name) => ({ method: 'patch', url: `/users/${resident.id}`, data: { name } })),
  );
  network.losesReplies = true;
  for (const name of ['Ana Pop', 'Ana Popescu'])
    await expect(result.current.run(name)).rejects.toMatchObject({ code: 'offline' });
  network.losesReplies = false;
  expect((await resident.get('/me')).name).toBe('Ana Popescu');
  await result.current.run('Ana Pop');
  expect((await resident.get('/me')).name).toBe('Ana Pop');
});

test('a file is fetched as the user and shared, and a refusal keeps its code', async () => {
  await downloadFile('/me', { name: 'Room 1/2.json' });
  expect(JSON.parse(await new File(shareAsync.mock.lastCall[0]).text()).email).toBe(resident.email);
  await expect(downloadFile(`/media/${resident.id}`, { name: 'x.pdf' })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('the connectivity library is pointed at our own server', () => {
  onConnectivityHint(() => {});
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(`${server.url}/health`);
});
