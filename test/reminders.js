import { createFakeAdapters } from './fakeAdapters';
import { renderApp } from './renderApp';

/** `renderApp` on a phone whose notification permission is `permission`. */
export function renderAppWithPermission(permission, options) {
  const adapters = createFakeAdapters();
  adapters.notifications.setPermission(permission);
  return renderApp({ adapters, ...options });
}

/** The scheduled notifications, soonest first. @param {{ adapters: object }} app */
export function listReminders({ adapters }) {
  return [...adapters.notifications.scheduled.values()].sort(
    (first, second) => first.date - second.date,
  );
}
