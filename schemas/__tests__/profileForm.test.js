import { buildProfileFields } from '@/test/builders';
import { createProfileFormSchema } from '../profileForm';

function parseForm(overrides, firstNight) {
  const schema = createProfileFormSchema({ todayDate: '2027-01-11', firstNight });
  return schema.safeParse(buildProfileFields({ birthYear: '', ...overrides }));
}

it('trims the nickname', () => {
  expect(parseForm({ nickname: '  Sam ' }).data.nickname).toBe('Sam');
});

it('accepts a composite emoji as the 20th character of the nickname', () => {
  expect(parseForm({ nickname: 'abcdefghijklmnopqrs👩🏽‍🚀' }).data.nickname).toBe(
    'abcdefghijklmnopqrs👩🏽‍🚀',
  );
});

it('reads a blank birth year as null', () => {
  expect(parseForm({ birthYear: ' ' }).data.birthYear).toBeNull();
});

it('reads a birth year with surrounding spaces', () => {
  expect(parseForm({ birthYear: ' 2018 ' }).data.birthYear).toBe(2018);
});

it.each([
  [{ nickname: '   ' }, 'Enter a nickname'],
  [{ nickname: 'a'.repeat(21) }, 'Use 20 characters or fewer'],
  [{ birthYear: '18' }, 'Enter a year from 1900 to 2027'],
  [{ birthYear: '2028' }, 'Enter a year from 1900 to 2027'],
  [{ birthYear: '2e3' }, 'Enter a year from 1900 to 2027'],
  [{ treatmentStart: '2027-01-12' }, 'Choose today or an earlier date'],
])('rejects %j', (overrides, expectedMessage) => {
  expect(parseForm(overrides).error.issues[0].message).toBe(expectedMessage);
});

it('names the recorded night that precedes the treatment start', () => {
  const firstNight = { nightDate: '2027-01-03', label: 'Sun 3 to Mon 4 January' };

  expect(parseForm({ treatmentStart: '2027-01-04' }, firstNight).error.issues[0].message).toBe(
    'The night of Sun 3 to Mon 4 January is recorded, so treatment cannot start after it',
  );
});
