import { reloadAppAsync } from 'expo';

export const reloadApp = () => reloadAppAsync();
