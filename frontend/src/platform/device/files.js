import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** Hands a file to the user: through the share sheet on a phone, as a download in a browser. */
export async function handOverFile(bytes, { name, type }) {
  sharedFolder().create({ idempotent: true });
  const file = new File(sharedFolder(), name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type });
}

// Where Expo's modules leave full-size photos, and copies of picked files such as a list with door codes.
const PICKER_FOLDERS = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** Removes the copies of all that was handed over, picked or photographed. */
export async function removeTemporaryFiles() {
  const folders = [sharedFolder(), ...PICKER_FOLDERS.map((name) => new Directory(Paths.cache, name))];
  folders.filter((folder) => folder.exists).forEach((folder) => folder.delete());
}

/** Lets the user choose a file. Returns `{ name, size, formPart }`, or null when they cancel. */
export async function pickFile() {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const { uri, name, size, mimeType } = asset;
  return { name, size, formPart: { uri, name, type: mimeType ?? 'application/octet-stream' } };
}
