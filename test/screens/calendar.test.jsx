import { screen } from '@testing-library/react-native';
import { buildDose, buildNightRecord } from '@/test/builders';
import { buildDiaries, DESMOPRESSIN } from '@/test/diaries';
import { openTab, press, renderApp } from '@/test/renderApp';

const renderCalendar = (options) => renderApp({ url: '/calendar', ...options });
const getButton = (name) => screen.getByRole('button', { name });

it('acceptance check 1: shows the 10 nights since the treatment start as not recorded', async () => {
  await renderCalendar();

  expect(screen.getAllByRole('button', { name: /January, not recorded$/ })).toHaveLength(10);
});

describe('a day', () => {
  it('speaks its date, outcome and dose', async () => {
    const nightRecords = [
      buildNightRecord({ nightDate: '2027-01-08', doses: [buildDose(DESMOPRESSIN)] }),
      buildNightRecord({
        nightDate: '2027-01-09',
        outcome: 'wet',
        doses: [buildDose(DESMOPRESSIN, false)],
      }),
    ];

    await renderCalendar({ diaries: [{ medications: [DESMOPRESSIN], nightRecords }] });

    expect(getButton('Fri 8 to Sat 9 January, dry, Desmopressin taken')).toBeOnTheScreen();
    expect(getButton('Sat 9 to Sun 10 January, wet, Desmopressin not taken')).toBeOnTheScreen();
    expect(getButton('Sun 10 to Mon 11 January, not recorded')).toBeOnTheScreen();
  });

  it.each([
    ['an unrecorded night', /^Tue 5 to/, '2027-01-05'],
    ['tonight', 'Mon 11 to Tue 12 January, tonight', '2027-01-11'],
  ])('opens Check-in for %s', async (_, name, nightDate) => {
    await renderCalendar();

    await press(name);

    expect(screen).toHavePathnameWithParams(`/check-in?nightDate=${nightDate}`);
  });

  it.each([
    ['before the treatment start', /^Mon 4 to/],
    ['in the future', /^Tue 12 to/],
  ])('cannot be tapped %s', async (_, name) => {
    await renderCalendar({ diaries: [{ profile: { treatmentStart: '2027-01-05' } }] });

    expect(getButton(name)).toBeDisabled();
  });
});

describe('acceptance check 4: a wet night that is changed to dry', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ url: '/stats', diaries: buildDiaries('2027-01-07', 'DWDW') });
    await openTab('Calendar');
    await press('Fri 8 to Sat 9 January, wet');
    await press('Dry', 'radio');
    await press('Save');
  });

  it('still has one record', async () => {
    const rows = await app.database.read((connection) =>
      connection.getAllAsync('SELECT outcome FROM nightRecords WHERE nightDate = ?', [
        '2027-01-08',
      ]),
    );

    expect(rows).toEqual([{ outcome: 'dry' }]);
  });

  it('shows as dry in Calendar', async () => {
    await openTab('Calendar');

    expect(getButton('Fri 8 to Sat 9 January, dry')).toBeOnTheScreen();
  });

  it('counts as dry in Stats', async () => {
    await openTab('Stats');

    expect(screen.getByLabelText('75% dry')).toBeOnTheScreen();
  });
});

describe('a cleared night', () => {
  beforeEach(async () => {
    await renderCalendar({ diaries: buildDiaries('2027-01-02', 'DDDW') });
    await press('Tue 5 to Wed 6 January, wet');
    await press('Clear this night');
    await press('Clear night');
    await openTab('Calendar');
  });

  it('shows as not recorded', () => {
    expect(getButton('Tue 5 to Wed 6 January, not recorded')).toBeOnTheScreen();
  });

  it('is out of the stats', async () => {
    await openTab('Stats');

    expect(screen.getByLabelText('Wet: 0')).toBeOnTheScreen();
  });

  it('can be saved again', async () => {
    await press(/^Tue 5 to/);
    await press('Dry', 'radio');
    await press('Save');
    await openTab('Calendar');

    expect(getButton('Tue 5 to Wed 6 January, dry')).toBeOnTheScreen();
  });
});

describe('the month’s totals', () => {
  it('count only the nights from the treatment start to last night', async () => {
    const [diary] = buildDiaries('2027-01-05', 'DD-WD-');

    await renderCalendar({ diaries: [{ ...diary, profile: { treatmentStart: '2027-01-05' } }] });

    for (const label of ['dry: 75%', 'dry nights: 3', 'wet night: 1', 'not recorded: 2']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('have nothing to count when the treatment starts today', async () => {
    await renderCalendar({ diaries: [{ profile: { treatmentStart: '2027-01-11' } }] });

    expect(screen.getByText('Nothing to count yet. Check in tomorrow morning.')).toBeOnTheScreen();
  });
});

describe('the shortcut to unrecorded nights', () => {
  it('opens the latest of them', async () => {
    await renderCalendar({ diaries: buildDiaries('2027-01-01', 'DD-DDD-DDD') });

    await press(/^2 nights to fill in/);

    expect(screen).toHavePathnameWithParams('/check-in?nightDate=2027-01-07');
  });

  it('is absent when every night is recorded', async () => {
    await renderCalendar({ diaries: buildDiaries('2027-01-01', 'DDWDDDWDDD') });

    expect(screen.queryByRole('button', { name: /to fill in/ })).toBeNull();
  });
});

it('recovers from a failed read with "Try again"', async () => {
  const { adapters } = await renderApp();
  const connection = await adapters.sqlite.openDatabase();
  jest.spyOn(connection, 'getFirstAsync').mockRejectedValueOnce(new Error('disk I/O error'));
  await openTab('Calendar');

  await press('Try again');

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
});
