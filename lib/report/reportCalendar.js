import { buildMonthGrid, listMonths } from '@/lib/dates/months';
import { getWeekRange, listPlainDates } from '@/lib/dates/plainDates';

const STATE_SYMBOLS = { dry: 'D', wet: 'W', unrecorded: '–' };

export const CALENDAR_LEGEND =
  'D dry, W wet, – not recorded, • medication taken. A night is dated by its evening.';

/** The letters keep the states apart in greyscale. */
export function formatCellSymbols({ state, isDoseTaken }) {
  return STATE_SYMBOLS[state] + (isDoseTaken ? '•' : '');
}

/**
 * Each month of the range as weeks of 7 cells. A day outside the month or the range is `null`, and
 * a week of such days is left out.
 */
export function buildReportCalendar({ nightRecords, range }, firstWeekday, { formatDate }) {
  const recordsByDate = new Map(nightRecords.map((record) => [record.nightDate, record]));

  function buildCell(nightDate) {
    if (nightDate === null || nightDate < range.from || nightDate > range.to) return null;
    const record = recordsByDate.get(nightDate);
    return {
      nightDate,
      dayOfMonth: Number(nightDate.slice('YYYY-MM-'.length)),
      state: record?.outcome ?? 'unrecorded',
      isDoseTaken: record?.doses.some(({ taken }) => taken) ?? false,
    };
  }

  return {
    weekdayLabels: listPlainDates(getWeekRange(range.to, firstWeekday)).map((plainDate) =>
      formatDate(plainDate, 'weekdayNarrow'),
    ),
    months: listMonths(range).map((month) => ({
      title: formatDate(`${month}-01`, 'monthYear'),
      weeks: buildMonthGrid(month, firstWeekday)
        .map((week) => week.map(buildCell))
        .filter((week) => week.some(Boolean)),
    })),
  };
}
