export { SERVICE_ICONS } from './caseLooks';
