export function createFakeNotifications() {
  const scheduled = new Map();
  const tapListeners = new Set();
  let permission = 'undetermined';
  let promptAnswer = 'granted';
  let launchTapData = null;

  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      if (permission === 'undetermined') permission = promptAnswer;
      return permission;
    }),
    listScheduledIds: jest.fn(async () => [...scheduled.keys()]),
    schedule: jest.fn(async (notification) => void scheduled.set(notification.id, notification)),
    cancel: jest.fn(async (id) => void scheduled.delete(id)),
    dismissDelivered: jest.fn(async () => {}),
    subscribeToTaps: jest.fn((listener) => {
      tapListeners.add(listener);
      if (launchTapData) listener(launchTapData);
      launchTapData = null;
      return () => void tapListeners.delete(listener);
    }),

    /** A `Map` from each scheduled id to the argument of `schedule`. */
    scheduled,
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    /** Sets the user's answer to the system prompt: `granted`, the default, or `denied`. */
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    /** Before the app is rendered, this is the tap that launches it. Afterwards, use `act`. */
    tap(data) {
      if (tapListeners.size === 0) launchTapData = data;
      tapListeners.forEach((listener) => listener(data));
    },
  };
}
