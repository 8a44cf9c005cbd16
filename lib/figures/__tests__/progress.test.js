import { shiftPlainDate } from '@/lib/dates/plainDates';
import { buildNightRecords } from '@/test/builders';
import { compareProgress } from '../progress';

function comparePattern(pattern) {
  const range = { from: '2026-12-01', to: shiftPlainDate('2026-12-01', pattern.length - 1) };
  return compareProgress(buildNightRecords(range.from, pattern), range);
}

it('compares the first 14 with the latest 14 nights', () => {
  expect(comparePattern('WWWWWWWWWWWDDD' + 'WW' + 'DDDDDWD-DDDWDD')).toMatchObject({
    first: { range: { from: '2026-12-01', to: '2026-12-14' }, dryPercent: 21 },
    latest: { range: { from: '2026-12-17', to: '2026-12-30' }, dryPercent: 85 },
  });
});

it('accepts 28 nights with 7 records in each period', () => {
  expect(comparePattern('W-'.repeat(7) + 'D-'.repeat(7))).toMatchObject({
    first: { wetNightsPerWeek: 7 },
    latest: { wetNightsPerWeek: 0 },
  });
});

it.each([
  ['a range of 27 nights', 'D'.repeat(27)],
  ['6 records in the first period', '-'.repeat(8) + 'D'.repeat(20)],
  ['6 records in the latest period', 'D'.repeat(20) + '-'.repeat(8)],
])('is null for %s', (_, pattern) => {
  expect(comparePattern(pattern)).toBeNull();
});
