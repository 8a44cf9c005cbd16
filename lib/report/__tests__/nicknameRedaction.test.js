import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';
import { createNicknameRedactor } from '../nicknameRedaction';

it.each([
  ['any letter case', 'Sam', 'SAM, sam and Sam', '[name], [name] and [name]'],
  ['a possessive', 'Sam', 'Sam’s bed', '[name]’s bed'],
  ['a line of its own', 'Sam', 'Woke\nSam\nearly', 'Woke\n[name]\nearly'],
  ['an accented letter', 'Zoë', 'ZOË slept', '[name] slept'],
  ['a decomposed accent', 'Zoë', 'Zoe\u0308 slept', '[name] slept'],
  ['an omitted accent', 'Zoë', 'Zoe slept', '[name] slept'],
  ['a Turkish dotted I', 'İpek', 'ipek uyudu', '[name] uyudu'],
  ['Cyrillic', 'Саша', 'саша спал', '[name] спал'],
  ['a script without spaces', 'ゆき', '今日はゆきが起きた', '今日は[name]が起きた'],
  ['a Latin name in such a script', 'Sam', '今日はSamが起きた', '今日は[name]が起きた'],
  ['the other apostrophe', "D'Arcy", 'D’Arcy woke', '[name] woke'],
  ['one word of two', 'Kai B', 'Kai took vitamin B', '[name] took vitamin B'],
  ['other spacing', 'Mary Jane', 'mary  jane woke', '[name] woke'],
  ['regex characters', 'A.J. (*)', 'A.J. (*) and AxJx', '[name] and AxJx'],
  ['an emoji as the name', '🦊', 'Our🦊woke', 'Our[name]woke'],
  ['an omitted emoji', 'Sam 🦊', 'Sam 🦊 and Sam', '[name] and [name]'],
  ['a preceding emoji', 'Sam', '❤️Sam', '❤️[name]'],
])('replaces the nickname with %s', (_, nickname, text, expected) => {
  expect(createNicknameRedactor(nickname)(text)).toBe(expected);
});

it.each([
  ['Sam', 'The same balsam'],
  ['Zo', 'Zoë'],
  ['Lise', 'Élise'],
  ['राम', 'रामू'],
])('keeps %s inside the longer words of "%s"', (nickname, text) => {
  expect(createNicknameRedactor(nickname)(text)).toBe(text);
});

it('replaces any nickname that stands between spaces', () => {
  const nicknames = fc
    .string({
      unit: fc.oneof(
        fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
        fc.constantFrom(...'\\^$.*+?()[]{}|/-'),
      ),
      maxLength: 8,
    })
    .map((text) => text.trim())
    .filter(Boolean);

  fc.assert(
    fc.property(nicknames, (nickname) => {
      expect(createNicknameRedactor(nickname)(` ${nickname} `)).toBe(' [name] ');
    }),
    PROPERTY_OPTIONS,
  );
});
