import * as fc from 'fast-check';
import { shiftPlainDate } from '@/lib/dates/plainDates';
import { buildDose, buildMedicationFields, buildNightRecord } from '@/test/builders';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';
import { listAdherence, listAdherenceByDoseText } from '../adherence';
import { isMedicationActive } from '../doses';

const RANGE = { from: '2027-01-01', to: '2027-01-10' };
const MEDICATION = buildMedicationFields({ id: 'first' });

/** One character a night: T taken, N not taken, ? recorded without a dose row, - unrecorded. */
function buildDosedNights(firstDate, pattern, medication = MEDICATION) {
  return [...pattern].flatMap((symbol, index) =>
    symbol === '-'
      ? []
      : buildNightRecord({
          nightDate: shiftPlainDate(firstDate, index),
          doses: symbol === '?' ? [] : [buildDose(medication, symbol === 'T')],
        }),
  );
}

describe('listAdherence', () => {
  it('divides the doses taken by the active, recorded nights', () => {
    expect(listAdherence(buildDosedNights('2027-01-05', 'TT-NT'), [MEDICATION], RANGE)).toEqual([
      { medication: MEDICATION, nightCount: 4, takenCount: 3, unansweredCount: 0, percent: 75 },
    ]);
  });

  it('ignores doses before a corrected start date', () => {
    const medications = [{ ...MEDICATION, startDate: '2027-01-09' }];

    expect(listAdherence(buildDosedNights('2027-01-07', 'TTTN'), medications, RANGE)).toMatchObject(
      [{ takenCount: 1, nightCount: 2, percent: 50 }],
    );
  });

  it('counts the nights without a dose row', () => {
    expect(
      listAdherence(buildDosedNights('2027-01-07', '??TT'), [MEDICATION], RANGE),
    ).toMatchObject([{ unansweredCount: 2, percent: 50 }]);
  });

  it('has no percentage without an active, recorded night', () => {
    expect(listAdherence([], [MEDICATION], RANGE)).toMatchObject([{ percent: null }]);
  });

  it('omits a medication that ended before the range', () => {
    const medications = [{ ...MEDICATION, startDate: '2026-12-01', endDate: '2026-12-31' }];

    expect(listAdherence([], medications, RANGE)).toEqual([]);
  });

  it('agrees with a reference that tests each night', () => {
    const patterns = fc.string({ unit: fc.constantFrom(...'TTN?-'), maxLength: 20 });

    fc.assert(
      fc.property(patterns, fc.nat(12), fc.option(fc.nat(12)), (pattern, offset, duration) => {
        const startDate = shiftPlainDate('2026-12-29', offset);
        const endDate = duration === null ? null : shiftPlainDate(startDate, duration + 3);
        const medication = { ...MEDICATION, startDate, endDate };
        const nightRecords = buildDosedNights('2026-12-28', pattern);
        const activeRecords = nightRecords
          .filter(({ nightDate }) => nightDate >= RANGE.from && nightDate <= RANGE.to)
          .filter(({ nightDate }) => isMedicationActive(medication, nightDate));

        expect(listAdherence(nightRecords, [medication], RANGE)).toMatchObject([
          {
            nightCount: activeRecords.length,
            takenCount: activeRecords.filter(({ doses }) => doses[0]?.taken).length,
          },
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('listAdherenceByDoseText', () => {
  it('has one row for each dose text of a medication', () => {
    const editedMedication = { ...MEDICATION, doseText: '240 mcg' };
    const nightRecords = [
      ...buildDosedNights('2027-01-01', 'TTTT'),
      ...buildDosedNights('2027-01-08', 'T?', editedMedication),
    ];

    expect(listAdherenceByDoseText(nightRecords, [editedMedication], RANGE)).toMatchObject([
      { doseText: '120 mcg', from: '2027-01-01', to: '2027-01-04', percent: 100 },
      { doseText: '240 mcg', from: '2027-01-08', to: '2027-01-09', percent: 50 },
    ]);
  });

  it('describes a deleted medication from its snapshots', () => {
    expect(
      listAdherenceByDoseText(buildDosedNights('2027-01-03', '?TNT'), [], RANGE),
    ).toMatchObject([
      { medication: null, name: 'Desmopressin', doseText: '120 mcg', nightCount: 3, takenCount: 2 },
    ]);
  });

  it('lists an active medication that has no recorded night', () => {
    expect(listAdherenceByDoseText([], [MEDICATION], RANGE)).toMatchObject([
      { name: 'Desmopressin', from: '2027-01-01', to: '2027-01-10', percent: null },
    ]);
  });

  it('sorts the rows by their first night', () => {
    const laterMedication = { ...MEDICATION, id: 'second', name: 'Other', startDate: '2027-01-08' };
    const nightRecords = buildDosedNights('2027-01-01', 'TT');

    expect(listAdherenceByDoseText(nightRecords, [laterMedication], RANGE)).toMatchObject([
      { name: 'Desmopressin' },
      { name: 'Other' },
    ]);
  });
});
