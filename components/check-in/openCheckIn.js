import { router } from 'expo-router';

export function openCheckIn(nightDate) {
  router.navigate({ pathname: '/check-in', params: { nightDate } });
}
