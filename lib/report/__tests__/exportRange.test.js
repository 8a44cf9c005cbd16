import { getExportRange } from '../exportRange';

const bounds = { treatmentStart: '2020-01-01', endDate: '2027-01-10' };
const selectDates = (from, to) => ({ preset: 'custom', customRange: { from, to } });

it('counts a preset back from the end date, both ends included', () => {
  expect(getExportRange({ preset: 30 }, bounds).range).toEqual({
    from: '2026-12-12',
    to: '2027-01-10',
  });
});

it('begins no earlier than the treatment start', () => {
  const { range } = getExportRange({ preset: 90 }, { ...bounds, treatmentStart: '2027-01-01' });

  expect(range.from).toBe('2027-01-01');
});

it('ends no later than the end date', () => {
  expect(getExportRange(selectDates('2027-01-01', '2027-01-11'), bounds).range.to).toBe(
    '2027-01-10',
  );
});

it('keeps the latest 2 years of a longer range', () => {
  expect(getExportRange({ preset: 'all' }, bounds)).toEqual({
    range: { from: '2025-01-11', to: '2027-01-10' },
    isCapped: true,
  });
});

it.each([
  ['2023-01-01', false],
  ['2022-12-31', true],
])('counts calendar years over a leap day: from %s, isCapped is %s', (from, isCapped) => {
  expect(getExportRange(selectDates(from, '2024-12-31'), bounds)).toEqual({
    range: { from: '2023-01-01', to: '2024-12-31' },
    isCapped,
  });
});
