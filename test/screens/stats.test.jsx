import { screen } from '@testing-library/react-native';
import { buildNightRecord, buildNightRecords } from '@/test/builders';
import { buildDiaries } from '@/test/diaries';
import { openTab, press, renderApp, returnToApp } from '@/test/renderApp';

const EMPTY_TITLE = 'Record at least 3 nights to see stats.';

const renderStats = (diaries) => renderApp({ url: '/stats', diaries });

function buildLongDiaries(firstDate, pattern) {
  const nightRecords = buildNightRecords(firstDate, pattern);
  return [{ profile: { treatmentStart: firstDate }, nightRecords }];
}

describe('6 dry and 2 wet nights in the 30-day range', () => {
  const diaries = buildDiaries('2027-01-03', 'DDDWDDWD');

  it('acceptance check 6: shows 75% dry and lists 22 unrecorded nights separately', async () => {
    await renderStats(diaries);

    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
    expect(screen.getByLabelText('75% dry')).toBeOnTheScreen();
    expect(screen.getByLabelText('Not recorded: 22')).toBeOnTheScreen();
  });

  it('says how many unrecorded nights precede the treatment start', async () => {
    await renderStats(diaries);

    expect(screen.getByText('20 of them before treatment started')).toBeOnTheScreen();
  });

  it.each([
    ['7 days', '4 Jan to 10 Jan', 0],
    ['90 days', '13 Oct to 10 Jan', 82],
    ['All time', '1 Jan to 10 Jan', 2],
  ])('changes to %s, %s', async (rangeLabel, rangeText, unrecordedCount) => {
    await renderStats(diaries);

    await press(rangeLabel, 'radio');

    expect(screen.getAllByText(rangeText)[0]).toBeOnTheScreen();
    expect(screen.getByLabelText(`Not recorded: ${unrecordedCount}`)).toBeOnTheScreen();
  });

  it('moves the range with the clock', async () => {
    await renderStats(diaries);

    await returnToApp('2027-01-13T07:30');

    expect(screen.getByText('14 Dec to 12 Jan')).toBeOnTheScreen();
  });
});

it('shows the default range of the other diary when the active profile changes', async () => {
  const nightRecords = buildNightRecords('2027-01-02', 'DWWW');
  await renderStats([{ profile: { nickname: 'Robin' }, nightRecords }, {}]);
  await press('7 days', 'radio');

  await openTab('Today');
  await press(/^Robin/, 'radio');
  await openTab('Stats');

  expect(screen.getByLabelText('25% dry')).toBeOnTheScreen();
});

it('ends the range at tonight once tonight has a record', async () => {
  await renderStats(buildDiaries('2027-01-09', 'DDW'));

  expect(screen.getByText('13 Dec to 11 Jan')).toBeOnTheScreen();
});

it('shows 3 episodes in 8 recorded nights as 2.6 a week', async () => {
  const nightRecords = [
    ...buildNightRecords('2027-01-03', 'DDDWDDD'),
    buildNightRecord({ outcome: 'wet', wetEpisodes: 2 }),
  ];

  await renderStats([{ nightRecords }]);

  expect(screen.getByLabelText('Wet episodes a week: 2.6')).toBeOnTheScreen();
});

describe('streaks', () => {
  it('limits the longest streak to the range, but not the current one', async () => {
    await renderStats(buildDiaries('2027-01-01', 'DDDDDDDDDD'));

    await press('7 days', 'radio');

    expect(screen.getByLabelText('Longest dry streak: 7')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current dry streak: 10')).toBeOnTheScreen();
  });

  it('captions a current streak that ended before the night before last', async () => {
    await renderStats(buildDiaries('2027-01-03', 'DDD'));

    expect(screen.getByLabelText('Current dry streak, up to 5 Jan: 3')).toBeOnTheScreen();
  });
});

describe('progress', () => {
  it('reports an increase in dry nights', async () => {
    await renderStats(buildLongDiaries('2026-12-12', 'WD'.repeat(8) + 'D'.repeat(14)));

    expect(screen.getByText('More dry nights than before')).toBeOnTheScreen();
    expect(
      screen.getByText('50% from 12 Dec to 25 Dec 100% from 28 Dec to 10 Jan'),
    ).toBeOnTheScreen();
  });

  it('uses the neutral title when dry nights decrease', async () => {
    await renderStats(buildLongDiaries('2026-12-12', 'D'.repeat(16) + 'WD'.repeat(7)));

    expect(screen.getByText('Dry nights, then and now')).toBeOnTheScreen();
  });

  it('starts at the treatment start when the range begins before it', async () => {
    await renderStats([
      {
        profile: { treatmentStart: '2026-12-12' },
        nightRecords: buildNightRecords('2026-12-12', 'D'.repeat(30)),
      },
    ]);

    await press('90 days', 'radio');

    expect(screen.getByText(/^100% from 12 Dec to 25 Dec/)).toBeOnTheScreen();
  });

  it('is absent without 7 records in each period', async () => {
    await renderStats(buildDiaries('2027-01-01', 'DDDDDDDDDD'));

    expect(screen.queryByText(/% from /)).toBeNull();
  });
});

describe('with fewer than 3 nights in the range', () => {
  it('says how many are still needed', async () => {
    await renderStats(buildDiaries('2027-01-10', 'D'));

    expect(screen.getByRole('heading', { name: EMPTY_TITLE })).toBeOnTheScreen();
    expect(screen.getByText(/^1 down, 2 to go/)).toBeOnTheScreen();
  });

  it.each([
    ['Check in for last night', '', '2027-01-10'],
    ['Fill in an earlier night', 'D', '2027-01-09'],
  ])('offers "%s"', async (label, pattern, nightDate) => {
    await renderStats(buildDiaries('2027-01-10', pattern));

    await press(label);

    expect(screen).toHavePathnameWithParams(`/check-in?nightDate=${nightDate}`);
  });

  it('offers no night before the treatment start', async () => {
    await renderStats(buildLongDiaries('2027-01-10', 'D'));

    expect(screen.queryByRole('button', { name: 'Fill in an earlier night' })).toBeNull();
  });

  it('offers all time when earlier nights are recorded', async () => {
    await renderStats(buildLongDiaries('2026-11-01', 'DDDW'));

    await press('Show all time');

    expect(screen.getByLabelText('75% dry')).toBeOnTheScreen();
  });
});
