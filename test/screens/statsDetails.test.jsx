import { screen } from '@testing-library/react-native';
import { buildNightRecord, buildNightRecords, EN_GB, EN_US } from '@/test/builders';
import { buildDiaries, DESMOPRESSIN } from '@/test/diaries';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { openTab, press, renderApp } from '@/test/renderApp';

const BAR_NAME = /\d dry, \d wet/;

const renderStats = (diaries, options) => renderApp({ url: '/stats', diaries, ...options });

describe('the weekly chart', () => {
  const diaries = buildDiaries('2027-01-01', 'DW-DDDDDWW');

  it.each([
    ['Monday', EN_GB, '11 Jan to 12 Jan, 2 dry, 0 wet'],
    ['Sunday', EN_US, 'Jan 10 to Jan 12, 3 dry, 0 wet'],
  ])('opens on this week, counted from %s', async (_, locale, expectedName) => {
    const adapters = createFakeAdapters();
    adapters.localization.getLocale.mockReturnValue(locale);

    await renderStats(buildDiaries('2027-01-10', 'DDD'), { adapters, now: '2027-01-13T08:00' });

    expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
  });

  it('has no bar before the treatment start', async () => {
    await renderStats(diaries);

    expect(screen.getAllByRole('radio', { name: BAR_NAME })).toHaveLength(2);
  });

  it('shows the dates and counts of a tapped bar', async () => {
    await renderStats(diaries);

    await press('1 Jan to 3 Jan, 1 dry, 1 wet, 1 not recorded', 'radio');

    expect(screen.getByText('1 Jan to 3 Jan')).toBeOnTheScreen();
    expect(screen.getByText('1 dry · 1 wet · 1 not recorded')).toBeOnTheScreen();
  });

  it('steps back to the first week and no further', async () => {
    await renderStats(diaries);

    await press('Previous week');

    expect(screen.getByText('1 Jan to 3 Jan')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });

  it('renders only the latest bars of a ten-year treatment', async () => {
    await renderStats([{ ...diaries[0], profile: { treatmentStart: '2017-01-13' } }]);

    await press('All time', 'radio');

    expect(screen.getAllByRole('radio', { name: BAR_NAME })).toHaveLength(18);
    expect(screen.getByRole('radio', { name: /^4 Jan 2027 to 10 Jan 2027/ })).toBeChecked();
  });
});

describe('adherence', () => {
  const buildDiariesWithDoses = (pattern, startDate = '2027-01-01') => [
    {
      medications: [{ ...DESMOPRESSIN, startDate }],
      nightRecords: buildNightRecords('2027-01-07', pattern),
    },
  ];

  it('acceptance check 7: is 75% after ticking 3 of 4 recorded nights', async () => {
    await renderStats(buildDiariesWithDoses('DWDD'));

    for (const dayName of [/^Thu 7 to/, /^Fri 8 to/, /^Sat 9 to/]) {
      await openTab('Calendar');
      await press(dayName);
      await press(/^Desmopressin taken/, 'checkbox');
      await press('Save');
    }
    await openTab('Stats');

    expect(screen.getByText('75% taken')).toBeOnTheScreen();
    expect(screen.getByText('120 mcg · 3 of 4 nights')).toBeOnTheScreen();
  });

  it('says how many nights were recorded before the medication was added', async () => {
    await renderStats(buildDiariesWithDoses('DDD', '2027-01-08'));

    expect(
      screen.getByText('Includes 2 nights recorded before it was on the checklist.'),
    ).toBeOnTheScreen();
  });

  it('has no percentage without a recorded night on the medication', async () => {
    await renderStats(buildDiariesWithDoses('DDD', '2027-01-10'));

    expect(screen.getByText('120 mcg · No recorded nights yet')).toBeOnTheScreen();
    expect(screen.queryByText(/% taken/)).toBeNull();
  });
});

describe('signs of progress', () => {
  it('are counted over the nights that answer them', async () => {
    const nightRecords = [
      { wokeToAlarm: true, wetPatchSize: 'small', wokeToToilet: true },
      { wokeToAlarm: false, wetPatchSize: 'large' },
      {},
    ].map((answers, index) =>
      buildNightRecord({
        nightDate: `2027-01-0${index + 1}`,
        outcome: 'wet',
        alarmTriggered: true,
        ...answers,
      }),
    );

    await renderStats([{ nightRecords }]);

    for (const text of ['1 of 3 nights', '1 of 2 answered', '1 small · 0 medium · 1 large']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('are absent when none is recorded', async () => {
    await renderStats(buildDiaries('2027-01-08', 'DWD'));

    expect(screen.queryByText('Signs of progress')).toBeNull();
  });
});
