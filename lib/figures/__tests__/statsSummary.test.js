import { buildNightRecords } from '@/test/builders';
import { getStatsRange, summarizeStats } from '../statsSummary';

describe('getStatsRange', () => {
  const bounds = { treatmentStart: '2027-01-01', endDate: '2027-01-10' };

  it('includes both ends in 30 nights', () => {
    expect(getStatsRange(30, bounds)).toEqual({ from: '2026-12-12', to: '2027-01-10' });
  });

  it('begins all time at the treatment start', () => {
    expect(getStatsRange('all', bounds)).toEqual({ from: '2027-01-01', to: '2027-01-10' });
  });
});

describe('summarizeStats', () => {
  const summarize = (treatmentStart) =>
    summarizeStats({
      nightRecords: buildNightRecords('2027-01-03', 'DDDWDDWD'),
      medications: [],
      range: { from: '2026-12-12', to: '2027-01-10' },
      treatmentStart,
      firstWeekday: 1,
    });

  it('counts the unrecorded nights before the treatment start', () => {
    expect(summarize('2027-01-01')).toMatchObject({ unrecordedCount: 22, preTreatmentCount: 20 });
  });

  it('counts none when the treatment started before the range', () => {
    expect(summarize('2026-11-01').preTreatmentCount).toBe(0);
  });

  it('starts the weekly bars at the treatment start', () => {
    expect(summarize('2027-01-01').weeklyBars[0].from).toBe('2027-01-01');
  });
});
