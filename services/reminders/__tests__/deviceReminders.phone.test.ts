import { setNotificationHandler } from 'expo-notifications';

import { deviceReminders } from '../deviceReminders';

const mockSystem = {};

// As on Android 13, where the permission prompt does not appear until a channel exists.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (channelId) => mockSystem.channelIds.push(channelId),
  requestPermissionsAsync: async () => {
    if (mockSystem.isAllowed && mockSystem.channelIds.length > 0) mockSystem.status = 'granted';
  },
  getPermissionsAsync: async () => ({ status: mockSystem.status }),
  getNotificationChannelAsync: async () => mockSystem.channel,
  cancelAllScheduledNotificationsAsync: async () => void (mockSystem.triggers = []),
  scheduleNotificationAsync: async ({ trigger }) => mockSystem.triggers.push(trigger),
}));

const scheduleOn = (weekdays) =>
  deviceReminders.scheduleReminder({ weekdays, hour: 16, minute: 30, title: 'Kick', body: 'Go' });

describe('deviceReminders', () => {
  beforeEach(() => {
    Object.assign(mockSystem, {
      channelIds: [],
      triggers: [],
      isAllowed: true,
      status: 'undetermined',
      channel: null,
    });
  });

  test("schedules Sunday and Saturday as the library's weekdays 1 and 7", async () => {
    expect(await scheduleOn([0, 6])).toBe('scheduled');
    const [channelId] = mockSystem.channelIds;
    expect(mockSystem.triggers).toEqual(
      [1, 7].map((weekday) => ({ type: 'weekly', channelId, weekday, hour: 16, minute: 30 })),
    );
  });

  test('replaces the earlier reminder', async () => {
    await scheduleOn([0, 6]);
    await scheduleOn([2]);
    expect(mockSystem.triggers).toMatchObject([{ weekday: 3 }]);
  });

  test('schedules nothing without permission', async () => {
    mockSystem.isAllowed = false;
    expect(await scheduleOn([1])).toBe('permission_denied');
    expect(mockSystem.triggers).toEqual([]);
  });

  test('has no permission once it is withdrawn', async () => {
    await scheduleOn([1]);
    mockSystem.status = 'denied';
    expect(await deviceReminders.hasPermission()).toBe(false);
  });

  test('has no permission while its Android channel is blocked', async () => {
    await scheduleOn([1]);
    mockSystem.channel = { importance: 2 };
    expect(await deviceReminders.hasPermission()).toBe(false);
  });

  test('shows a reminder while the app is open', async () => {
    const [[{ handleNotification }]] = setNotificationHandler.mock.calls;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  test('cancels every weekday', async () => {
    await scheduleOn([1, 3]);
    await deviceReminders.cancelReminder();
    expect(mockSystem.triggers).toEqual([]);
  });
});
