/**
 * Keeps the schedule in localStorage and displays nothing. From the console or Playwright:
 *
 *   localStorage.setItem('morrow.notificationPermission', 'denied');
 *   JSON.parse(localStorage.getItem('morrow.scheduledNotifications'));
 *   window.dispatchEvent(new CustomEvent('morrow:notificationTap', { detail: data }));
 */
const PERMISSION_KEY = 'morrow.notificationPermission';
const SCHEDULE_KEY = 'morrow.scheduledNotifications';
const TAP_EVENT = 'morrow:notificationTap';

async function getPermission() {
  return localStorage.getItem(PERMISSION_KEY) ?? 'undetermined';
}

function readSchedule() {
  return JSON.parse(localStorage.getItem(SCHEDULE_KEY)) ?? [];
}

function readScheduleWithout(id) {
  return readSchedule().filter((notification) => notification.id !== id);
}

function writeSchedule(schedule) {
  localStorage.setItem(SCHEDULE_KEY, JSON.stringify(schedule));
}

export const notifications = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
    return getPermission();
  },
  listScheduledIds: async () => readSchedule().map(({ id }) => id),
  schedule: async (notification) =>
    writeSchedule([...readScheduleWithout(notification.id), notification]),
  cancel: async (id) => writeSchedule(readScheduleWithout(id)),
  dismissDelivered: async () => {},
  subscribeToTaps(listener) {
    const handleTap = (event) => listener(event.detail);
    window.addEventListener(TAP_EVENT, handleTap);
    return () => window.removeEventListener(TAP_EVENT, handleTap);
  },
};
