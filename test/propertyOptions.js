/** Options for `fc.assert`: a fixed seed keeps property tests repeatable. */
export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };
