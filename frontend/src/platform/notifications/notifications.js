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

const nameChannel = (name) =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });

/** The permission is `granted`, `unasked` or `denied`. `channelName` is what Android's settings call these notifications. */
export const notifications = {
  permission: async () => stateOf(await Notifications.getPermissionsAsync()),
  async askPermission(channelName) {
    // Android asks only once a channel exists.
    await nameChannel(channelName);
    return stateOf(await Notifications.requestPermissionsAsync());
  },
  async show({ title, link, channelName }) {
    // Before Android 13, and in the phone's settings, the permission comes without our asking.
    await nameChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      content: { title, data: { link } },
      trigger: { channelId: CHANNEL },
    });
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  onOpen(handler) {
    function open({ notification }) {
      Notifications.clearLastNotificationResponse();
      handler(notification.request.content.data.link);
    }
    // The tap that started the app came before anything listened.
    const missed = Notifications.getLastNotificationResponse();
    if (missed) open(missed);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
