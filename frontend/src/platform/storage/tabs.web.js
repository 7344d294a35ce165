const channel = new BroadcastChannel('tenant-housing');

export const withLock = (name, work) => navigator.locks.request(name, work);

export const tellOtherTabs = (topic) => channel.postMessage(topic);

export function onOtherTab(topic, handler) {
  const listener = ({ data }) => data === topic && handler();
  channel.addEventListener('message', listener);
  return () => channel.removeEventListener('message', listener);
}
