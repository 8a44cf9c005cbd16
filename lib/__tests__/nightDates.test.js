import { format, subDays } from 'date-fns';
import * as fc from 'fast-check';
import { buildNightRecords } from '@/test/builders';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';
import {
  getDefaultNightDate,
  getLastNightDate,
  getMillisecondsToNextHour,
  getNightState,
  getUpcomingNightDate,
  getRangeEndDate,
  isNightInProgress,
} from '../nightDates';

it('takes the previous local date as last night at any instant', () => {
  const instants = fc.date({ min: new Date(2020, 0), max: new Date(2035, 0), noInvalidDate: true });

  fc.assert(
    fc.property(instants, (now) => {
      expect(getLastNightDate(now)).toBe(format(subDays(now, 1), 'yyyy-MM-dd'));
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['00:00', '2027-01-10'],
  ['14:59', '2027-01-10'],
  ['15:00', '2027-01-11'],
  ['23:59', '2027-01-11'],
])('defaults a check-in at %s on 2027-01-11 to %s', (time, expectedDate) => {
  expect(getDefaultNightDate(new Date(`2027-01-11T${time}`))).toBe(expectedDate);
});

it.each([
  ['2027-01-11', '09:00', true],
  ['2027-01-10', '03:59', true],
  ['2027-01-10', '04:00', false],
  ['2027-01-09', '01:00', false],
])('isNightInProgress(%s) at %s on 2027-01-11 is %s', (nightDate, time, expected) => {
  expect(isNightInProgress(nightDate, new Date(`2027-01-11T${time}`))).toBe(expected);
});

it.each([
  ['last night while tonight is unrecorded', 'D', '2027-01-10'],
  ['tonight once tonight is recorded', 'DW', '2027-01-11'],
  ['tonight when a later night is recorded too', 'DWD', '2027-01-11'],
])('ends a range at %s', (_, pattern, expectedDate) => {
  const nightRecords = buildNightRecords('2027-01-10', pattern);

  expect(getRangeEndDate(nightRecords, new Date('2027-01-11T23:00'))).toBe(expectedDate);
});

it.each([
  ['2026-12-31', 'unavailable'],
  ['2027-01-01', 'unrecorded'],
  ['2027-01-11', 'tonight'],
  ['2027-01-12', 'unavailable'],
])('gives %s without a record the state %s', (nightDate, expectedState) => {
  const bounds = { treatmentStart: '2027-01-01', tonightDate: '2027-01-11' };

  expect(getNightState({ nightDate }, bounds)).toBe(expectedState);
});

it.each([
  ['Los Angeles', '2026-11-01T09:30:00Z'],
  ['Auckland', '2026-04-04T14:30:00Z'],
])('measures half an hour to the next hour in the hour that repeats in %s', (_, instant) => {
  expect(getMillisecondsToNextHour(new Date(instant))).toBe(1_800_000);
});

it.each([
  ['00:30', '2027-01-10'],
  ['09:00', '2027-01-11'],
])('starts a medication added at %s on 2027-01-11 on %s', (time, expectedDate) => {
  expect(getUpcomingNightDate(new Date(`2027-01-11T${time}`))).toBe(expectedDate);
});
