export { SameAngleCamera } from './camera/SameAngleCamera';
export { Comparison } from './viewer/Comparison';
export { PhotoViewer } from './viewer/PhotoViewer';
