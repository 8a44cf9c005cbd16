/** Lower-case words without accents or apostrophes: "Don’t  WAKE" is `['dont', 'wake']`. */
function splitWords(text) {
  const plainText = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’]/g, '');
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

/** `term` starts at a word, so "ill" skips "will", and can span words, so "pullups" finds "pull-ups". */
function containsTerm(words, term) {
  return words.some(
    (word, index) => word[0] === term[0] && words.slice(index).join('').startsWith(term),
  );
}

function containsTerms(text, terms) {
  const words = splitWords(text);
  return containsTerm(words, terms.join('')) || terms.every((term) => containsTerm(words, term));
}

/**
 * The items that contain every word of `query`, those that match by title first.
 *
 * @param {import('@/constants/help/helpItem').HelpItem[]} items
 */
export function searchHelpItems(items, query) {
  const terms = splitWords(query);
  if (terms.length === 0) return [];

  const matches = items.filter(({ title, body }) => containsTerms(`${title} ${body}`, terms));
  const titleMatches = matches.filter(({ title }) => containsTerms(title, terms));
  return [...new Set([...titleMatches, ...matches])];
}
