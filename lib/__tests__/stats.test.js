import * as fc from 'fast-check';
import { historyAndRangeArbitrary } from '@/test/arbitraries';
import { buildNightRecord, buildNightRecords } from '@/test/builders';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';
import { listPlainDates } from '../dates/plainDates';
import { computeReductionPercent, computeStats } from '../stats';

const THIRTY_NIGHTS = { from: '2026-12-12', to: '2027-01-10' };

describe('computeStats', () => {
  it('leaves unrecorded nights out of the dry percentage', () => {
    expect(computeStats(buildNightRecords('2027-01-03', 'DDDWDDWD'), THIRTY_NIGHTS)).toMatchObject({
      dryCount: 6,
      wetCount: 2,
      unrecordedCount: 22,
      dryPercent: 75,
    });
  });

  it('computes the weekly rates over recorded nights', () => {
    const nightRecords = [
      ...buildNightRecords('2027-01-03', 'DDDWDDD'),
      buildNightRecord({ outcome: 'wet', wetEpisodes: 2 }),
    ];

    expect(computeStats(nightRecords, THIRTY_NIGHTS)).toMatchObject({
      wetEpisodesPerWeek: 2.625,
      wetNightsPerWeek: 1.75,
    });
  });

  it('cuts the longest dry streak at the start of the range', () => {
    const nightRecords = buildNightRecords('2026-12-08', 'DDDDDDDWDD');

    expect(computeStats(nightRecords, THIRTY_NIGHTS).longestDryStreak).toBe(3);
  });

  it('has no percentage or rate without a recorded night', () => {
    expect(computeStats([], THIRTY_NIGHTS)).toMatchObject({
      dryPercent: null,
      wetNightsPerWeek: null,
      wetEpisodesPerWeek: null,
    });
  });

  it('counts records that hold only nightDate and outcome', () => {
    const nightOutcomes = [
      { nightDate: '2027-01-09', outcome: 'wet' },
      { nightDate: '2027-01-10', outcome: 'dry' },
    ];

    expect(computeStats(nightOutcomes, THIRTY_NIGHTS)).toMatchObject({
      dryCount: 1,
      wetCount: 1,
      unrecordedCount: 28,
      wetEpisodesPerWeek: null,
    });
  });

  it('agrees with a reference that looks up each night', () => {
    fc.assert(
      fc.property(historyAndRangeArbitrary, ({ nightRecords, range }) => {
        const outcomes = listPlainDates(range).map(
          (date) => nightRecords.find(({ nightDate }) => nightDate === date)?.outcome,
        );
        const countOutcome = (outcome) => outcomes.filter((value) => value === outcome).length;

        expect(computeStats(nightRecords, range)).toMatchObject({
          dryCount: countOutcome('dry'),
          wetCount: countOutcome('wet'),
          unrecordedCount: countOutcome(undefined),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('computeReductionPercent', () => {
  it.each([
    ['truncates 49.6 to 49', 5, 2.52, 49],
    ['truncates 99.6 to 99', 5, 0.02, 99],
    ['keeps an exact 30', 7, 4.9, 30],
    ['is 100 without a wet night', 6, 0, 100],
    ['truncates an increase toward zero', 3, 5, -66],
    ['is 0, not -0, for an increase under 1%', 5, 5.01, 0],
    ['is null for a baseline of 0', 0, 1, null],
    ['is null without a baseline', null, 1, null],
    ['is null without a current rate', 5, null, null],
  ])('%s', (_, baselineRate, currentRate, expectedPercent) => {
    expect(computeReductionPercent(baselineRate, currentRate)).toBe(expectedPercent);
  });

  it('agrees with integer arithmetic', () => {
    const baselineRates = fc.integer({ min: 1, max: 7 });
    const recordedCounts = fc.integer({ min: 10, max: 14 });

    fc.assert(
      fc.property(baselineRates, recordedCounts, fc.nat(10), (baseline, recorded, wetCount) => {
        const denominator = BigInt(baseline * recorded);
        const expectedPercent = (100n * (denominator - BigInt(7 * wetCount))) / denominator;

        expect(computeReductionPercent(baseline, (7 * wetCount) / recorded)).toBe(
          Number(expectedPercent),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
