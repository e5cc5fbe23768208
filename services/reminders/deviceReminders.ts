import * as Notifications from 'expo-notifications';

import type { ReminderService } from './ReminderService';

const CHANNEL_ID = 'practice-reminders';

// Without a handler, a reminder that falls due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function hasPermission(): Promise<boolean> {
  // From Android 13, `status` reflects the app's notification switch and `granted` does not.
  const { status } = await Notifications.getPermissionsAsync();
  // Android also lets the user block one channel. On iOS `channel` is null.
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return status === 'granted' && channel?.importance !== Notifications.AndroidImportance.NONE;
}

/** The reminder is the app's only notification, so cancelling it cancels all. */
export const deviceReminders: ReminderService = {
  hasPermission,

  async scheduleReminder({ weekdays, hour, minute, title, body }) {
    // Android 13 shows its permission prompt only once a channel exists. iOS ignores the call.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Practice reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    await Notifications.requestPermissionsAsync();
    if (!(await hasPermission())) return 'permission_denied';

    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const weekday of weekdays) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
          channelId: CHANNEL_ID,
          // The library counts from 1 for Sunday.
          weekday: weekday + 1,
          hour,
          minute,
        },
      });
    }
    return 'scheduled';
  },

  cancelReminder: () => Notifications.cancelAllScheduledNotificationsAsync(),
};
