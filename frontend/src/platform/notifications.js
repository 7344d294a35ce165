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

const CHANNEL = 'updates';

const stateOf = ({ granted, canAskAgain }) => (granted ? 'granted' : canAskAgain ? 'unasked' : 'denied');

/** The permission is `granted`, `unasked` or `denied`. */
export const notifications = {
  permission: async () => stateOf(await Notifications.getPermissionsAsync()),
  /** `channelName` is what Android's settings call these notifications. It asks only once a channel exists. */
  async askPermission(channelName) {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL, { name: channelName, importance });
    return stateOf(await Notifications.requestPermissionsAsync());
  },
  show: ({ title, link }) =>
    Notifications.scheduleNotificationAsync({
      content: { title, data: { link } },
      trigger: { channelId: CHANNEL },
    }),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  onOpen(handler) {
    const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
      handler(notification.request.content.data.link),
    );
    return () => subscription.remove();
  },
};
