import * as fc from 'fast-check';
import { buildNightRecords } from '@/test/builders';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';
import { fromDayNumber } from '../dates/plainDates';
import {
  getCurrentCheckInStreak,
  getCurrentDryStreak,
  getLongestCheckInStreak,
  getLongestDryStreak,
  getStaleStreakEndDate,
} from '../streaks';

describe('getCurrentDryStreak', () => {
  it.each([
    ['is 0 without records', '', 0],
    ['resets after an unrecorded night', 'DDDDD-DD', 2],
    ['resets after a wet night', 'DDDDDWD', 1],
    ['is 0 when the latest night is wet', 'DDW', 0],
    ['ends at the latest recorded night', 'DDD----', 3],
  ])('%s', (_, pattern, expectedStreak) => {
    expect(getCurrentDryStreak(buildNightRecords('2027-01-03', pattern))).toBe(expectedStreak);
  });

  it.each(['2026-03-06', '2026-10-30', '2026-04-03', '2026-09-25'])(
    'continues across the daylight saving change after %s',
    (firstDate) => {
      expect(getCurrentDryStreak(buildNightRecords(firstDate, 'DDDDD'))).toBe(5);
    },
  );
});

describe('getStaleStreakEndDate', () => {
  const now = new Date('2027-01-11T08:00');

  it('is null when the latest record is the night before last', () => {
    expect(getStaleStreakEndDate(buildNightRecords('2027-01-09', 'D'), now)).toBeNull();
  });

  it('is the date of the latest record when that is older', () => {
    expect(getStaleStreakEndDate(buildNightRecords('2027-01-08', 'D'), now)).toBe('2027-01-08');
  });
});

describe('against a reference that matches the pattern text', () => {
  const getTrailingLength = (pattern, regex) => pattern.replace(/-+$/, '').match(regex)[0].length;
  const getLongestLength = (pattern, regex) =>
    Math.max(...pattern.match(regex).map((run) => run.length));

  it.each([
    ['getCurrentDryStreak', getCurrentDryStreak, getTrailingLength, /D*$/],
    ['getCurrentCheckInStreak', getCurrentCheckInStreak, getTrailingLength, /[DW]*$/],
    ['getLongestDryStreak', getLongestDryStreak, getLongestLength, /D*/g],
    ['getLongestCheckInStreak', getLongestCheckInStreak, getLongestLength, /[DW]*/g],
  ])('%s agrees', (_, getStreak, getExpectedStreak, regex) => {
    const patterns = fc.string({ unit: fc.constantFrom(...'DDDW-'), size: 'medium' });
    const firstDates = fc.integer({ min: 18000, max: 23000 }).map(fromDayNumber);

    fc.assert(
      fc.property(firstDates, patterns, (firstDate, pattern) => {
        const nightRecords = buildNightRecords(firstDate, pattern);
        expect(getStreak(nightRecords)).toBe(getExpectedStreak(pattern, regex));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
