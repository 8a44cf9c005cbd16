import * as fc from 'fast-check';
import { listPlainDates } from '@/lib/dates/plainDates';
import { historyAndRangeArbitrary } from '@/test/arbitraries';
import { buildNightRecords } from '@/test/builders';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';
import { listWeeklyBars } from '../weeklyBars';

it('cuts the first and the last week at the range', () => {
  const nightRecords = buildNightRecords('2026-12-31', 'DDW-DDDWW--D');

  expect(listWeeklyBars(nightRecords, { from: '2027-01-01', to: '2027-01-11' }, 1)).toMatchObject([
    { from: '2027-01-01', to: '2027-01-03', dryCount: 1, wetCount: 1, unrecordedCount: 1 },
    { from: '2027-01-04', to: '2027-01-10', dryCount: 3, wetCount: 2, unrecordedCount: 2 },
    { from: '2027-01-11', to: '2027-01-11', dryCount: 1, wetCount: 0, unrecordedCount: 0 },
  ]);
});

it('agrees with a reference that visits each night', () => {
  fc.assert(
    fc.property(historyAndRangeArbitrary, fc.nat(6), ({ nightRecords, range }, firstWeekday) => {
      const expectedBars = [];
      for (const date of listPlainDates(range)) {
        if (date === range.from || new Date(date).getUTCDay() === firstWeekday) {
          expectedBars.push({ from: date, dryCount: 0, wetCount: 0, unrecordedCount: 0 });
        }
        const outcome = nightRecords.find(({ nightDate }) => nightDate === date)?.outcome;
        expectedBars.at(-1)[`${outcome ?? 'unrecorded'}Count`] += 1;
        expectedBars.at(-1).to = date;
      }

      expect(listWeeklyBars(nightRecords, range, firstWeekday)).toMatchObject(expectedBars);
    }),
    PROPERTY_OPTIONS,
  );
});
