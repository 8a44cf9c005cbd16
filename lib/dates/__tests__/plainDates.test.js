import { addDays, format, parseISO, startOfWeek } from 'date-fns';
import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';
import {
  countNights,
  fromDayNumber,
  getWeekRange,
  listPlainDates,
  shiftPlainDate,
} from '../plainDates';

const plainDates = fc.integer({ min: 18000, max: 23000 }).map(fromDayNumber);

it('runs in a time zone other than UTC', () => {
  expect(new Date(2027, 0, 11).getTimezoneOffset()).not.toBe(0);
});

it('shifts a date as date-fns does in local time', () => {
  fc.assert(
    fc.property(plainDates, fc.integer({ min: -400, max: 400 }), (plainDate, dayCount) => {
      const expectedDate = format(addDays(parseISO(plainDate), dayCount), 'yyyy-MM-dd');
      expect(shiftPlainDate(plainDate, dayCount)).toBe(expectedDate);
    }),
    PROPERTY_OPTIONS,
  );
});

it('starts a week as date-fns does in local time', () => {
  fc.assert(
    fc.property(plainDates, fc.integer({ min: 0, max: 6 }), (plainDate, weekStartsOn) => {
      const expectedDate = format(startOfWeek(parseISO(plainDate), { weekStartsOn }), 'yyyy-MM-dd');
      expect(getWeekRange(plainDate, weekStartsOn).from).toBe(expectedDate);
    }),
    PROPERTY_OPTIONS,
  );
});

it('lists each date of a year once, daylight saving changes included', () => {
  expect(new Set(listPlainDates({ from: '2027-01-01', to: '2027-12-31' })).size).toBe(365);
});

it('counts 0 nights when from is after to', () => {
  expect(countNights({ from: '2027-01-11', to: '2027-01-05' })).toBe(0);
});
