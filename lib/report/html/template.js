const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value except the results of other `html` templates. Arrays are
 * concatenated, and `null` and `false` render nothing.
 */
export function html(strings, ...values) {
  return new Markup(
    strings.reduce((source, string, index) => source + renderValue(values[index - 1]) + string),
  );
}
