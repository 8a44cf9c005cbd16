import { createDateFormats } from '@/lib/dates/dateFormats';
import { buildDose, EN_GB, EN_US } from '@/test/builders';
import { DESMOPRESSIN } from '@/test/diaries';
import { buildDoseChangeDiary, buildExportDiary } from '@/test/exportDiaries';
import { buildReport } from '../reportModel';

const buildModel = (diary, locale = EN_GB) =>
  buildReport(diary, { locale, dateFormats: createDateFormats(locale) });
const buildPatternModel = (pattern, options) => buildModel(buildExportDiary(pattern, options));
const getSignCells = ({ signs }, label) => signs.rows.find((row) => row.label === label)?.cells;

it('describes the patient and the treatment', () => {
  const profile = { birthYear: 2019, usesAlarm: true, completedBy: 'carer' };

  expect(buildPatternModel('D', { profile }).patientCaption).toBe(
    'Treatment started 1 Jan 2027 · uses an alarm · about 8 years old · filled in by a carer',
  );
});

describe('figures', () => {
  it('compares wet nights a week from 28 nights', () => {
    const { figures } = buildPatternModel('WWWWWWWWWWWDDD' + 'WWDDDDDDDDDDD-');

    expect(figures.map(({ value }) => value)).toEqual([
      '5.5 to 1.1',
      '52% dry',
      '27 of 28',
      '11 nights',
    ]);
  });

  it('gives plain totals for a shorter range', () => {
    expect(buildPatternModel('WWD').figures[0]).toEqual({
      value: '2',
      label: 'wet nights in total',
    });
  });
});

describe('reduction', () => {
  const getReduction = (pattern, baselineWetNightsPerWeek) =>
    buildPatternModel(pattern, { profile: { baselineWetNightsPerWeek } }).reduction;

  it('compares the latest 14 nights with the baseline', () => {
    expect(getReduction('WWWW' + 'WWWWDDDDDDDDDD', 6)).toEqual({
      headline: '66% reduction against a recalled baseline',
      detail: '6 wet nights a week before treatment, 2.0 in the latest 14 nights',
    });
  });

  it('calls a higher rate an increase', () => {
    expect(getReduction('WWWWWWWWWW----', 5).headline).toBe(
      '40% increase against a recalled baseline',
    );
  });

  it.each([
    ['9 records', 'DDDDDDDDD-----', 6],
    ['no baseline', 'DDDDDDDDDDDDDD', null],
    ['a baseline of 0', 'DDDDDDDDDDDDDD', 0],
  ])('is absent with %s', (_, pattern, baseline) => {
    expect(getReduction(pattern, baseline)).toBeNull();
  });
});

describe('signs', () => {
  it('counts an optional field over the nights that answer it', () => {
    const answers = [true, true, false, null];
    const report = buildPatternModel('WWWW', {
      getFields: (index) => ({ wokeToAlarm: answers[index] }),
    });

    expect(getSignCells(report, 'Woke to the alarm')).toEqual(['2 of 3 answered']);
  });

  it('marks a period without answers', () => {
    const getFields = (index) => ({ wetPatchSize: index === 0 ? 'large' : null });
    const report = buildPatternModel('W'.repeat(28), { getFields });

    expect(getSignCells(report, 'Wet patch: small / medium / large')).toEqual([
      '0 / 0 / 1 of 1 answered',
      'No answers',
    ]);
  });

  it('omits unanswered fields, and the weekly rate of fewer than 7 records', () => {
    expect(buildPatternModel('WWWWWW').signs.rows.map(({ label }) => label)).toEqual([
      'Wet nights',
      'Nights with 2 or more episodes',
      'Woke to use the toilet',
    ]);
  });
});

describe('medications', () => {
  const getFields = () => ({ doses: [buildDose(DESMOPRESSIN)] });

  it('has a row for each dose of a dose change', () => {
    expect(buildModel(buildDoseChangeDiary()).medicationRows).toEqual([
      {
        name: 'Desmopressin',
        dose: '120 mcg, bedtime',
        dates: '1 Jan 2027 to 7 Jan 2027',
        adherence: '7 of 7 nights (100%)',
      },
      {
        name: 'Desmopressin',
        dose: '240 mcg, bedtime',
        dates: 'from 8 Jan 2027',
        adherence: '3 of 3 nights (100%)',
      },
    ]);
  });

  it('dates a deleted medication by its doses', () => {
    expect(buildPatternModel('-DD', { getFields }).medicationRows).toMatchObject([
      { dose: '120 mcg', dates: '2 Jan 2027 to 3 Jan 2027' },
    ]);
  });

  it('does not present a dose text as current after an edit', () => {
    const medications = [{ ...DESMOPRESSIN, doseText: '240 mcg' }];

    expect(buildPatternModel('DD', { medications, getFields }).medicationRows).toMatchObject([
      { dose: '120 mcg, bedtime', dates: '1 Jan 2027 to 2 Jan 2027' },
    ]);
  });

  it('says how many nights have no answer', () => {
    const [row] = buildPatternModel('DD', { medications: [DESMOPRESSIN] }).medicationRows;

    expect(row.adherence).toBe('0 of 2 nights (0%), 2 not answered');
  });

  it('gives no percentage without a recorded night', () => {
    const medications = [{ ...DESMOPRESSIN, startDate: '2027-01-02' }];

    expect(buildPatternModel('D-', { medications }).medicationRows[0].adherence).toBe(
      'No recorded nights',
    );
  });
});

describe('calendar', () => {
  it.each([
    [EN_GB, [[null, null, null, null, 'dry', 'unrecorded', 'wet']]],
    [
      EN_US,
      [
        [null, null, null, null, null, 'dry', 'unrecorded'],
        ['wet', null, null, null, null, null, null],
      ],
    ],
  ])('holds only the weeks of the range in $languageTag', (locale, expected) => {
    const [{ weeks }] = buildModel(buildExportDiary('D-W'), locale).calendar.months;

    expect(weeks.map((week) => week.map((cell) => cell && cell.state))).toEqual(expected);
  });

  it('marks only the nights on which a dose was taken', () => {
    const getFields = (index) => ({ doses: [buildDose(DESMOPRESSIN, index === 0)] });
    const [{ weeks }] = buildPatternModel('DD', { getFields }).calendar.months;

    expect(weeks[0].filter(Boolean).map(({ isDoseTaken }) => isDoseTaken)).toEqual([true, false]);
  });
});
