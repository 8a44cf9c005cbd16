const PLACEHOLDER = '[name]';

// `\b` knows only ASCII letters, so word boundaries are lookarounds on these two classes.
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;
// Scripts that put no space after a name, and the emoji variation selector, which is a mark.
const BOUNDARY_CHARACTER =
  /[\uFE0F\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;
const WORD_START = `(?:(?<!${WORD_CHARACTER.source})|(?<=${BOUNDARY_CHARACTER.source}))`;
const WORD_END = `(?:(?!${WORD_CHARACTER.source})|(?=${BOUNDARY_CHARACTER.source}))`;

const EMOJI = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\uFE0F|\u200D/gu;
const ACCENTED_LETTER = /^(\p{L})[\u0300-\u036F]+$/u;

function needsBoundary(character) {
  return WORD_CHARACTER.test(character) && !BOUNDARY_CHARACTER.test(character);
}

/** Also matches other ways to type `character`: more spaces, either apostrophe, no accent. */
function buildCharacterPattern(character) {
  if (character === ' ') return '\\s+';
  if ("'’".includes(character)) return "['’]";
  const baseLetter = character.normalize('NFD').match(ACCENTED_LETTER)?.[1];
  if (baseLetter) return `[${character}${baseLetter}]`;
  return character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
}

function buildWordPattern(word) {
  const characters = Array.from(word.replace(/\s+/g, ' '));
  const pattern = characters.map(buildCharacterPattern).join('');
  // The leading lookahead spares most positions the search through the large character classes.
  const start = needsBoundary(characters[0]) ? `(?=${pattern})${WORD_START}` : '';
  const end = needsBoundary(characters.at(-1)) ? WORD_END : '';
  return start + pattern + end;
}

/**
 * Returns a function that replaces `nickname`, with or without its emoji, and each of its words,
 * wherever it is a whole word of a text, in any letter case.
 */
export function createNicknameRedactor(nickname) {
  const fullName = nickname.normalize();
  const plainName = fullName.replace(EMOJI, '').trim();
  // An initial, as in "Kai B", identifies nobody on its own.
  const nameParts = plainName.split(/\s+/).filter((part) => /\p{L}{2}/u.test(part));
  const spellings = new Set([fullName, plainName, ...nameParts].filter(Boolean));
  const pattern = new RegExp([...spellings].map(buildWordPattern).join('|'), 'giu');
  return (text) => text.normalize().replace(pattern, PLACEHOLDER);
}
