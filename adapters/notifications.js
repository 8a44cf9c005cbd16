import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that arrives while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/**
 * Android 13 and later report the status `denied` before the first prompt, so `canAskAgain`
 * decides. Android prompts twice: the result is still `undetermined` after one refusal.
 *
 * @returns {Promise<'granted' | 'denied' | 'undetermined'>}
 */
async function getPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return !granted && canAskAgain ? 'undetermined' : 'denied';
}

/** @returns {Promise<'granted' | 'denied'>} The answer to the system prompt. */
async function requestPermission() {
  // Android shows the prompt only once a channel exists.
  await ensureChannel();
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === 'granted' ? 'granted' : 'denied';
}

async function listScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

/** Replaces a scheduled notification with the same `id`. `date` must be in the future. */
async function schedule({ id, date, title, body, data }) {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

/**
 * Calls `listener` with the `data` of each tapped notification. A tap that launched the app is
 * delivered once, to the first subscriber, before this function returns.
 *
 * @returns {() => void} Unsubscribes.
 */
function subscribeToTaps(listener) {
  let deliveredTapKey = null;
  function deliverTap({ notification: { date, request } }) {
    Notifications.clearLastNotificationResponse();
    // The tap that launched the app can arrive both as the last response and as an event.
    const tapKey = `${request.identifier}@${date}`;
    if (tapKey === deliveredTapKey) return;
    deliveredTapKey = tapKey;
    listener(request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) deliverTap(lastResponse);
  return () => subscription.remove();
}

export const notifications = {
  getPermission,
  requestPermission,
  listScheduledIds,
  schedule,
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
  subscribeToTaps,
};
