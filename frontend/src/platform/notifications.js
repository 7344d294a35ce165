import * as Notifications from 'expo-notifications';

// Only local notifications: no vendor's push token is ever requested.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const stateOf = ({ granted, canAskAgain }) => (granted ? 'granted' : canAskAgain ? 'unasked' : 'denied');

/** The permission is `granted`, `unasked` or `denied`. */
export const notifications = {
  permission: async () => stateOf(await Notifications.getPermissionsAsync()),
  askPermission: async () => stateOf(await Notifications.requestPermissionsAsync()),
  show: ({ title, link }) =>
    Notifications.scheduleNotificationAsync({ content: { title, data: { link } }, trigger: null }),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  onOpen(handler) {
    const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
      handler(notification.request.content.data.link),
    );
    return () => subscription.remove();
  },
};
