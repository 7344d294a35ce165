export { Comparison } from '../photoViewer/Comparison';
export { PhotoViewer } from '../photoViewer/PhotoViewer';
export { SignaturePad } from './SignaturePad';
