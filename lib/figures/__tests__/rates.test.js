import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';
import { computePercent, computeWeeklyRate, formatWeeklyRate } from '../rates';

describe('computePercent', () => {
  it.each([
    [1, 8, 13],
    [29, 200, 15],
    [1, 3, 33],
  ])('rounds %i of %i half up to %i', (count, totalCount, expectedPercent) => {
    expect(computePercent(count, totalCount)).toBe(expectedPercent);
  });

  it('is null for a total of 0', () => {
    expect(computePercent(0, 0)).toBeNull();
  });
});

describe('formatWeeklyRate', () => {
  it.each([
    [0, '0.0'],
    [0.35, '0.4'],
    [2.625, '2.6'],
  ])('formats %d as %s', (rate, expectedText) => {
    expect(formatWeeklyRate(rate)).toBe(expectedText);
  });

  it('agrees with integer arithmetic where halves occur', () => {
    fc.assert(
      fc.property(fc.nat(700), fc.constantFrom(20, 28, 60, 100, 140), (count, recordedCount) => {
        const tenths = Math.floor((140 * count + recordedCount) / (2 * recordedCount));
        expect(formatWeeklyRate(computeWeeklyRate(count, recordedCount))).toBe(
          `${Math.floor(tenths / 10)}.${tenths % 10}`,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
