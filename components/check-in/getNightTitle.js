import { getLastNightDate, isNightInProgress } from '@/lib/nightDates';

export function getNightTitle(nightDate, now) {
  if (isNightInProgress(nightDate, now)) return 'Tonight';
  return nightDate === getLastNightDate(now) ? 'Last night' : 'Earlier night';
}
