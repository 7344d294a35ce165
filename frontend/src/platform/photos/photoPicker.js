import * as ImagePicker from 'expo-image-picker';
import { AppError } from '../../utils/AppError';

const urisOf = (result) => result?.assets?.map((asset) => asset.uri) ?? [];

export async function pickFromCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('camera_denied');
  return urisOf(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
}

export async function pickFromLibrary(limit) {
  const options = { mediaTypes: ['images'], allowsMultipleSelection: limit > 1, selectionLimit: limit };
  return urisOf(await ImagePicker.launchImageLibraryAsync(options));
}

/** The picture that was being taken when Android ended the app behind the camera. */
export const pickedWhileClosed = async () => urisOf(await ImagePicker.getPendingResultAsync());
