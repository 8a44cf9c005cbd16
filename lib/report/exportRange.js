import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import { intersectRanges } from '@/lib/dates/nightRanges';
import { formatPlainDate, getLaterDate, shiftPlainDate } from '@/lib/dates/plainDates';
import { getStatsRange } from '@/lib/figures/statsSummary';

export const MAX_EXPORT_YEARS = 2;

/**
 * The nights to export: the selection, cut to the treatment and then to its latest 2 years.
 *
 * @param {object} selection
 * @param {number | 'all' | 'custom'} selection.preset A number counts nights back from `endDate`.
 * @param {import('@/lib/dates/plainDates').DateRange} [selection.customRange]
 * @param {{ treatmentStart: string, endDate: string }} bounds
 */
export function getExportRange({ preset, customRange }, bounds) {
  const selectedRange = preset === 'custom' ? customRange : getStatsRange(preset, bounds);
  const { from, to } = intersectRanges(selectedRange, getStatsRange('all', bounds));
  const earliestDate = shiftPlainDate(formatPlainDate(subYears(parseISO(to), MAX_EXPORT_YEARS)), 1);
  return { range: { from: getLaterDate(from, earliestDate), to }, isCapped: from < earliestDate };
}
