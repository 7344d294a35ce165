import { checkInput } from '@tenant-housing/common/rules/inputs/problems';
import { localPhoto, localPhotoId, localPhotosIn, mapPhotos } from './localPhotos';

const isBlank = (value) => value === null || (typeof value === 'string' && value.trim() === '');

/** `checkInput` for what a form holds: local photos pass for keys, and a field left blank counts as not given. */
export function checkForm(schema, values) {
  const locals = localPhotosIn(values);
  const input = mapPhotos(values, (photo) => (locals.includes(photo) ? localPhotoId(photo) : photo));
  // A blank stays where the schema takes it, since it may mean "clear this".
  for (const name of Object.keys(checkInput(schema, input).fields ?? {})) {
    if (isBlank(input[name])) delete input[name];
  }
  const { value, fields } = checkInput(schema, input);
  if (fields) return { fields };
  return { value: mapPhotos(value, (key) => (locals.includes(localPhoto(key)) ? localPhoto(key) : key)) };
}
