import { buildMedicationFields } from '@/test/builders';
import {
  findOverlappingMedication,
  findDuplicateMedications,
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

describe('findOverlappingMedication', () => {
  const stored = buildMedicationFields({ id: 'stored', endDate: '2027-01-07' });

  function findOverlap(overrides, source) {
    return findOverlappingMedication(buildMedicationFields(overrides), {
      medications: [stored],
      ...source,
    });
  }

  it('finds an entry that shares one night, in any letter case', () => {
    expect(findOverlap({ name: 'DESMOPRESSIN', startDate: '2027-01-07' })).toBe(stored);
  });

  it.each([
    ['the following night', { startDate: '2027-01-08' }],
    ['earlier nights', { startDate: '2026-12-01', endDate: '2026-12-31' }],
    ['another time of day', { timeOfDay: 'morning' }],
    ['another name', { name: 'Oxybutynin' }],
  ])('allows %s', (_, overrides) => {
    expect(findOverlap(overrides)).toBeUndefined();
  });

  it('ignores the edited medication', () => {
    expect(findOverlap({}, { medication: stored })).toBeUndefined();
  });

  it('ignores an overlap that the edited medication already has', () => {
    expect(findOverlap({}, { medication: { ...stored, id: 'edited' } })).toBeUndefined();
  });
});

describe('findDuplicateMedications', () => {
  const first = buildMedicationFields({ id: 'a' });

  it('finds one dose written two ways, the lower id first', () => {
    const second = { ...first, id: 'b', doseText: '120MCG' };

    expect(findDuplicateMedications([second, first])).toEqual([first, second]);
  });

  it('leaves entries with different doses apart', () => {
    expect(
      findDuplicateMedications([first, { ...first, id: 'b', doseText: '240 mcg' }]),
    ).toBeUndefined();
  });
});
