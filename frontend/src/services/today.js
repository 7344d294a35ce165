import { usePagedList } from './usePagedList';

export const useJobs = () => usePagedList('/today');
