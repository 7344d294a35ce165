// An embedded or locked-down browser may lack channels and locks. Each tab then acts as if it were the only one.
import { createLocks } from '../../utils/locks';

const channel = window.BroadcastChannel && new BroadcastChannel('tenant-housing');

export const withLock = navigator.locks ? (name, work) => navigator.locks.request(name, work) : createLocks();

export const tellOtherTabs = (topic) => channel?.postMessage(topic);

export function onOtherTab(topic, handler) {
  const listener = ({ data }) => data === topic && handler();
  channel?.addEventListener('message', listener);
  return () => channel?.removeEventListener('message', listener);
}
