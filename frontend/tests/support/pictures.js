// The picker and the manipulator as Expo documents them. The pixels are real, and sharp works on them.
import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

// Loaded on use, since it takes a while and few tests take a photo.
const sharp = (input) => require('sharp')(input);

function inCache(bytes) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(new Uint8Array(bytes));
  return file.uri;
}

/** A picker's result with one picture in the cache folder, under a `.jpg` name whatever its `format`. */
export async function pickedPicture({ width = 64, height = 48, orientation = 1, format = 'jpeg' } = {}) {
  const picture = sharp({ create: { width, height, channels: 3, background: '#3a7' } });
  const uri = inCache(await picture.withMetadata({ orientation }).toFormat(format).toBuffer());
  return { canceled: false, assets: [{ uri, width, height }] };
}

export const picker = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(() => pickedPicture()),
  launchImageLibraryAsync: jest.fn(() => pickedPicture()),
  getPendingResultAsync: jest.fn(async () => null),
};

async function bytesAt(uri) {
  return uri.startsWith('data:')
    ? Buffer.from(uri.split(',')[1], 'base64')
    : Buffer.from(await new File(uri).bytes());
}

function manipulate(uri) {
  let size;
  const context = {
    release() {},
    resize(wanted) {
      size = wanted;
      return context;
    },
    async renderAsync() {
      const upright = sharp(await bytesAt(uri)).rotate();
      const { data, info } = await (size ? upright.resize({ ...size, fit: 'fill' }) : upright).toBuffer({
        resolveWithObject: true,
      });
      const saveAsync = async ({ format }) => ({
        uri: inCache(await sharp(data).toFormat(format).toBuffer()),
      });
      return { width: info.width, height: info.height, saveAsync, release() {} };
    },
  };
  return context;
}

export const manipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
