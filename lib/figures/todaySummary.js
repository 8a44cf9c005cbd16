import { getNextBadge, listBadges } from '@/lib/achievements';
import { sliceNightRecords } from '@/lib/dates/nightRanges';
import { getWeekRange, listPlainDates } from '@/lib/dates/plainDates';
import { getNightState, getRangeEndDate, getTonightDate } from '@/lib/nightDates';
import { countOutcomes } from '@/lib/stats';
import { getCurrentCheckInStreak, getCurrentDryStreak, getStaleStreakEndDate } from '@/lib/streaks';

function summarizeWeek({ nightOutcomes, treatmentStart, firstWeekday, now }) {
  const range = getWeekRange(getRangeEndDate(nightOutcomes, now), firstWeekday);
  const weekRecords = sliceNightRecords(nightOutcomes, range);
  const bounds = { treatmentStart, tonightDate: getTonightDate(now) };
  const nights = listPlainDates(range).map((nightDate) => {
    const night = weekRecords.find((record) => record.nightDate === nightDate) ?? { nightDate };
    return { nightDate, state: getNightState(night, bounds) };
  });
  return { nights, dryCount: countOutcomes(weekRecords, range).dryCount };
}

/** Every figure on Today. */
export function summarizeToday({ nightOutcomes, achievements, treatmentStart, firstWeekday, now }) {
  return {
    week: summarizeWeek({ nightOutcomes, treatmentStart, firstWeekday, now }),
    dryStreak: getCurrentDryStreak(nightOutcomes),
    checkInStreak: getCurrentCheckInStreak(nightOutcomes),
    staleStreakEndDate: getStaleStreakEndDate(nightOutcomes, now),
    nextBadge: getNextBadge(listBadges(nightOutcomes, achievements)),
  };
}
