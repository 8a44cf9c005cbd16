import { buildNightRecords } from '@/test/builders';
import { buildCalendarMonth } from '../calendarMonth';

function buildJanuary(pattern, time = '08:00') {
  return buildCalendarMonth({
    month: '2027-01',
    nightRecords: buildNightRecords('2027-01-07', pattern),
    treatmentStart: '2027-01-07',
    now: new Date(`2027-01-11T${time}`),
  });
}

it('gives each night its state', () => {
  const { nights } = buildJanuary('DW-D');

  expect(nights.slice(5, 12).map(({ state }) => state)).toEqual([
    'unavailable',
    'dry',
    'wet',
    'unrecorded',
    'dry',
    'tonight',
    'unavailable',
  ]);
});

it('counts only the nights from the treatment start to last night', () => {
  expect(buildJanuary('DW-D').stats).toMatchObject({ nightCount: 4, unrecordedCount: 1 });
});

it('counts tonight once it has a record', () => {
  expect(buildJanuary('DW-DD').stats).toMatchObject({ nightCount: 5, dryCount: 3 });
});

it('lists the nights to fill in', () => {
  expect(buildJanuary('D-D-').missingDates).toEqual(['2027-01-08', '2027-01-10']);
});

it('does not list a night in progress as one to fill in', () => {
  expect(buildJanuary('D-D-', '02:00').missingDates).toEqual(['2027-01-08']);
});
