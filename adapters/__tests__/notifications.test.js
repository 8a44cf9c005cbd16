import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from '../notifications';

// An automock cannot load: jest-expo has no stub of the module's Android channel manager.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall;
const REMINDER = {
  id: 'reminder-1',
  date: new Date('2027-01-28T08:00:00Z'),
  title: 'Good morning',
  body: 'Time to check in',
  data: { nightDate: '2027-01-27' },
};

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

it('displays a notification that arrives in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

describe('permission', () => {
  it.each([
    [
      'iOS before the prompt',
      'undetermined',
      { status: 'undetermined', granted: false, canAskAgain: true },
    ],
    [
      'Android 13 before the prompt',
      'undetermined',
      { status: 'denied', granted: false, canAskAgain: true },
    ],
    ['an accepted prompt', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['a final refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
    [
      'Android 13 with notifications disabled',
      'denied',
      { status: 'denied', granted: true, canAskAgain: true },
    ],
  ])('reports %s as %s', async (description, expected, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notifications.getPermission()).toBe(expected);
  });

  it('asks for alerts and sound, but no badge', async () => {
    await notifications.requestPermission();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it.each(['granted', 'denied'])('returns the answer %s to the prompt', async (status) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });

    expect(await notifications.requestPermission()).toBe(status);
  });
});

describe('schedule', () => {
  it('schedules a date trigger under the given id', async () => {
    await notifications.schedule(REMINDER);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1',
      content: {
        title: 'Good morning',
        body: 'Time to check in',
        data: { nightDate: '2027-01-27' },
        sound: true,
      },
      trigger: { type: 'date', date: new Date('2027-01-28T08:00:00Z'), channelId: 'reminders' },
    });
  });

  it('lists the scheduled ids', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'reminder-1' },
      { identifier: 'reminder-2' },
    ]);

    expect(await notifications.listScheduledIds()).toEqual(['reminder-1', 'reminder-2']);
  });

  it('cancels by id', async () => {
    await notifications.cancel('reminder-1');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1');
  });

  it('dismisses the delivered notifications', async () => {
    await notifications.dismissDelivered();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('channel', () => {
  const expectedCalls = Platform.select({
    ios: [],
    android: [['reminders', { name: 'Reminders', importance: 5 }]],
  });

  it.each([
    ['requestPermission', Notifications.requestPermissionsAsync],
    ['schedule', Notifications.scheduleNotificationAsync],
  ])('exists, on Android only, before %s reaches the system', async (methodName, nativeMethod) => {
    let earlierCalls;
    nativeMethod.mockImplementation(async () => {
      earlierCalls = [...Notifications.setNotificationChannelAsync.mock.calls];
      return {};
    });

    await notifications[methodName](REMINDER);

    expect(earlierCalls).toEqual(expectedCalls);
  });
});
