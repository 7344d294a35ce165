// Shown through the service worker, since browsers on phones have no other way.
// Safari on an iPhone has no Notification at all until the app is on the home screen.
const stateOf = (permission = 'denied') => (permission === 'default' ? 'unasked' : permission);

export const notifications = {
  permission: async () => stateOf(navigator.serviceWorker && window.Notification?.permission),
  askPermission: async () => stateOf(await Notification.requestPermission()),
  async show({ title, link }) {
    await (await navigator.serviceWorker.ready).showNotification(title, { data: { link } });
  },
  async dismissAll() {
    const registration = await navigator.serviceWorker?.getRegistration();
    (await registration?.getNotifications?.())?.forEach((notification) => notification.close());
  },
  onOpen(handler) {
    const listener = ({ data }) => handler(data.link);
    navigator.serviceWorker?.addEventListener('message', listener);
    return () => navigator.serviceWorker?.removeEventListener('message', listener);
  },
};
