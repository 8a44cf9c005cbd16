import { getMonthRange } from '@/lib/dates/months';
import { intersectRanges } from '@/lib/dates/nightRanges';
import { listPlainDates } from '@/lib/dates/plainDates';
import { getNightState, getRangeEndDate, getTonightDate } from '@/lib/nightDates';
import { computeStats } from '@/lib/stats';
import { listMissingDates } from './missingNights';

/**
 * What Calendar shows of one month. `stats` covers only its nights from the treatment start to the
 * end of the statistics, so neither earlier nor future nights count as unrecorded.
 *
 * @param {object[]} options.nightRecords The month's records, each with its `doses`.
 */
export function buildCalendarMonth({ month, nightRecords, treatmentStart, now }) {
  const monthRange = getMonthRange(month);
  const bounds = { treatmentStart, tonightDate: getTonightDate(now) };
  const recordsByDate = new Map(nightRecords.map((record) => [record.nightDate, record]));
  const nights = listPlainDates(monthRange).map((nightDate) => {
    const { outcome, doses = [] } = recordsByDate.get(nightDate) ?? {};
    return { nightDate, state: getNightState({ nightDate, outcome }, bounds), doses };
  });
  const range = intersectRanges(monthRange, {
    from: treatmentStart,
    to: getRangeEndDate(nightRecords, now),
  });
  return {
    nights,
    stats: computeStats(nightRecords, range),
    missingDates: listMissingDates(nightRecords, range, now),
  };
}
