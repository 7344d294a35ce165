import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, queuedSize } from '../../config/photos';

/** The bytes of a small, upright JPEG without metadata, from a picture in any format that the phone reads. */
export async function shrinkPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding: the picker's own width and height can ignore the EXIF orientation.
  const upright = await context.renderAsync();
  const small = await context.resize(queuedSize(upright)).renderAsync();
  const saved = new File((await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri);
  [context, upright, small].forEach((bitmap) => bitmap.release());
  const bytes = await saved.bytes();
  saved.delete();
  return bytes;
}
