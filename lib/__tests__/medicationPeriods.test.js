import { buildMedicationFields } from '@/test/builders';
import {
  findOverlappingPeriod,
  getDoseChangeLimits,
  getMedicationStatus,
} from '../medicationPeriods';

describe('getMedicationStatus', () => {
  it.each([
    ['2027-01-12', null, 'upcoming'],
    ['2027-01-11', null, 'active'],
    ['2027-01-01', '2027-01-11', 'active'],
    ['2027-01-01', '2027-01-10', 'stopped'],
  ])('on 2027-01-11, from %s to %s is %s', (startDate, endDate, expectedStatus) => {
    expect(getMedicationStatus({ startDate, endDate }, '2027-01-11')).toBe(expectedStatus);
  });
});

describe('getDoseChangeLimits', () => {
  const medication = { startDate: '2027-01-05', endDate: '2027-01-20' };

  it('spans the dates of a medication without doses', () => {
    expect(getDoseChangeLimits(medication)).toEqual({ min: '2027-01-05', max: '2027-01-20' });
  });

  it('starts after the last dose', () => {
    expect(getDoseChangeLimits(medication, { to: '2027-01-10' }).min).toBe('2027-01-11');
  });

  it('starts at startDate when every dose precedes it', () => {
    expect(getDoseChangeLimits(medication, { to: '2027-01-02' }).min).toBe('2027-01-05');
  });

  it('is null when endDate has a dose', () => {
    expect(getDoseChangeLimits(medication, { to: '2027-01-20' })).toBeNull();
  });
});

describe('findOverlappingPeriod', () => {
  const stored = buildMedicationFields({ id: 'stored', endDate: '2027-01-07' });
  const doseRange = {
    medicationId: 'stored',
    name: 'Desmopressin',
    from: '2027-01-01',
    to: '2027-01-09',
  };

  function findPeriod(overrides, source) {
    return findOverlappingPeriod(buildMedicationFields(overrides), {
      medications: [stored],
      doseRanges: [],
      ...source,
    });
  }

  it('finds an entry that shares one night, in any letter case', () => {
    expect(findPeriod({ name: 'DESMOPRESSIN', startDate: '2027-01-07' })).toBe(stored);
  });

  it.each([
    ['the following night', { startDate: '2027-01-08' }],
    ['earlier nights', { startDate: '2026-12-01', endDate: '2026-12-31' }],
    ['another time of day', { timeOfDay: 'morning' }],
    ['another name', { name: 'Oxybutynin' }],
  ])('allows %s', (_, overrides) => {
    expect(findPeriod(overrides)).toBeUndefined();
  });

  it('finds doses saved after the endDate of their entry', () => {
    const period = findPeriod({ startDate: '2027-01-08' }, { doseRanges: [doseRange] });

    expect(period.endDate).toBe('2027-01-09');
  });

  it('finds the doses of a deleted medication', () => {
    expect(findPeriod({}, { medications: [], doseRanges: [doseRange] }).endDate).toBe('2027-01-09');
  });

  it('ignores the edited medication and its doses', () => {
    expect(findPeriod({}, { medication: stored, doseRanges: [doseRange] })).toBeUndefined();
  });

  it('ignores an overlap that the edited medication already has', () => {
    expect(findPeriod({}, { medication: { ...stored, id: 'edited' } })).toBeUndefined();
  });
});
