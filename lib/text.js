/** `formatCount(2, 'dry night')` is "2 dry nights". */
export function formatCount(count, singularNoun) {
  return `${count} ${pluralize(count, singularNoun)}`;
}

export function pluralize(count, singularNoun) {
  return count === 1 ? singularNoun : `${singularNoun}s`;
}

/** Joins the non-empty parts of a caption: "120 mcg · Bedtime". */
export function joinCaption(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** The unit of the text limits, as in the server's JSON Schema. */
export function countCodePoints(text) {
  return Array.from(text).length;
}
