import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import sharp from 'sharp';
import { PhotoField } from '../src/components/photos';
import { DataProviders } from '../src/contexts/DataProviders';
import { useSession } from '../src/contexts/SessionContext';
import { ThemeProvider } from '../src/contexts/ThemeContext';
import { createFileStore } from '../src/platform/storage/fileStore';
import { signOut } from '../src/services/account';
import { enqueue, hurryOutbox } from '../src/services/outbox/outbox';
import { prefetchPhotos, serverPhotoUri } from '../src/services/photos/photoCache';
import { keepPhoto, localPhotoUri } from '../src/services/photos/photos';
import { useDraft } from '../src/services/forms/useDraft';
import { killApp, network, server, signInAs } from './support/app';
import { pickedPicture } from './support/pictures';

const takePhoto = async (picture) => keepPhoto((await pickedPicture(picture)).assets[0].uri);
const factsOf = async (uri) => sharp(await new File(uri).bytes()).metadata();

async function signInResident() {
  const { resident } = await server.addCrew();
  await signInAs(resident);
  return resident;
}

describe('a photo on its way', () => {
  test('a portrait photo stored on its side ends upright, 1600 px high', async () => {
    const photo = await takePhoto({ width: 4032, height: 3024, orientation: 6 });
    const { width, height, exif } = await factsOf(await localPhotoUri(photo));
    expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
  });

  test('another format under a .jpg name becomes a JPEG, and each picture has a name of its own', async () => {
    const { uri } = (await pickedPicture({ format: 'avif' })).assets[0];
    const [first, retaken] = [await keepPhoto(uri), await keepPhoto(uri)];
    expect(await factsOf(await localPhotoUri(first))).toMatchObject({ format: 'jpeg', width: 64 });
    expect(retaken).not.toBe(first);
  });

  test('it outlives a purged cache and a sign-out, is stored by name, and goes as a form that Android accepts', async () => {
    const resident = await signInResident();
    network.isDown = true;
    await enqueue('defect', {
      roomId: resident.roomId,
      text: 'The tap drips',
      photoKeys: [await takePhoto()],
    });
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).not.toContain('file:');

    new Directory(Paths.cache).list().forEach((item) => item.delete());
    await signOut();
    network.isDown = false;
    await signInAs(resident);
    await hurryOutbox();

    const [defect] = (await resident.get('/defects')).items;
    expect(defect.photoKeys).toHaveLength(1);
  });
});

describe('the server’s photos', () => {
  test('a failed download leaves nothing behind, a whole one shows offline, and sign-out wipes it', async () => {
    const resident = await signInResident();
    const key = await resident.upload();
    network.isDown = true;
    expect(await prefetchPhotos([key])).toBe(false);
    network.isDown = false;
    expect(await prefetchPhotos([key])).toBe(true);

    network.isDown = true;
    const uri = await serverPhotoUri(key, 'thumb');
    expect(await factsOf(uri)).toMatchObject({ width: 64 });
    await signOut();
    expect(new File(uri).exists).toBe(false);
  });

  test('a file whose writing is cut off never gets its name', async () => {
    const files = createFileStore('cut-off', { durable: false });
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writeHalf(bytes) {
      write.call(this, bytes.slice(0, 2));
      throw new Error('No space left on device');
    });
    await expect(files.write('photo', new Uint8Array(4))).rejects.toThrow('No space');
    expect(await files.uri('photo')).toBeNull();
  });
});

describe('the photo field', () => {
  function Form({ name }) {
    const [draft, setDraft] = useDraft(name, { photoKeys: [] });
    if (useSession().status !== 'signedIn') return null;
    return (
      <PhotoField owner={name} value={draft.photoKeys} onChange={(photoKeys) => setDraft({ photoKeys })} />
    );
  }

  async function startOn(name) {
    await killApp();
    render(
      <ThemeProvider>
        <DataProviders>
          <Form name={name} />
        </DataProviders>
      </ThemeProvider>,
    );
    return screen.findByRole('button', { name: 'Take photo' });
  }

  test('without the camera it offers the library and the settings', async () => {
    await signInResident();
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    fireEvent.press(await startOn('defect'));

    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
    expect(Linking.openSettings).toHaveBeenCalled();
    fireEvent.press(screen.getAllByRole('button', { name: 'Choose photo' }).at(-1));
    await screen.findByLabelText('Photo 1');
  });

  test('a picture taken while Android ended the app returns to its own form, and stays in its draft', async () => {
    const resident = await signInResident();
    launchCameraAsync.mockClear().mockReturnValueOnce(new Promise(() => {}));
    fireEvent.press(await startOn('defect'));
    await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
    getPendingResultAsync.mockResolvedValueOnce(await pickedPicture());

    await startOn('message');
    expect(screen.queryByLabelText('Photo 1')).toBeNull();
    await startOn('defect');
    await screen.findByLabelText('Photo 1');

    // A sign-in clears away every photo that no draft or entry owns.
    await signInAs(resident);
    const [[, draft]] = await AsyncStorage.multiGet(
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('draft:')),
    );
    expect(await localPhotoUri(JSON.parse(draft).photoKeys[0])).not.toBeNull();
  });
});
