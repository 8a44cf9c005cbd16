import * as fc from 'fast-check';
import { fromDayNumber, shiftPlainDate } from '@/lib/dates/plainDates';
import { buildNightRecords } from './builders';

/** Records with gaps, and a range that may start or end outside them or hold no night. */
export const historyAndRangeArbitrary = fc
  .record({
    firstDate: fc.integer({ min: 18000, max: 23000 }).map(fromDayNumber),
    pattern: fc.string({ unit: fc.constantFrom(...'DDW-'), size: 'medium' }),
    startOffset: fc.integer({ min: -20, max: 60 }),
    nightCount: fc.nat(120),
  })
  .map(({ firstDate, pattern, startOffset, nightCount }) => ({
    nightRecords: buildNightRecords(firstDate, pattern),
    range: {
      from: shiftPlainDate(firstDate, startOffset),
      to: shiftPlainDate(firstDate, startOffset + nightCount - 1),
    },
  }));
