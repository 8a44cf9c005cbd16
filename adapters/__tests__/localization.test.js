import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { localization } from '../localization';

jest.mock('expo-localization');

beforeEach(() => {
  getLocales.mockReturnValue([
    { languageTag: 'en-US', regionCode: 'US' },
    { languageTag: 'es-MX', regionCode: 'MX' },
  ]);
  getCalendars.mockReturnValue([{ firstWeekday: Weekday.SUNDAY, uses24hourClock: false }]);
});

it('describes the preferred locale', () => {
  expect(localization.getLocale()).toEqual({
    languageTag: 'en-US',
    regionCode: 'US',
    firstWeekday: 0,
    uses24HourClock: false,
  });
});

it.each([
  ['MONDAY', 1],
  ['SATURDAY', 6],
])('numbers %s as weekday %i', (weekdayName, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday: Weekday[weekdayName], uses24hourClock: true }]);

  expect(localization.getLocale().firstWeekday).toBe(expected);
});

it('defaults to Monday and the 24-hour clock when the phone reports neither', () => {
  getCalendars.mockReturnValue([{ firstWeekday: null, uses24hourClock: null }]);

  expect(localization.getLocale()).toMatchObject({ firstWeekday: 1, uses24HourClock: true });
});
