export { Photo } from './Photo';
export { PhotoField } from './PhotoField';
export { PickerProblem } from './PickerProblem';
export { usePhotoPicker } from './usePhotoPicker';
