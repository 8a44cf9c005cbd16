/** Turns `{ small: 'Small' }` into the `options` of a SegmentedControl. */
export function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
