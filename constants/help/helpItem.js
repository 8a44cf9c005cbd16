/**
 * @typedef {object} HelpItem
 * @property {string} id
 * @property {'faq' | 'org'} kind
 * @property {string} title
 * @property {string} body An answer, with a line break between paragraphs, or who a website is for.
 * @property {string | null} url
 */

/** @returns {HelpItem} */
export function createFaqItem(id, title, paragraphs) {
  return { id, kind: 'faq', title, body: paragraphs.join('\n'), url: null };
}

/** @returns {HelpItem} */
export function createOrganisationItem(id, title, body, url) {
  return { id, kind: 'org', title, body, url };
}
