import { usePagedList } from './server/usePagedList';
import { useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

export const useUpdates = () => usePagedList('/updates');

export const useUnreadUpdates = () => useResource('/updates/count').data?.unread ?? 0;

export const useMarkUpdatesRead = () =>
  useWrite((data) => ({ url: '/updates/read', data }), { kind: 'read' });

export const isAboutCase = (update) => update.text === 'updates.case';
