import { buildMonthGrid, getMonthRange, listMonths, shiftMonth } from '../months';

it('shifts a month across a year boundary', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

it.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2026-12', '2026-12-31'],
])('ends %s on %s', (month, expectedDate) => {
  expect(getMonthRange(month).to).toBe(expectedDate);
});

it('lists every month that a range touches', () => {
  expect(listMonths({ from: '2026-11-30', to: '2027-01-01' })).toEqual([
    '2026-11',
    '2026-12',
    '2027-01',
  ]);
});

describe('buildMonthGrid', () => {
  it.each([
    [1, [null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']],
    [0, [null, null, null, null, null, '2027-01-01', '2027-01-02']],
  ])('pads the first row when firstWeekday is %i', (firstWeekday, expectedRow) => {
    expect(buildMonthGrid('2027-01', firstWeekday)[0]).toEqual(expectedRow);
  });

  it.each([
    ['2027-02', 1, 4],
    ['2027-01', 0, 6],
  ])('gives %s with firstWeekday %i exactly %i rows', (month, firstWeekday, rowCount) => {
    expect(buildMonthGrid(month, firstWeekday)).toHaveLength(rowCount);
  });
});
