import { getSetting, setSetting } from './settings';

export async function isAppLockEnabled(connection) {
  return (await getSetting(connection, 'isAppLockEnabled')) === true;
}

export function setAppLockEnabled(connection, isEnabled) {
  return setSetting(connection, 'isAppLockEnabled', isEnabled);
}
