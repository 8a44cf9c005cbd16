import { EN_GB, EN_US } from '@/test/builders';
import { createDateFormats } from '../dateFormats';

it.each([
  ['within a month', EN_GB, '2027-01-27', 'Wed 27 to Thu 28 January'],
  ['across months', EN_GB, '2027-01-31', 'Sun 31 Jan to Mon 1 Feb'],
  ['in a month-first locale', EN_US, '2027-01-27', 'Wed Jan 27 to Thu Jan 28'],
])('labels a night %s with both days', (_, locale, nightDate, expectedLabel) => {
  expect(createDateFormats(locale).formatNight(nightDate)).toBe(expectedLabel);
});

it('formats a time with a 24-hour clock', () => {
  expect(createDateFormats(EN_GB).formatTime('08:00')).toBe('08:00');
});

it('formats a time with a 12-hour clock', () => {
  expect(createDateFormats(EN_US).formatTime('18:30')).toMatch(/^6:30\sPM$/);
});

it('formats a range of one date as that date', () => {
  const range = { from: '2027-01-10', to: '2027-01-10' };

  expect(createDateFormats(EN_GB).formatRange(range)).toBe('10 Jan');
});
